import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapPadding } from '../../graphics/map/types';
import { GUTTER } from '../../theme/layout';

interface MapButtonColumnProps extends MapPadding {
  side: 'start' | 'end';
  children: ReactNode;
}

/** Stacks buttons up from `bottom`, and starts a second column where they would pass `top`. */
export function MapButtonColumn({
  side,
  top,
  bottom,
  children,
}: MapButtonColumnProps): ReactElement {
  const flexWrap = side === 'start' ? 'wrap' : 'wrap-reverse';
  return <View style={[styles.column, { top, bottom, flexWrap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    start: GUTTER,
    end: GUTTER,
    justifyContent: 'flex-end',
    alignContent: 'flex-start',
    gap: 8,
    pointerEvents: 'box-none',
  },
});
