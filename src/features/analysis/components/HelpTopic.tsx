import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useIsPictureStacked } from '../hooks/useIsPictureStacked';

interface HelpTopicProps {
  picture: ReactNode;
  title: string;
  text: string;
  note?: string;
}

export function HelpTopic({ picture, title, text, note }: HelpTopicProps): ReactElement {
  const isStacked = useIsPictureStacked();
  return (
    <View accessible style={[styles.topic, !isStacked && styles.row]}>
      {picture}
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        <Text isSecondary={note === undefined}>{text}</Text>
        {note !== undefined && (
          <Text variant="caption" isSecondary>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { alignItems: 'flex-start', gap: 12 },
  row: { flexDirection: 'row' },
  texts: { flexShrink: 1, gap: 2 },
});
