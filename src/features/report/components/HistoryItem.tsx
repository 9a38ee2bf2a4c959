import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../../components/Pill';
import { ReferralMark } from '../../../components/ReferralMark';
import { RiskBadge } from '../../../components/RiskBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrow } from '../../../components/useIsNarrow';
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
  const isNarrow = useIsNarrow();
  const { score, band, referral } = assessment;
  const date = formatDate(assessment.createdAt);
  const scoreChange = describeScoreChange(assessment, previous, translator);
  const changes = listChanges(assessment, previous, translator);
  const spokenParts = [
    date,
    isLatest && t('history.latest'),
    t('common.scoreSummary', { score, band: t(`terms.band.${band}`) }),
    referral && t(`terms.referral.${referral.level}`),
    scoreChange,
    ...changes,
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.card, isNarrow && styles.stackedCard, { backgroundColor: colors.card }]}
    >
      <View style={[styles.content, isNarrow ? styles.stackedContent : styles.rowContent]}>
        <View style={styles.heading}>
          <Text variant="rowTitle">{date}</Text>
          {isLatest && <Pill isSmall tone="PRIMARY" label={t('history.latest')} />}
        </View>
        {scoreChange !== null && <Text weight="500">{scoreChange}</Text>}
        {changes.map((change) => (
          <Text key={change} isSecondary>
            {change}
          </Text>
        ))}
        {referral && (
          <View style={styles.referral}>
            <ReferralMark level={referral.level} />
          </View>
        )}
      </View>
      <RiskBadge score={score} band={band} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    padding: 16,
    marginBottom: CARD_GAP,
    borderRadius: RADII.card,
  },
  stackedCard: { flexDirection: 'column-reverse' },
  content: { gap: 2 },
  rowContent: { flex: 1 },
  stackedContent: { alignSelf: 'stretch' },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  referral: { marginTop: 4 },
});
