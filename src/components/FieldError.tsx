import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';

/** The form announces its first error, so that several errors do not interrupt each other. */
export function FieldError({ message }: { message: string }): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color={colors.danger} />
      <Text variant="caption" weight="500" color={colors.danger} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 }, message: { flex: 1 } });
