import { type ReactElement, useState } from 'react';
import { I18nManager, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BuildingDiagram } from '../../../components/BuildingDiagram';
import { Pill } from '../../../components/Pill';
import { ReferralMark } from '../../../components/ReferralMark';
import { Text } from '../../../components/Text';
import { SCENE_GROUND_RATIO } from '../../../graphics/buildingDrawing';
import { isolateLtrText } from '../../../i18n/bidi';
import { useTranslator } from '../../../i18n/TranslatorContext';
import type { ScoreSection } from '../../../reporting/reportTypes';
import type { Assessment } from '../../../risk/assessment';
import { MAX_SCORE } from '../../../risk/scoringTables';
import { useColors } from '../../../theme/useColors';

const SCENE_HEIGHT = 184;
/** Above this text scale the score no longer fits beside the drawing. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

interface ScoreSceneProps {
  score: ScoreSection;
  assessment: Assessment;
}

/** The score beside the user's building. */
export function ScoreScene({ score, assessment }: ScoreSceneProps): ReactElement {
  const { t, formatList, formatNumber } = useTranslator();
  const colors = useColors();
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const [width, setWidth] = useState(0);
  const { floors, structureType, irregularities, soilClass } = assessment.input;
  const features = [
    t(`terms.structure.${structureType}`),
    t('common.floorCount', { count: floors }),
    ...irregularities.map((irregularity) => t(`terms.irregularity.${irregularity}`)),
  ];

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[
        styles.scene,
        isStacked && styles.stackedScene,
        { backgroundColor: colors.tones.PRIMARY.tint },
      ]}
    >
      {width > 0 && (
        <View style={styles.diagram}>
          <BuildingDiagram
            variant="scene"
            floors={floors}
            structureType={structureType}
            irregularities={irregularities}
            soilClass={soilClass}
            width={width}
            height={SCENE_HEIGHT}
            accessibilityLabel={t('report.score.drawing', { features: formatList(features) })}
          />
        </View>
      )}
      <View style={[styles.text, isStacked && styles.stackedText]}>
        <Text variant="label" role="heading" maxFontSizeMultiplier={1.4}>
          {score.title}
        </Text>
        {/* The score bar and the referral card below speak the same content. */}
        <View aria-hidden>
          {/* "59/100" reads left to right in every language. */}
          <View style={[styles.numerals, I18nManager.isRTL && styles.rtlNumerals]}>
            <Text variant="score">{score.valueText}</Text>
            <Text variant="cardTitle" weight="400" isSecondary maxFontSizeMultiplier={1.2}>
              {isolateLtrText(`/${formatNumber(MAX_SCORE)}`)}
            </Text>
          </View>
          <View style={styles.pills}>
            <Pill label={score.bandLabel} tone={score.band} />
            {assessment.referral && <ReferralMark level={assessment.referral.level} />}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { minHeight: SCENE_HEIGHT, paddingBottom: SCENE_HEIGHT * SCENE_GROUND_RATIO + 12 },
  diagram: { position: 'absolute', bottom: 0, start: 0 },
  stackedScene: { paddingBottom: SCENE_HEIGHT },
  stackedText: { width: '100%', paddingEnd: 20 },
  text: { width: '52%', paddingStart: 20, paddingTop: 18 },
  pills: { gap: 6 },
  numerals: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  rtlNumerals: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
});
