import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Disclosure } from '../../../components/Disclosure';
import { Text } from '../../../components/Text';
import type { ReportModel } from '../../../reporting/reportTypes';
import { useColors } from '../../../theme/useColors';

export function AnswersCard({ answers }: { answers: ReportModel['answers'] }): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <Disclosure label={answers.title} summary={<Text variant="cardTitle">{answers.title}</Text>}>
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
                style={styles.text}
              >
                {value}
              </Text>
            </View>
          ))}
        </View>
      </Disclosure>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  rows: { gap: 10, paddingBottom: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
  text: { flexShrink: 1 },
});
