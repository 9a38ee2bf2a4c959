import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Disclosure } from '../../../components/Disclosure';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/useIsNarrow';
import type { ReportModel } from '../../../reporting/reportTypes';
import { useColors } from '../../../theme/useColors';

export function AnswersRow({ answers }: { answers: ReportModel['answers'] }): ReactElement {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const summary = (
    <View style={styles.summary}>
      {!isNarrow && <IconTile icon="clipboard-text-outline" />}
      <Text variant="rowTitle" weight="500" style={styles.text}>
        {answers.title}
      </Text>
    </View>
  );
  return (
    <View style={styles.container}>
      <Disclosure label={answers.title} summary={summary}>
        <View style={styles.rows}>
          {answers.rows.map(({ key, label, value, isAssumed }) => (
            <View key={key} accessible style={styles.row}>
              <Text isSecondary style={styles.text}>
                {label}
              </Text>
              <Text
                weight="500"
                color={isAssumed ? colors.tones.MODERATE.text : colors.text}
                selectable
                style={[styles.text, key === 'notes' && styles.userText]}
              >
                {value}
              </Text>
            </View>
          ))}
        </View>
      </Disclosure>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 8, paddingStart: 16, paddingEnd: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rows: { gap: 10, paddingBottom: 8, paddingEnd: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
  text: { flexShrink: 1 },
  // Notes may run in another direction than the app's language.
  userText: { writingDirection: 'auto' },
});
