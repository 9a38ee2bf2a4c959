import { I18n, useMakePlural as adaptPluralRule } from 'i18n-js';
import * as pluralRules from 'make-plural';

import { isolateText } from './bidi';
import { isRtlLanguage, type Language } from './languages';
import type { LocaleFormats } from './localeFormats';
import { loadMessages, type MessageKey } from './messages';

/** `count` selects the plural form and is formatted; other numbers, such as years, print plainly. */
export type MessageParams = Record<string, string | number>;

export type Translate = (key: MessageKey, params?: MessageParams) => string;

export function createTranslate(language: Language, { formatNumber }: LocaleFormats): Translate {
  const i18n = new I18n(
    { [language]: loadMessages(language) },
    { locale: language, missingBehavior: 'error' },
  );
  const pluralizer = pluralRules[language === 'pt' ? 'pt_PT' : language];
  i18n.pluralization.register(language, adaptPluralRule({ pluralizer, includeZero: false }));

  const formatParam = (name: string, value: unknown): string => {
    if (value === undefined) throw new Error(`Missing value for the placeholder "${name}"`);
    if (typeof value === 'number') return name === 'count' ? formatNumber(value) : String(value);
    return isRtlLanguage(language) ? isolateText(String(value)) : String(value);
  };
  // One pass, so that a building named "{{date}}" is not substituted again.
  i18n.interpolate = (_i18n, message, params) =>
    message.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => formatParam(name, params[name]));

  return (key, params) => i18n.t(key, params);
}
