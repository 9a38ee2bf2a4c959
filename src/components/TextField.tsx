import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { I18nManager, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { CONTROL_HEIGHT, RADII } from '../theme/layout';
import { getFontStyle, TEXT_VARIANTS } from '../theme/typography';
import { useAppTheme } from '../theme/useColors';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** An icon or a button inside the field, before the text. */
  leading?: ReactNode;
  /** An icon or a button inside the field, after the text. */
  trailing?: ReactNode;
  /** 'field' stands out on a card, 'card' on the screen's background. */
  surface?: 'field' | 'card';
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  leading,
  trailing,
  surface = 'field',
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { tokens, typeface, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? tokens.primary : tokens[surface];
  const borderColor = errorMessage ? tokens.danger : restingBorderColor;
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.field, { backgroundColor: tokens[surface], borderColor }]}>
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          placeholderTextColor={tokens.secondaryText}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={TEXT_VARIANTS.rowTitle.maxScale}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            getFontStyle(typeface, '400'),
            // Unlike Text, TextInput does not mirror its alignment.
            { color: tokens.text, textAlign: I18nManager.isRTL ? 'right' : 'left' },
            style,
          ]}
        />
        {trailing}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTH,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2 * BORDER_WIDTH,
    paddingHorizontal: 12,
    paddingVertical: 10,
    fontSize: TEXT_VARIANTS.rowTitle.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
