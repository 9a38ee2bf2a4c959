import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/useIsNarrow';
import type { CodeTimeline } from '../../../reporting/reportTypes';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';

const POINTER_WIDTH = 2;

export function CodeTimelineBar({ timeline }: { timeline: CodeTimeline }): ReactElement {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const { periods, markerLabel, markerRatio } = timeline;
  const spokenLabel = [markerLabel, ...periods.map(({ label, years }) => `${label}: ${years}`)];
  const getTrackStyle = ({ tone, isActive }: CodeTimeline['periods'][number]): ViewStyle => ({
    backgroundColor: colors.tones[tone][isActive ? 'fill' : 'tint'],
  });

  return (
    <View accessible role="img" aria-label={spokenLabel.join('. ')}>
      {/* Spacers in the marker's ratio keep the label over the pointer and inside the card. */}
      <View style={styles.row}>
        <View style={{ flexGrow: markerRatio }} />
        <View style={[styles.marker, { backgroundColor: colors.text }]}>
          <Text variant="caption" weight="600" color={colors.card}>
            {markerLabel}
          </Text>
        </View>
        <View style={{ flexGrow: 1 - markerRatio }} />
      </View>
      <View style={styles.row}>
        <View style={{ flexGrow: markerRatio }} />
        <View style={[styles.pointer, { backgroundColor: colors.text }]} />
        <View style={{ flexGrow: 1 - markerRatio }} />
      </View>
      <View style={[styles.row, styles.periods]}>
        {periods.map((period) => (
          <View key={period.level} style={[styles.period, styles.track, getTrackStyle(period)]} />
        ))}
      </View>
      {/* Where a third of the width is too little for a word, the labels become a legend. */}
      <View style={isNarrow ? styles.legend : [styles.row, styles.periods]}>
        {periods.map((period) => (
          <View key={period.level} style={isNarrow ? styles.legendRow : styles.period}>
            {isNarrow && <View style={[styles.swatch, getTrackStyle(period)]} />}
            <Text
              variant="caption"
              weight={period.isActive ? '600' : '400'}
              isSecondary={!period.isActive}
              maxFontSizeMultiplier={1.3}
            >
              {period.label}
            </Text>
            <Text variant="caption" isSecondary maxFontSizeMultiplier={1.3}>
              {period.years}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  marker: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 4, borderRadius: 8 },
  pointer: { width: POINTER_WIDTH, height: 14, marginTop: -6 },
  periods: { gap: 3 },
  period: { flex: 1 },
  track: { height: 10, marginBottom: 8, borderRadius: RADII.pill },
  legend: { gap: 4 },
  legendRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  swatch: { width: 18, height: 10, borderRadius: RADII.pill },
});
