import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...viewProps }: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View {...viewProps} style={[styles.card, { backgroundColor: colors.card }, style]}>
      {title !== undefined && (
        <Text variant="cardTitle" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADII.card, padding: 18, gap: 14 } });
