import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Text } from '../Text';

/** Centred on the device's position. */
export function DeviceMarker(): ReactElement {
  const { primary, card } = useColors();
  return <View style={[styles.device, { backgroundColor: primary, borderColor: card }]} />;
}

/** Its tip is the middle of its bottom edge. */
export function DroppedPinMarker(): ReactElement {
  const { primary, card } = useColors();
  return (
    <View testID="dropped-pin" style={styles.pin}>
      <View style={[styles.pinHead, { backgroundColor: card, borderColor: primary }]} />
      <View style={[styles.pinStem, { backgroundColor: primary }]} />
    </View>
  );
}

export function RingLabelMarker({ text }: { text: string }): ReactElement {
  const { primary, card } = useColors();
  return (
    <View style={[styles.ringLabel, { backgroundColor: card }]}>
      <Text weight="500" color={primary} allowFontScaling={false} style={styles.ringText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  device: { width: 22, height: 22, borderRadius: 11, borderWidth: 3 },
  pin: { alignItems: 'center' },
  pinHead: { width: 28, height: 28, borderRadius: 14, borderWidth: 9 },
  pinStem: { width: 3, height: 16, marginTop: -1, borderRadius: 1.5 },
  ringLabel: { paddingHorizontal: 6, borderRadius: RADII.pill },
  ringText: { fontSize: 11, lineHeight: 16 },
});
