import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { ComparedFactor, ComparisonModel } from '../../../reporting/comparisonModel';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';
import { LetterBadge } from './LetterBadge';

export function FactorGrid({ title, hint, rows }: ComparisonModel['factors']): ReactElement {
  return (
    <Card title={title}>
      <Text variant="caption" isSecondary style={styles.hint}>
        {hint}
      </Text>
      {rows.map((factor) => (
        <FactorCells key={factor.key} factor={factor} />
      ))}
    </Card>
  );
}

/** With more than two buildings a cell is too narrow for its value, which moves below the row. */
function FactorCells({ factor: { icon, label, cells } }: { factor: ComparedFactor }): ReactElement {
  const colors = useColors();
  const isCompact = cells.length > 2;
  return (
    <View style={styles.factor}>
      <View style={styles.heading}>
        <Icon name={icon} size={18} color={colors.secondaryText} />
        <Text variant="label" role="heading" style={styles.label}>
          {label}
        </Text>
      </View>
      <View style={styles.cells}>
        {cells.map(({ building, row }) => {
          const { text, tint } = colors.tones[row.tone];
          return (
            <View
              key={building.letter}
              accessible
              role="group"
              aria-label={[building.report.name, row.value, row.subScoreText].join(', ')}
              style={[styles.cell, { backgroundColor: tint }]}
            >
              <View style={[styles.subScore, isCompact && styles.compactSubScore]}>
                <LetterBadge letter={building.letter} />
                <Text variant="cardTitle" color={text} maxFontSizeMultiplier={1.2}>
                  {row.subScoreText}
                </Text>
              </View>
              {!isCompact && (
                <Text variant="caption" color={text} maxFontSizeMultiplier={1.2}>
                  {row.value}
                </Text>
              )}
            </View>
          );
        })}
      </View>
      {isCompact && (
        <View aria-hidden style={styles.values}>
          {cells.map(({ building, row }) => (
            <View key={building.letter} style={styles.value}>
              <Text variant="caption" weight="700">
                {building.letter}
              </Text>
              <Text variant="caption" isSecondary style={styles.label}>
                {row.value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -10 },
  factor: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexShrink: 1 },
  cells: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1, padding: 6, gap: 2, borderRadius: RADII.control },
  subScore: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  compactSubScore: { flexDirection: 'column', gap: 0 },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
  value: { flexDirection: 'row', maxWidth: '100%', gap: 5 },
});
