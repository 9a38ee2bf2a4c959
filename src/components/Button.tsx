import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Colors } from '../theme/colors';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADII } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'card' | 'text' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A pill of the minimum target height, for headers and notices. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  colors: Colors,
  variant: ButtonVariant,
  isDisabled: boolean,
): [background: string, foreground: string] {
  if (isDisabled) return [variant === 'text' ? 'transparent' : colors.border, colors.secondaryText];
  switch (variant) {
    case 'primary':
      return [colors.primary, colors.onPrimary];
    case 'tonal':
      return [colors.tones.PRIMARY.tint, colors.primary];
    case 'card':
      return [colors.card, colors.primary];
    case 'text':
      return ['transparent', colors.primary];
    case 'danger':
      return [colors.danger, colors.onDanger];
  }
}

/** Paper's own button truncates its label to one line, which long languages and large text exceed. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const [backgroundColor, color] = getButtonColors(useColors(), variant, isDisabled);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={18} color={color} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'rowTitle'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 16,
    borderRadius: MIN_TARGET_SIZE / 2,
    gap: 6,
  },
  label: { flexShrink: 1 },
});
