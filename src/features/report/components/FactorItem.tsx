import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { FactorRow } from '../../../reporting/reportTypes';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';

export function FactorItem({ row }: { row: FactorRow }): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const { label, value, subScore, weightText: weight } = row;
  const spokenSummary = row.included
    ? t('report.factors.spoken', { factor: label, value, subScore, weight })
    : t('report.factors.spokenExcluded', { factor: label });

  return (
    <View accessible aria-label={`${spokenSummary} ${row.explanation}`} style={styles.row}>
      {!isNarrow && <IconTile icon={row.icon} tone={row.tone} />}
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="rowTitle" style={styles.lineStart}>
            {label}
          </Text>
          <Text variant="rowTitle">{row.subScoreText}</Text>
        </View>
        <View style={[styles.line, styles.wrappingLine]}>
          <Text style={styles.value}>{value}</Text>
          {row.included && (
            <Text variant="caption" isSecondary>
              {t('report.factors.weight', { weight })}
            </Text>
          )}
        </View>
        {row.included && (
          <View style={[styles.track, { backgroundColor: colors.field }]}>
            <View
              style={[
                styles.fill,
                { width: `${subScore}%`, backgroundColor: colors.tones[row.tone].fill },
              ]}
            />
          </View>
        )}
        <Text variant="caption" isSecondary>
          {row.explanation}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  content: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: 8 },
  lineStart: { flex: 1 },
  wrappingLine: { flexWrap: 'wrap', justifyContent: 'space-between' },
  value: { flexShrink: 1 },
  track: {
    height: 6,
    marginTop: 4,
    marginBottom: 6,
    borderRadius: RADII.pill,
    flexDirection: 'row',
  },
  fill: { borderRadius: RADII.pill },
});
