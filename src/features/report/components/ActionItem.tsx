import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/useIsNarrow';
import type { ActionRow } from '../../../reporting/reportTypes';
import { useColors } from '../../../theme/useColors';
import { CostMark } from './CostMark';

export function ActionItem({ action }: { action: ActionRow }): ReactElement {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  return (
    <View accessible style={styles.row}>
      {!isNarrow && <IconTile icon={action.icon} tone={action.tone} size={40} />}
      <View style={styles.content}>
        <Text variant="rowTitle">{action.title}</Text>
        <Text isSecondary>{action.body}</Text>
        <View style={styles.facts}>
          <CostMark cost={action.cost} />
          <View style={styles.actor}>
            <Icon name="account-outline" size={16} color={colors.secondaryText} />
            <Text variant="caption" weight="500" style={styles.actorLabel}>
              {action.actor}
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  content: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 2, marginTop: 4 },
  actor: { flexDirection: 'row', alignItems: 'center', gap: 3, flexShrink: 1 },
  actorLabel: { flexShrink: 1 },
});
