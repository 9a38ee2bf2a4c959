import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { RISK_BANDS, type RiskBand } from '../risk/assessment';
import { useColors } from '../theme/useColors';
import { describeScore } from './scoreLabel';
import { Text } from './Text';

const MARKER_SIZE = 24;
const TRACK_HEIGHT = 12;

interface ScoreBarProps {
  score: number;
  band: RiskBand;
}

/** The four bands, each a quarter of the scale, with a marker at `score`. */
export function ScoreBar({ score, band }: ScoreBarProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={describeScore(score, band, t)} style={styles.bar}>
      {RISK_BANDS.map((segmentBand) => {
        const isCurrent = segmentBand === band;
        const { fill, tint, text } = colors.tones[segmentBand];
        return (
          <View key={segmentBand} style={styles.segment}>
            <View style={[styles.track, { backgroundColor: isCurrent ? fill : tint }]} />
            <Text
              variant="caption"
              isCentered
              maxFontSizeMultiplier={1}
              weight={isCurrent ? '600' : '400'}
              color={isCurrent ? text : colors.secondaryText}
            >
              {t(`terms.band.${segmentBand}`)}
            </Text>
          </View>
        );
      })}
      <View
        style={[
          styles.marker,
          {
            start: `${score}%`,
            borderColor: colors.card,
            backgroundColor: colors.tones[band].fill,
          },
        ]}
      >
        <View style={[styles.markerCenter, { backgroundColor: colors.card }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 4, paddingTop: (MARKER_SIZE - TRACK_HEIGHT) / 2 },
  segment: { flex: 1, gap: 10 },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginStart: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  markerCenter: { width: 10, height: 10, borderRadius: 5 },
});
