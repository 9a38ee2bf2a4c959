import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import type { ComparisonModel } from '../../../reporting/comparisonModel';

export function DifferencesCard({
  title,
  rows,
  emptyMessage,
}: ComparisonModel['differences']): ReactElement {
  return (
    <Card title={title}>
      {rows.length === 0 && <Text isSecondary>{emptyMessage}</Text>}
      {rows.map(({ key, icon, label, highest, lowest }) => (
        <View key={key} accessible style={styles.row}>
          <IconTile icon={icon} />
          <View style={styles.content}>
            <Text variant="rowTitle">{label}</Text>
            <Text variant="caption">{highest}</Text>
            <Text variant="caption" isSecondary>
              {lowest}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  content: { flex: 1, gap: 2 },
});
