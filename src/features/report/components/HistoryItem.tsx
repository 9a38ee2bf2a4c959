import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../../components/Pill';
import { ReferralMark } from '../../../components/ReferralMark';
import { RiskBadge } from '../../../components/RiskBadge';
import { describeRisk } from '../../../components/scoreLabel';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { Assessment } from '../../../risk/assessment';
import { CARD_GAP, RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';
import { describeScoreChange, listChanges } from '../assessmentChanges';

interface HistoryItemProps {
  assessment: Assessment;
  /** Undefined for the building's first assessment. */
  previous: Assessment | undefined;
  isLatest: boolean;
  onPress: () => void;
}

export function HistoryItem({
  assessment,
  previous,
  isLatest,
  onPress,
}: HistoryItemProps): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const colors = useColors();
  const { score, band, referral } = assessment;
  const date = formatDate(assessment.createdAt);
  const scoreChange = describeScoreChange(assessment, previous, translator);
  const changes = listChanges(assessment, previous, translator);
  const spokenParts = [
    date,
    isLatest && t('history.latest'),
    ...describeRisk(score, band, referral?.level, t),
    scoreChange,
    ...changes,
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <View style={styles.date}>
            <Text variant="rowTitle">{date}</Text>
            {isLatest && <Pill isSmall tone="PRIMARY" label={t('history.latest')} />}
          </View>
          {referral && <ReferralMark level={referral.level} />}
        </View>
        <RiskBadge score={score} band={band} />
      </View>
      {scoreChange !== null && <Text weight="500">{scoreChange}</Text>}
      {changes.map((change) => (
        <Text key={change} isSecondary>
          {change}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 16, marginBottom: CARD_GAP, borderRadius: RADII.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  titles: { flex: 1, gap: 6 },
  date: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
