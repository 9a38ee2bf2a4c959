import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADII } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { SelectionMark, type SelectionRole } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  role?: SelectionRole;
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  /** A picture or an icon tile before the label. */
  leading?: ReactNode;
}

export function OptionRow({
  role = 'radio',
  label,
  description,
  isSelected,
  onPress,
  leading,
}: OptionRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.tones.PRIMARY.tint }]}
    >
      {leading}
      <View style={styles.labels}>
        <Text variant="rowTitle" weight={isSelected ? '600' : '500'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" isSecondary>
            {description}
          </Text>
        )}
      </View>
      <SelectionMark role={role} isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
  labels: { flex: 1 },
});
