import { type ReactElement, useMemo, useRef } from 'react';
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

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const TIP_ANCHOR = { x: 0.5, y: 1 };

interface BitmapMarkerProps extends Omit<MapMarkerProps, 'coordinate'> {
  coordinates: Coordinates;
  /** Changes whenever the children look different. */
  contentKey?: string;
}

/** Google draws a marker's children into a bitmap: here once for each content, not every frame. */
function BitmapMarker({
  coordinates,
  contentKey = '',
  children,
  ...markerProps
}: BitmapMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const { dark: isDark } = useAppTheme();
  return (
    <Marker
      key={`${contentKey},${isDark}`}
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
  return (
    <>
      {layoutRingLabels(viewport, overlays).map(({ text, coordinates }) => (
        <BitmapMarker key={text} coordinates={coordinates} anchor={CENTER_ANCHOR} tappable={false}>
          <RingLabelMarker text={text} />
        </BitmapMarker>
      ))}
      {devicePosition && (
        <BitmapMarker coordinates={devicePosition} anchor={CENTER_ANCHOR} zIndex={1}>
          <DeviceMarker />
        </BitmapMarker>
      )}
      {droppedPin && (
        <BitmapMarker coordinates={droppedPin} anchor={TIP_ANCHOR} zIndex={2}>
          <DroppedPinMarker />
        </BitmapMarker>
      )}
      {pins.map((marker) => {
        const description = describeBuildingMarker(marker, translator);
        return (
          <BitmapMarker
            key={marker.pin.id}
            contentKey={description}
            accessibilityLabel={description}
            coordinates={marker.pin.coordinates}
            anchor={TIP_ANCHOR}
            zIndex={2}
            onPress={() => onBuildingPress?.(marker.pin.id)}
          >
            <BuildingMarker {...marker} />
          </BitmapMarker>
        );
      })}
    </>
  );
}
