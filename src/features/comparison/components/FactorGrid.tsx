import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/useIsNarrow';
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

/** Three buildings share a line only in a wide window; otherwise the cells wrap in pairs. */
function FactorCells({ factor: { icon, label, cells } }: { factor: ComparedFactor }): ReactElement {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const width = cells.length === 3 && !isNarrow ? '31%' : '48%';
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
              style={[styles.cell, { width, backgroundColor: tint }]}
            >
              <View style={styles.subScore}>
                <LetterBadge letter={building.letter} />
                <Text variant="cardTitle" color={text}>
                  {row.subScoreText}
                </Text>
              </View>
              <Text variant="caption" color={text} maxFontSizeMultiplier={1.3}>
                {row.value}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -10 },
  factor: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: { flexGrow: 1, padding: 8, gap: 2, borderRadius: RADII.control },
  subScore: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
