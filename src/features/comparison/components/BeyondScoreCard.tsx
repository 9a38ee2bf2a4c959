import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '../../../components/Card';
import { ReferralMark } from '../../../components/ReferralMark';
import { Text } from '../../../components/Text';
import type { ComparedBuilding } from '../../../reporting/comparisonModel';
import { LetterBadge } from './LetterBadge';

interface BeyondScoreCardProps {
  title: string;
  buildings: ComparedBuilding[];
}

/** Each building's referral and the reasons why its score may mislead. */
export function BeyondScoreCard({ title, buildings }: BeyondScoreCardProps): ReactElement {
  return (
    <Card title={title}>
      {buildings.map(({ letter, report: { name, referral, score } }, index) => (
        <Fragment key={letter}>
          {index > 0 && <Divider />}
          <View accessible style={styles.row}>
            <LetterBadge letter={letter} />
            <View style={styles.content}>
              <Text variant="rowTitle">{name}</Text>
              {referral.level && <ReferralMark level={referral.level} />}
              {[...(referral.level ? referral.reasons : [referral.body]), ...score.cautions].map(
                (line) => (
                  <Text key={line} variant="caption" isSecondary>
                    {line}
                  </Text>
                ),
              )}
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  content: { flex: 1, gap: 6 },
});
