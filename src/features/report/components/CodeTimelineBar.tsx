import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import type { CodeTimeline } from '../../../reporting/reportTypes';
import { RADII } from '../../../theme/layout';
import { useColors } from '../../../theme/useColors';

const POINTER_WIDTH = 2;

export function CodeTimelineBar({ timeline }: { timeline: CodeTimeline }): ReactElement {
  const colors = useColors();
  const { periods, markerLabel, markerRatio } = timeline;
  const spokenLabel = [markerLabel, ...periods.map(({ label, years }) => `${label}: ${years}`)];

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
        {periods.map(({ level, tone, label, years, isActive }) => {
          const { fill, tint } = colors.tones[tone];
          return (
            <View key={level} style={styles.period}>
              <View style={[styles.track, { backgroundColor: isActive ? fill : tint }]} />
              <Text
                variant="caption"
                weight={isActive ? '600' : '400'}
                isSecondary={!isActive}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
              <Text variant="caption" isSecondary maxFontSizeMultiplier={1.3}>
                {years}
              </Text>
            </View>
          );
        })}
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
});
