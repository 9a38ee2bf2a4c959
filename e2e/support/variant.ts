import { type Language, LANGUAGES } from '../../src/i18n/languages';

/** The appearance in which a spec runs. */
export interface Variant {
  name: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  width: number;
  textScale: number;
}

const MODIFIERS: Record<string, Partial<Variant>> = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  narrow: { width: 320 },
  large: { textScale: 2 },
  ...Object.fromEntries(LANGUAGES.map((language) => [language, { language }])),
};

/** Parses modifiers joined by hyphens, such as "de-narrow" or "ar-dark-large". */
export function parseVariant(name: string): Variant {
  const variant: Variant = { name, language: 'en', colorScheme: 'light', width: 390, textScale: 1 };
  for (const key of name.split('-')) {
    const modifier = MODIFIERS[key];
    if (!modifier) {
      throw new Error(`Unknown variant "${key}"; expected ${Object.keys(MODIFIERS).join(', ')}`);
    }
    Object.assign(variant, modifier);
  }
  return variant;
}
