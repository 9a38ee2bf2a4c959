import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon && <IconTile icon={icon} tone={tone} size={72} />}
      <View style={styles.group}>
        <Text variant="cardTitle" role="heading" isCentered>
          {title}
        </Text>
        <Text isSecondary isCentered>
          {message}
        </Text>
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 20 },
  group: { alignSelf: 'stretch', gap: 8 },
});
