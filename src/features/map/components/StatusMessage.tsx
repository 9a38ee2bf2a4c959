import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsNarrow } from '../../../components/useIsNarrow';
import type { Tone } from '../../../theme/colors';

interface StatusMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
}

export function StatusMessage({
  icon,
  tone,
  title,
  body,
  children,
}: StatusMessageProps): ReactElement {
  const isNarrow = useIsNarrow();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {!isNarrow && <IconTile icon={icon} tone={tone} size={40} />}
        <View style={styles.text}>
          <Text variant="rowTitle" role="heading">
            {title}
          </Text>
          <Text isSecondary>{body}</Text>
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function ProgressMessage({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={[styles.row, styles.progress]}>
      <ActivityIndicator aria-hidden />
      <Text variant="rowTitle" style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 14 },
  row: { flexDirection: 'row', gap: 12 },
  progress: { alignItems: 'center', padding: 4 },
  text: { flex: 1 },
  actions: { gap: 8 },
});
