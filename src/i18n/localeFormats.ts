import type { Language } from './languages';

/**
 * The tag that formats each language, whatever the device's region. `ar-AE` defaults to Latin digits
 * and the Gregorian calendar, which matters on iOS, where Hermes ignores `numberingSystem`.
 */
const LOCALE_TAGS: Record<Language, string> = {
  tr: 'tr-TR',
  en: 'en-GB',
  de: 'de-DE',
  fr: 'fr-FR',
  es: 'es-ES',
  it: 'it-IT',
  pt: 'pt-PT',
  ru: 'ru-RU',
  ar: 'ar-AE-u-ca-gregory-nu-latn',
  ja: 'ja-JP',
  ko: 'ko-KR',
  zh: 'zh-CN',
};

export interface LocaleFormats {
  /** Prints exactly `fractionDigits` decimals; none by default. */
  formatNumber(value: number, fractionDigits?: number): string;
  /** Prints at most one decimal, so that renormalised weights still add up to 100%. */
  formatPercent(ratio: number): string;
  formatDate(isoDate: string): string;
  /** Orders text as a dictionary of the language does, with "Flat 2" before "Flat 10". */
  compareText(first: string, second: string): number;
  toUpperCase(text: string): string;
}

export function createLocaleFormats(language: Language): LocaleFormats {
  const tag = LOCALE_TAGS[language];
  const percentFormat = new Intl.NumberFormat(tag, { style: 'percent', maximumFractionDigits: 1 });
  const dateFormat = new Intl.DateTimeFormat(tag, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const collator = new Intl.Collator(tag, { numeric: true });
  // Constructing a format is a call into the platform on Hermes, so each is made once.
  const numberFormats: Intl.NumberFormat[] = [];

  return {
    formatNumber: (value, fractionDigits = 0) => {
      const format = (numberFormats[fractionDigits] ??= new Intl.NumberFormat(tag, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }));
      // Hermes on a phone rounds halves to even; the app rounds them up everywhere.
      const scale = 10 ** fractionDigits;
      return format.format(Math.round(value * scale) / scale);
    },
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatDate: (isoDate) => dateFormat.format(new Date(isoDate)),
    compareText: (first, second) => collator.compare(first, second),
    toUpperCase: (text) => text.toLocaleUpperCase(tag),
  };
}
