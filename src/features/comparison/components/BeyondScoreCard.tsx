import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '../../../components/Card';
import { Disclosure } from '../../../components/Disclosure';
import { ReferralMark } from '../../../components/ReferralMark';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { ComparedBuilding } from '../../../reporting/comparisonModel';
import { LetterBadge } from './LetterBadge';

interface BeyondScoreCardProps {
  title: string;
  buildings: ComparedBuilding[];
}

/** Each building's referral and the reasons why its score may mislead. */
export function BeyondScoreCard({ title, buildings }: BeyondScoreCardProps): ReactElement {
  const { t } = useTranslator();
  return (
    <Card title={title}>
      {buildings.map(({ letter, report: { name, referral, score } }, index) => (
        <Fragment key={letter}>
          {index > 0 && <Divider />}
          <View style={styles.building}>
            <View style={styles.heading}>
              <LetterBadge letter={letter} />
              <Text variant="rowTitle" style={styles.name}>
                {name}
              </Text>
            </View>
            {referral.level ? (
              <Disclosure
                label={t(`terms.referral.${referral.level}`)}
                summary={<ReferralMark level={referral.level} />}
              >
                <Captions lines={referral.reasons} />
              </Disclosure>
            ) : (
              <Captions lines={[referral.body]} />
            )}
            <Captions lines={score.cautions} />
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

function Captions({ lines }: { lines: string[] }): ReactElement[] {
  return lines.map((line) => (
    <Text key={line} variant="caption" isSecondary>
      {line}
    </Text>
  ));
}

const styles = StyleSheet.create({
  building: { gap: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
});
