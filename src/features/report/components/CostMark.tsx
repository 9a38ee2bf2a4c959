import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import type { CostBandRow } from '../../../reporting/reportTypes';
import { COST_BANDS } from '../../../risk/recommendationCatalog';
import { useColors } from '../../../theme/useColors';

const DOT_SIZE = 7;

export function CostMark({ cost }: { cost: CostBandRow }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.mark}>
      <View style={styles.dots}>
        {COST_BANDS.map((costBand, index) => (
          <View
            key={costBand}
            style={[
              styles.dot,
              { backgroundColor: index < cost.level ? colors.text : colors.border },
            ]}
          />
        ))}
      </View>
      <Text variant="caption" weight="500" style={styles.label}>
        {cost.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  label: { flexShrink: 1 },
});
