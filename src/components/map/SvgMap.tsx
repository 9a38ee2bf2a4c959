import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { buildMapGeometry } from '../../graphics/map/geometry';
import { findTraceAt } from '../../graphics/map/hitTest';
import type { Size } from '../../graphics/map/types';
import { expandViewport, NO_PADDING, unprojectPoint } from '../../graphics/map/viewport';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { MapSurfaceProps } from '../../services/types';
import { useDatasets } from '../../store/useDatasets';
import { useColors } from '../../theme/useColors';
import { useLayoutSize } from '../useLayoutSize';
import { MapScaleBar } from './MapScaleBar';
import { SvgMapCanvas } from './SvgMapCanvas';
import { useMapViewport } from './useMapViewport';

/** How far the canvas extends past each edge, for a pan to reveal. It costs bitmap memory. */
const OVERSCAN = 140;
const MAX_TAP_DISTANCE = 10;

/**
 * The map that needs no network: land, traces, rings and pins. A gesture takes effect when the
 * parent passes the camera from `onCameraChange` back.
 */
export function SvgMap(props: MapSurfaceProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  return (
    <View testID="vector-map" onLayout={onLayout} style={styles.container}>
      {size && <MeasuredSvgMap {...props} size={size} />}
    </View>
  );
}

function MeasuredSvgMap(props: MapSurfaceProps & { size: Size }): ReactElement {
  const { overlays, isInteractive, padding = NO_PADDING, onTracePress, onLongPress } = props;
  const translator = useTranslator();
  const colors = useColors();
  const datasetsState = useDatasets();
  const land = datasetsState.status === 'ready' ? datasetsState.datasets.land : null;
  const { viewport, liveViewport, moveGesture } = useMapViewport({ ...props, padding });

  const overscan = isInteractive ? OVERSCAN : 0;
  const canvasViewport = useMemo(() => expandViewport(viewport, overscan), [viewport, overscan]);
  const geometry = useMemo(
    () =>
      buildMapGeometry({ viewport: canvasViewport, padding, overlays, land, colors, translator }),
    [canvasViewport, padding, overlays, land, colors, translator],
  );

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .enabled(isInteractive)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const traceId = findTraceAt(geometry.traces, { x: x + overscan, y: y + overscan });
      if (traceId !== null) onTracePress?.(traceId);
    });
  const longPress = Gesture.LongPress()
    .withTestId('map-long-press')
    .enabled(isInteractive && onLongPress !== undefined)
    .runOnJS(true)
    .onStart((point) => onLongPress?.(unprojectPoint(viewport, point)));

  return (
    <GestureDetector gesture={moveGesture}>
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, { backgroundColor: geometry.backgroundColor }]}
      >
        {/* On an ancestor of the pins, an active tap would cancel their presses. */}
        <GestureDetector gesture={Gesture.Race(tap, longPress)}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        <SvgMapCanvas
          // A new canvas replaces the drawing and its transform in one frame, with no flicker.
          key={`${viewport.centerLon},${viewport.centerNorthing},${viewport.pointsPerDegree}`}
          viewport={canvasViewport}
          liveViewport={liveViewport}
          overscan={overscan}
          geometry={geometry}
          onBuildingPress={props.onBuildingPress}
        />
        <MapScaleBar {...geometry.scaleBar} bottom={padding.bottom} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
