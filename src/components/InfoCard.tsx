import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

interface InfoCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function InfoCard({ icon, tone, title, message }: InfoCardProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card style={!isNarrow && styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <Text variant="rowTitle" role="heading">
          {title}
        </Text>
        <Text isSecondary>{message}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flexShrink: 1, gap: 2 },
});
