import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type Language, LANGUAGES } from './languages';
import { loadMessages } from './messages';

type PluralForms = Record<string, string>;
type Message = string | PluralForms;

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

function flattenMessages(tree: object, prefix = ''): [string, Message][] {
  return Object.entries(tree).flatMap(([key, value]): [string, Message][] =>
    typeof value === 'string' || 'other' in value
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getMessages(language: Language) {
  return new Map(flattenMessages(loadMessages(language)));
}

function listForms(message: Message) {
  return typeof message === 'string' ? [['other', message]] : Object.entries(message);
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
}

/** Returns a pattern for each key that the source spells out, with `${…}` matching one segment. */
function findKeyPatterns() {
  const sourcePaths = readdirSync(path.join(PROJECT_DIRECTORY, 'src'), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((name) => /\.tsx?$/.test(name) && !name.includes('.test.'))
    .map((name) => path.join('src', name));
  return [...sourcePaths, 'app.config.ts'].flatMap((sourcePath) => {
    const source = readFileSync(path.join(PROJECT_DIRECTORY, sourcePath), 'utf8');
    const literals = source.matchAll(/['`](\w+(?:\.(?:\w+|\$\{[^}]+\}))+)['`]/g);
    return [...literals].map(([, key]) => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '\\w+')}$`));
  });
}

const english = getMessages('en');

it('has no key that the source never uses', () => {
  const patterns = findKeyPatterns();
  // app.config.ts reads this one as a property of each locale file.
  patterns.push(/^locate\.permissionPrompt$/);

  expect(
    [...english.keys()].filter((key) => !patterns.some((pattern) => pattern.test(key))),
  ).toEqual([]);
});

describe.each(LANGUAGES)('the %s locale', (language) => {
  const messages = getMessages(language);

  it('has exactly the English keys', () => {
    expect([...messages.keys()].sort()).toEqual([...english.keys()].sort());
  });

  it('has no blank message', () => {
    expect(
      [...messages].filter(([, message]) => listForms(message).some(([, text]) => !text.trim())),
    ).toEqual([]);
  });

  it('has the placeholders of the English messages', () => {
    const mismatches = [...messages].flatMap(([key, message]) => {
      const source = english.get(key) ?? '';
      const expected = listPlaceholders(typeof source === 'string' ? source : source.other);
      return listForms(message)
        .filter(([form, text]) => {
          // Arabic spells out zero, one and two; Russian's "one" also covers 21, so it needs the number.
          const isCountOptional = language === 'ar' && ['zero', 'one', 'two'].includes(form);
          return (
            String(listPlaceholders(isCountOptional ? `${text}{{count}}` : text)) !==
            String(expected)
          );
        })
        .map(([form]) => `${key} (${form})`);
    });

    expect(mismatches).toEqual([]);
  });

  it('has every plural form that a whole count up to the largest limit selects', () => {
    const rules = new Intl.PluralRules(language);
    const requiredForms = new Set(
      Array.from({ length: 20_001 }, (_, count) => rules.select(count)),
    );
    const missingForms = [...messages]
      .filter(([key]) => typeof english.get(key) !== 'string')
      .flatMap(([key, message]) =>
        [...requiredForms]
          .filter((form) => typeof message === 'string' || !(form in message))
          .map((form) => `${key}.${form}`),
      );

    expect(missingForms).toEqual([]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the %s translation',
  (language) => {
    it('leaves no sentence in English', () => {
      const isSentence = (text: string) =>
        (text.replace(/\{\{.*?\}\}/g, '').match(/[A-Za-z]{2,}/g) ?? []).length >= 3;
      const untranslated = [...getMessages(language)].filter(
        ([key, message]) =>
          typeof message === 'string' && isSentence(message) && message === english.get(key),
      );

      expect(untranslated).toEqual([]);
    });
  },
);
