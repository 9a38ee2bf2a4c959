import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapCamera, MapPadding, Size } from '../../graphics/map/types';
import {
  createViewport,
  getCamera,
  panViewport,
  type Viewport,
  zoomViewport,
} from '../../graphics/map/viewport';

interface MapViewportOptions {
  camera: MapCamera;
  size: Size;
  padding: MapPadding;
  isInteractive: boolean;
  onCameraChange?: (camera: MapCamera) => void;
}

interface MapViewport {
  /** The viewport to draw. It changes only when a gesture ends. */
  viewport: Viewport;
  /** The viewport under the user's fingers, updated on the UI thread. */
  liveViewport: SharedValue<Viewport>;
  moveGesture: SimultaneousGesture;
}

interface GestureResult {
  camera: MapCamera;
  size: Size;
  viewport: Viewport;
}

export function useMapViewport(options: MapViewportOptions): MapViewport {
  const { camera, size, padding, isInteractive, onCameraChange } = options;
  const [gestureResult, setGestureResult] = useState<GestureResult | null>(null);
  const fittedViewport = useMemo(
    () => createViewport(camera, size, padding),
    [camera, size, padding],
  );
  // A view that the user chose stays in position when a card changes its height.
  const isUserView = gestureResult?.camera === camera && gestureResult.size === size;
  const liveViewport = useSharedValue(fittedViewport);

  useLayoutEffect(() => {
    if (!isUserView) liveViewport.set(fittedViewport);
  }, [isUserView, fittedViewport, liveViewport]);

  const commitViewport = useCallback(
    (viewport: Viewport): void => {
      const movedCamera = getCamera(viewport, padding);
      setGestureResult({ camera: movedCamera, size, viewport });
      onCameraChange?.(movedCamera);
    },
    [padding, size, onCameraChange],
  );

  const moveGesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .enabled(isInteractive)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        liveViewport.set(panViewport(liveViewport.get(), { x: changeX, y: changeY }));
      })
      .onEnd(() => scheduleOnRN(commitViewport, liveViewport.get()));
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .enabled(isInteractive)
      .onChange(({ scaleChange, focalX, focalY }) => {
        liveViewport.set(zoomViewport(liveViewport.get(), scaleChange, { x: focalX, y: focalY }));
      })
      .onEnd(() => scheduleOnRN(commitViewport, liveViewport.get()));
    return Gesture.Simultaneous(pan, pinch);
  }, [isInteractive, liveViewport, commitViewport]);

  return {
    viewport: isUserView ? gestureResult.viewport : fittedViewport,
    liveViewport,
    moveGesture,
  };
}
