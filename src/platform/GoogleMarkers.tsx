import { Fragment, type ReactElement, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { type MapMarker, type MapMarkerProps, Marker } from 'react-native-maps';

import { BuildingMarker, describeBuildingMarker } from '../components/map/BuildingMarker';
import { DeviceMarker, DroppedPinMarker, RingLabelMarker } from '../components/map/PointMarkers';
import type { Coordinates } from '../geo/types';
import { layoutPins, layoutRingLabels } from '../graphics/map/markers';
import type { Viewport } from '../graphics/map/viewport';
import { useTranslator } from '../i18n/TranslatorContext';
import type { MapSurfaceProps } from '../services/types';
import { useAppTheme } from '../theme/useColors';
import { convertToLatLng } from './googleCamera';
import { Z_INDEX } from './googleZIndex';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const TIP_ANCHOR = { x: 0.5, y: 1 };

interface BitmapMarkerProps extends Omit<MapMarkerProps, 'coordinate'> {
  coordinates: Coordinates;
}

/** Google draws a marker's children into a bitmap: here once on mount, not every frame. */
function BitmapMarker({ coordinates, children, ...markerProps }: BitmapMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(coordinates)}
      tracksViewChanges={false}
      {...markerProps}
    >
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
}

interface GoogleMarkersProps extends Pick<MapSurfaceProps, 'overlays' | 'onBuildingPress'> {
  viewport: Viewport;
}

export function GoogleMarkers({
  overlays,
  viewport,
  onBuildingPress,
}: GoogleMarkersProps): ReactElement {
  const { buildingPins, devicePosition, droppedPin } = overlays;
  const translator = useTranslator();
  const pins = useMemo(() => layoutPins(viewport, buildingPins ?? []), [viewport, buildingPins]);
  const ringLabels = layoutRingLabels(viewport, overlays);
  const { dark: isDark } = useAppTheme();
  // Changes with the set of markers and with the content of any bitmap, but not with a position.
  const markersKey = JSON.stringify([
    isDark,
    ringLabels.map(({ text }) => text),
    devicePosition !== undefined,
    droppedPin !== undefined,
    pins.map((marker) => [marker.pin.id, describeBuildingMarker(marker, translator)]),
  ]);
  return (
    <Fragment key={markersKey}>
      {ringLabels.map(({ text, coordinates }) => (
        <BitmapMarker
          key={text}
          coordinates={coordinates}
          anchor={CENTER_ANCHOR}
          zIndex={Z_INDEX.ringLabel}
          tappable={false}
        >
          <RingLabelMarker text={text} />
        </BitmapMarker>
      ))}
      {devicePosition && (
        <BitmapMarker coordinates={devicePosition} anchor={CENTER_ANCHOR} zIndex={Z_INDEX.device}>
          <DeviceMarker />
        </BitmapMarker>
      )}
      {droppedPin && (
        <BitmapMarker coordinates={droppedPin} anchor={TIP_ANCHOR} zIndex={Z_INDEX.pin}>
          <DroppedPinMarker />
        </BitmapMarker>
      )}
      {pins.map((marker) => (
        <BitmapMarker
          key={marker.pin.id}
          accessibilityLabel={describeBuildingMarker(marker, translator)}
          coordinates={marker.pin.coordinates}
          anchor={TIP_ANCHOR}
          zIndex={Z_INDEX.pin}
          onPress={() => onBuildingPress?.(marker.pin.id)}
        >
          <BuildingMarker {...marker} />
        </BitmapMarker>
      ))}
    </Fragment>
  );
}
