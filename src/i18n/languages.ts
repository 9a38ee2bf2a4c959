export const LANGUAGES = [
  'tr',
  'en',
  'de',
  'fr',
  'es',
  'it',
  'pt',
  'ru',
  'ar',
  'ja',
  'ko',
  'zh',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  tr: 'Türkçe',
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  ru: 'Русский',
  ar: 'العربية',
  ja: '日本語',
  ko: '한국어',
  zh: '中文',
};

export const DISTANCE_UNITS = ['KM', 'MI'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export function isRtlLanguage(language: Language): boolean {
  return language === 'ar';
}

/** Returns the first supported language among the device's `languageCodes`, else English. */
export function suggestLanguage(languageCodes: readonly (string | null)[]): Language {
  for (const code of languageCodes) {
    const language = LANGUAGES.find((candidate) => candidate === code);
    if (language) return language;
  }
  return 'en';
}
