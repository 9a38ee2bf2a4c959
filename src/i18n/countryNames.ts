import type { Language } from './languages';

interface TerritoryFile {
  main: Record<string, { localeDisplayNames: { territories: Record<string, string> } }>;
}

// An import would evaluate all 12 files at start-up.
const TERRITORY_LOADERS: Record<Language, () => TerritoryFile> = {
  tr: () => require('cldr-localenames-full/main/tr/territories.json'),
  en: () => require('cldr-localenames-full/main/en-GB/territories.json'),
  de: () => require('cldr-localenames-full/main/de/territories.json'),
  fr: () => require('cldr-localenames-full/main/fr/territories.json'),
  es: () => require('cldr-localenames-full/main/es/territories.json'),
  it: () => require('cldr-localenames-full/main/it/territories.json'),
  pt: () => require('cldr-localenames-full/main/pt-PT/territories.json'),
  ru: () => require('cldr-localenames-full/main/ru/territories.json'),
  ar: () => require('cldr-localenames-full/main/ar/territories.json'),
  ja: () => require('cldr-localenames-full/main/ja/territories.json'),
  ko: () => require('cldr-localenames-full/main/ko/territories.json'),
  zh: () => require('cldr-localenames-full/main/zh/territories.json'),
};

/** CLDR regions that are groupings, test locales or reserved codes for parts of a country. */
const NON_COUNTRY_CODES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

/** Returns country names by ISO 3166-1 alpha-2 code. Hermes has no `Intl.DisplayNames`. */
export function loadCountryNames(language: Language): Map<string, string> {
  const territories = Object.values(TERRITORY_LOADERS[language]().main).flatMap((locale) =>
    Object.entries(locale.localeDisplayNames.territories),
  );
  return new Map(
    territories.filter(([code]) => /^[A-Z]{2}$/.test(code) && !NON_COUNTRY_CODES.includes(code)),
  );
}
