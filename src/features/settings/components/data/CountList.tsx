import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../../../components/Icon';
import { IconTile } from '../../../../components/IconTile';
import { Text } from '../../../../components/Text';
import { useTranslator } from '../../../../i18n/TranslatorContext';
import type { Tone } from '../../../../theme/colors';
import { RADII } from '../../../../theme/layout';
import { useColors } from '../../../../theme/useColors';

interface CountRow {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
}

/** Leaves out the rows whose count is zero. */
export function CountList({ rows }: { rows: CountRow[] }): ReactElement | null {
  const { formatNumber } = useTranslator();
  const colors = useColors();
  const visibleRows = rows.filter(({ count }) => count > 0);
  if (visibleRows.length === 0) return null;
  return (
    <View style={[styles.list, { borderColor: colors.border }]}>
      {visibleRows.map(({ icon, tone, label, count }) => (
        <View
          key={icon}
          accessible
          aria-label={`${label}, ${formatNumber(count)}`}
          style={styles.row}
        >
          <IconTile icon={icon} tone={tone} />
          <Text variant="rowTitle" weight="500" style={styles.label}>
            {label}
          </Text>
          <Text variant="cardTitle">{formatNumber(count)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, padding: 14, borderWidth: 1, borderRadius: RADII.group },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
