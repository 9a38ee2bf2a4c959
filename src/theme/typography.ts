import type { TextStyle } from 'react-native';

export type FontWeight = '400' | '500' | '600' | '700';

/** Jost covers Latin and Cyrillic; other scripts use the system font. */
export type Typeface = 'jost' | 'system';

export const JOST_FAMILIES: Record<FontWeight, string> = {
  400: 'Jost_400Regular',
  500: 'Jost_500Medium',
  600: 'Jost_600SemiBold',
  700: 'Jost_700Bold',
};

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Display sizes are already large, so the system's text size enlarges them less. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  score: { fontSize: 56, lineHeight: 64, weight: '700', maxScale: 1.2 },
  title: { fontSize: 30, lineHeight: 38, weight: '700', maxScale: 1.3 },
  numeral: { fontSize: 24, lineHeight: 30, weight: '700', maxScale: 1.5 },
  cardTitle: { fontSize: 20, lineHeight: 27, weight: '600', maxScale: 1.6 },
  rowTitle: { fontSize: 16, lineHeight: 22, weight: '600', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 22, weight: '400', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 20, weight: '600', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: '400', maxScale: 2 },
} as const satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Each Jost weight is a family of its own; adding `fontWeight` makes Android substitute a font. */
export function getFontStyle(typeface: Typeface, weight: FontWeight): TextStyle {
  return typeface === 'jost' ? { fontFamily: JOST_FAMILIES[weight] } : { fontWeight: weight };
}
