import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { type Details, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useLayoutSize } from '../components/map/useLayoutSize';
import type { MapCamera, Size } from '../graphics/map/types';
import { createViewport, expandViewport, NO_PADDING } from '../graphics/map/viewport';
import type { TileMapProps } from '../services/types';
import { DARK_TILE_STYLE, LIGHT_TILE_STYLE } from '../theme/tileMapStyles';
import { useAppTheme } from '../theme/useColors';
import { convertFromGoogleCamera, convertFromLatLng, convertToGoogleCamera } from './googleCamera';
import { GoogleMarkers } from './GoogleMarkers';
import { GoogleShapes } from './GoogleShapes';

const CAMERA_ANIMATION_MS = 300;
/** Pins this far outside the view are mounted too, so that a pan reveals them. */
const MARKER_OVERSCAN = 140;

export function GoogleTileMap(props: TileMapProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  return (
    <View testID="google-map" onLayout={onLayout} style={StyleSheet.absoluteFill}>
      {size && <MeasuredGoogleMap {...props} size={size} />}
    </View>
  );
}

function MeasuredGoogleMap({
  camera,
  overlays,
  size,
  padding = NO_PADDING,
  isInteractive,
  onCameraChange,
  onLongPress,
  onTracePress,
  onBuildingPress,
  onTilesLoaded,
}: TileMapProps & { size: Size }): ReactElement {
  const { dark: isDark } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<NativeMapView>(null);
  const reportedCameraRef = useRef<MapCamera>(null);
  const [isReady, setIsReady] = useState(false);
  // iOS moves the map whenever `initialCamera` changes.
  const [initialCamera] = useState(() => convertToGoogleCamera(camera, size, padding));
  const markerViewport = useMemo(
    () => expandViewport(createViewport(camera, size, padding), MARKER_OVERSCAN),
    [camera, size, padding],
  );

  useEffect(() => {
    if (!isReady || camera === reportedCameraRef.current) return;
    const googleCamera = convertToGoogleCamera(camera, size, padding);
    if (isMotionReduced || !isInteractive) mapRef.current?.setCamera(googleCamera);
    else mapRef.current?.animateCamera(googleCamera, { duration: CAMERA_ANIMATION_MS });
  }, [isReady, camera, size, padding, isMotionReduced, isInteractive]);

  function reportCamera(_region: Region, { isGesture }: Details): void {
    if (!isGesture) return;
    mapRef.current?.getCamera().then(
      (googleCamera) => {
        reportedCameraRef.current = convertFromGoogleCamera(googleCamera, size, padding);
        onCameraChange?.(reportedCameraRef.current);
      },
      // The call rejects when the native view is already gone, and then no view is left to keep.
      () => {},
    );
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      // Android dereferences a null map when the padding changes before the map is ready.
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      customMapStyle={isDark ? DARK_TILE_STYLE : LIGHT_TILE_STYLE}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onTilesLoaded}
      onRegionChangeComplete={reportCamera}
      onLongPress={({ nativeEvent }) => onLongPress?.(convertFromLatLng(nativeEvent.coordinate))}
    >
      <GoogleShapes overlays={overlays} onTracePress={onTracePress} />
      <GoogleMarkers
        overlays={overlays}
        viewport={markerViewport}
        onBuildingPress={onBuildingPress}
      />
    </NativeMapView>
  );
}
