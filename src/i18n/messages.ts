import type { Language } from './languages';
import type english from './locales/en.json';

type LeafPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { other: string }
    ? Key
    : `${Key}.${LeafPaths<Tree[Key]>}`;
}[keyof Tree & string];

/** The dotted path of a message. An object of plural forms counts as one message. */
export type MessageKey = LeafPaths<typeof english>;

// An import would evaluate all 12 files at start-up.
const MESSAGE_LOADERS: Record<Language, () => object> = {
  tr: () => require('./locales/tr.json'),
  en: () => require('./locales/en.json'),
  de: () => require('./locales/de.json'),
  fr: () => require('./locales/fr.json'),
  es: () => require('./locales/es.json'),
  it: () => require('./locales/it.json'),
  pt: () => require('./locales/pt.json'),
  ru: () => require('./locales/ru.json'),
  ar: () => require('./locales/ar.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  zh: () => require('./locales/zh.json'),
};

export function loadMessages(language: Language): object {
  return MESSAGE_LOADERS[language]();
}
