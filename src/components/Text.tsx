import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import {
  type FontWeight,
  getFontStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from '../theme/typography';
import { useAppTheme } from '../theme/useColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color,
  isSecondary = false,
  isCentered = false,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const { tokens, typeface } = useAppTheme();
  const { isRtl } = useTranslator();
  const metrics = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={metrics.maxScale}
      lineBreakStrategyIOS="hangul-word"
      {...nativeProps}
      style={[
        isCentered ? styles.centered : styles.start,
        isRtl ? styles.rtl : styles.ltr,
        getFontStyle(typeface, weight ?? metrics.weight),
        {
          fontSize: metrics.fontSize,
          lineHeight: metrics.lineHeight,
          color: color ?? (isSecondary ? tokens.secondaryText : tokens.text),
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // React Native mirrors 'left' in a right-to-left layout; the default follows the device's language.
  start: { textAlign: 'left' },
  centered: { textAlign: 'center' },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
});
