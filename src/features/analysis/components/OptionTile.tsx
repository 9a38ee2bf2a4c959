import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';

interface OptionTileProps {
  label: string;
  hint?: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An outlined radio button whose content is a picture. */
export function OptionTile({
  label,
  hint,
  isSelected,
  onPress,
  style,
  children,
}: OptionTileProps): ReactElement {
  const colors = useColors();
  const stateStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.tones.PRIMARY.tint }
    : { borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.tile, stateStyle, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderWidth: 2, borderRadius: RADII.control },
});
