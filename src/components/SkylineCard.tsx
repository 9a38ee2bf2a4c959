import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { RADII } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { SkylineIllustration } from './SkylineIllustration';
import { useLayoutSize } from './useLayoutSize';

const ENTER_ANIMATION = FadeInDown.duration(400);

/** The welcome illustration, which grows into the space that the text around it leaves. */
export function SkylineCard(): ReactElement {
  const colors = useColors();
  const [size, onLayout] = useLayoutSize();
  return (
    <Animated.View
      entering={ENTER_ANIMATION}
      onLayout={onLayout}
      style={[styles.card, { backgroundColor: colors.tones.PRIMARY.tint }]}
    >
      {size && <SkylineIllustration {...size} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, height: 170, maxHeight: 340, borderRadius: RADII.hero, overflow: 'hidden' },
});
