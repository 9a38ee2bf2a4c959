import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useColors } from '../../../theme/useColors';

const BADGE_SIZE = 24;

export function LetterBadge({ letter }: { letter: string }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.text }]}>
      <Text variant="caption" weight="700" color={colors.background} maxFontSizeMultiplier={1}>
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
