import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BuildingThumbnail } from '../../../components/BuildingThumbnail';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { describeRisk } from '../../../components/scoreLabel';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { ComparedBuilding } from '../../../reporting/comparisonModel';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';
import { LetterBadge } from './LetterBadge';

export function ScoreColumns({ buildings }: { buildings: ComparedBuilding[] }): ReactElement {
  const thumbnailSize = buildings.length === 2 ? 104 : 60;
  return (
    <Card style={styles.card}>
      {buildings.map((building) => (
        <ScoreColumn key={building.letter} building={building} thumbnailSize={thumbnailSize} />
      ))}
    </Card>
  );
}

interface ScoreColumnProps {
  building: ComparedBuilding;
  thumbnailSize: number;
}

function ScoreColumn({
  building: { assessment, letter, report },
  thumbnailSize,
}: ScoreColumnProps): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const colors = useColors();
  const { name, score, referral } = report;
  const { text, tint } = colors.tones[score.band];
  const spokenParts = [name, ...describeRisk(score.value, score.band, referral.level, t)];
  return (
    <Touchable
      aria-label={spokenParts.join(', ')}
      accessibilityHint={t('comparison.openReport', { name })}
      onPress={() => navigation.navigate('Report', { buildingId: assessment.buildingId })}
      style={styles.column}
    >
      <View>
        <BuildingThumbnail building={assessment.input} size={thumbnailSize} />
        <View style={styles.letter}>
          <LetterBadge letter={letter} />
        </View>
      </View>
      <Text
        variant="caption"
        weight="600"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {name}
      </Text>
      <View style={[styles.score, { backgroundColor: tint }]}>
        <View style={styles.numeral}>
          <Text variant="numeral" color={text} maxFontSizeMultiplier={1.1}>
            {score.valueText}
          </Text>
          {referral.level && (
            <Icon name={referral.icon} size={18} color={colors.tones[referral.tone].text} />
          )}
        </View>
        <Text
          variant="caption"
          weight="600"
          color={text}
          isCentered
          maxFontSizeMultiplier={1}
          style={styles.band}
        >
          {score.bandLabel}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 6, padding: 12 },
  column: { flex: 1, alignItems: 'center', gap: 6, paddingTop: 12, borderRadius: RADII.group },
  letter: { position: 'absolute', top: -12, alignSelf: 'center' },
  name: { flexGrow: 1, alignSelf: 'stretch' },
  score: {
    alignSelf: 'stretch',
    minHeight: 72,
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: RADII.group,
  },
  numeral: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  band: { fontSize: 12, lineHeight: 16 },
});
