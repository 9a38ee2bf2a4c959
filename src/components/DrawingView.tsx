import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Drawing } from '../graphics/shapes';

interface DrawingViewProps {
  drawing: Drawing;
  /** Without a label the drawing is decorative, and screen readers skip it. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function DrawingView({
  drawing: { width, height, shapes },
  accessibilityLabel,
  style,
}: DrawingViewProps): ReactElement {
  const isDecorative = accessibilityLabel === undefined;
  return (
    <View
      accessible={!isDecorative}
      role="img"
      aria-label={accessibilityLabel}
      aria-hidden={isDecorative}
      style={[styles.frame, { width, height }, style]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {shapes.map(({ path, fill = 'none', ...paint }, index) => (
          <Path
            key={index}
            d={path}
            fill={fill}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...paint}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
