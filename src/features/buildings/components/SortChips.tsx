import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { GUTTER, MIN_TARGET_SIZE } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';
import { SORT_ORDERS, type SortOrder } from '../buildingOrder';

interface SortChipsProps {
  value: SortOrder;
  onChange: (order: SortOrder) => void;
}

export function SortChips({ value, onChange }: SortChipsProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      role="radiogroup"
      aria-label={t('buildings.sort.label')}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {SORT_ORDERS.map((order) => {
        const isSelected = order === value;
        const label = t(`buildings.sort.${order}`);
        return (
          <Touchable
            key={order}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(order)}
            style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.card }]}
          >
            <Text variant="label" weight="500" color={isSelected ? colors.background : colors.text}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Long labels scroll to the edges of the screen.
  scroller: { marginHorizontal: -GUTTER },
  row: { paddingHorizontal: GUTTER, gap: 8 },
  chip: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
});
