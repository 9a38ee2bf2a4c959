import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import type { Typeface } from './typography';

export interface AppTheme extends MD3Theme {
  tokens: Colors;
  typeface: Typeface;
}

export function createAppTheme(isDark: boolean, typeface: Typeface): AppTheme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const tokens = isDark ? DARK_COLORS : LIGHT_COLORS;
  return {
    ...base,
    tokens,
    typeface,
    colors: {
      ...base.colors,
      primary: tokens.primary,
      onPrimary: tokens.onPrimary,
      background: tokens.background,
      surface: tokens.card,
      surfaceVariant: tokens.field,
      onSurface: tokens.text,
      onSurfaceVariant: tokens.secondaryText,
      outline: tokens.controlBorder,
      outlineVariant: tokens.border,
      error: tokens.danger,
      onError: tokens.onDanger,
    },
  };
}
