import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';

interface HelpTopicProps {
  picture: ReactNode;
  title: string;
  text: string;
  note?: string;
}

export function HelpTopic({ picture, title, text, note }: HelpTopicProps): ReactElement {
  return (
    <View accessible style={styles.row}>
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
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
