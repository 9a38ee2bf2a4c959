import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components/Text';
import { useAnnouncement } from '../../../../components/useAnnouncement';
import { useTranslator } from '../../../../i18n/TranslatorContext';
import { RADII } from '../../../../theme/layout';
import { useColors } from '../../../../theme/useColors';

interface OperationProgressProps {
  label: string;
  /** From 0 to 1. */
  ratio: number;
}

export function OperationProgress({ label, ratio }: OperationProgressProps): ReactElement {
  const { formatPercent } = useTranslator();
  const colors = useColors();
  const percent = Math.round(ratio * 100);
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.labels}>
        <Text style={styles.label}>{label}</Text>
        <Text isSecondary>{formatPercent(percent / 100)}</Text>
      </View>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 10, paddingVertical: 8 },
  labels: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
  track: { height: 12, borderRadius: RADII.pill, overflow: 'hidden', flexDirection: 'row' },
  fill: { borderRadius: RADII.pill },
});
