import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ScoreBar } from '../../../components/ScoreBar';
import { Text } from '../../../components/Text';
import type { ScoreSection } from '../../../reporting/reportTypes';
import type { Assessment } from '../../../risk/assessment';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';
import { ScoreScene } from './ScoreScene';

interface ScoreCardProps {
  score: ScoreSection;
  assessment: Assessment;
}

export function ScoreCard({ score, assessment }: ScoreCardProps): ReactElement {
  const colors = useColors();
  const cautionColor = colors.tones.MODERATE.text;
  return (
    <Card style={styles.card}>
      <ScoreScene score={score} assessment={assessment} />
      <View style={styles.body}>
        <Text weight="500">{score.summary}</Text>
        <ScoreBar score={score.value} band={score.band} />
        <View style={styles.notes}>
          <Text variant="caption" isSecondary>
            {score.bandMeaning}
          </Text>
          {score.cautions.map((caution) => (
            <View key={caution} style={styles.caution}>
              <Icon name="alert-circle-outline" size={18} color={cautionColor} />
              <Text variant="caption" weight="500" color={cautionColor} style={styles.cautionText}>
                {caution}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, borderRadius: RADII.hero, overflow: 'hidden' },
  body: { paddingHorizontal: 20, paddingTop: 14, paddingBottom: 18, gap: 10 },
  notes: { gap: 8 },
  caution: { flexDirection: 'row', gap: 8 },
  cautionText: { flex: 1 },
});
