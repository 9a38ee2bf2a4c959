import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Disclosure } from '../../../components/Disclosure';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useTranslator } from '../../../i18n/TranslatorContext';
import { FACTOR_ICONS } from '../../../reporting/reportIcons';
import type { FactorKey } from '../../../risk/assessment';
import { WEIGHT_PERCENTS } from '../../../risk/scoringTables';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';
import type { MethodRow } from '../methodTables';

interface FactorMethodProps {
  factorKey: FactorKey;
  rows: MethodRow[];
}

/** One factor's weight, which expands into its table of sub-scores. */
export function FactorMethod({ factorKey, rows }: FactorMethodProps): ReactElement {
  const { t, formatPercent } = useTranslator();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const factor = t(`terms.factor.${factorKey}`);
  const weight = formatPercent(WEIGHT_PERCENTS[factorKey] / 100);
  return (
    <Disclosure
      label={t('method.factorWeight', { factor, weight })}
      summary={
        <View style={styles.row}>
          {!isNarrow && <IconTile icon={FACTOR_ICONS[factorKey]} />}
          <Text variant="rowTitle" weight="500" maxFontSizeMultiplier={1.5} style={styles.fill}>
            {factor}
          </Text>
          <Text variant="rowTitle" maxFontSizeMultiplier={1.5}>
            {weight}
          </Text>
        </View>
      }
    >
      <View style={[styles.table, { backgroundColor: colors.field }]}>
        <Text variant="caption" isSecondary style={styles.columnTitle}>
          {t('method.subScore')}
        </Text>
        {rows.map(([condition, subScore]) => (
          <View key={condition} accessible style={styles.row}>
            <Text style={styles.fill}>{condition}</Text>
            <Text weight="600">{subScore}</Text>
          </View>
        ))}
      </View>
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  table: { padding: 14, gap: 8, borderRadius: RADII.control },
  columnTitle: { alignSelf: 'flex-end' },
});
