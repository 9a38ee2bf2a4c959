import { memo, type ReactElement } from 'react';
import { Circle, type LatLng, Polyline } from 'react-native-maps';

import { MAP_STYLES } from '../graphics/map/styles';
import type { MapTrace } from '../graphics/map/types';
import type { MapSurfaceProps } from '../services/types';
import { applyOpacity } from '../theme/tileMapStyles';
import { useColors } from '../theme/useColors';
import { convertToLatLng } from './googleCamera';

interface TraceLineProps extends Pick<MapSurfaceProps, 'onTracePress'> {
  trace: MapTrace;
}

function getTraceCoordinates({ coords }: MapTrace): LatLng[] {
  return coords.map(([lon, lat]) => convertToLatLng({ lat, lon }));
}

/** Memoised, so that selecting one trace of several hundred updates only two native lines. */
const TraceLine = memo(function TraceLine({ trace, onTracePress }: TraceLineProps): ReactElement {
  const color = useColors().faults[trace.slipFamily];
  const coordinates = getTraceCoordinates(trace);
  return (
    <>
      {trace.isHighlighted && (
        <Polyline
          geodesic
          coordinates={coordinates}
          strokeColor={applyOpacity(color, MAP_STYLES.haloOpacity)}
          strokeWidth={MAP_STYLES.haloWidth}
          zIndex={2}
        />
      )}
      <Polyline
        geodesic
        coordinates={coordinates}
        strokeColor={color}
        strokeWidth={trace.isHighlighted ? MAP_STYLES.highlightWidth : MAP_STYLES.traceWidth}
        zIndex={trace.isHighlighted ? 3 : 1}
        tappable={onTracePress !== undefined}
        onPress={() => onTracePress?.(trace.id)}
      />
    </>
  );
});

/** Lines are solid: circles take no dash pattern, and a line's is in metres on iOS only. */
export function GoogleShapes({
  overlays: { traces, rings, connector, devicePosition },
  onTracePress,
}: Pick<MapSurfaceProps, 'overlays' | 'onTracePress'>): ReactElement {
  const colors = useColors();
  const outline = {
    strokeColor: applyOpacity(colors.primary, MAP_STYLES.ringOpacity),
    strokeWidth: MAP_STYLES.ringWidth,
  };
  return (
    <>
      {rings?.map(({ center, radiusKm }) => (
        <Circle
          key={radiusKm}
          {...outline}
          center={convertToLatLng(center)}
          radius={radiusKm * 1000}
        />
      ))}
      {devicePosition && devicePosition.accuracyM !== null && (
        <Circle
          {...outline}
          center={convertToLatLng(devicePosition)}
          radius={devicePosition.accuracyM}
          fillColor={applyOpacity(colors.primary, MAP_STYLES.accuracyFillOpacity)}
        />
      )}
      {traces?.map((trace) => (
        <TraceLine key={trace.id} trace={trace} onTracePress={onTracePress} />
      ))}
      {connector && (
        <Polyline
          geodesic
          coordinates={connector.map(convertToLatLng)}
          strokeColor={colors.text}
          strokeWidth={MAP_STYLES.connectorWidth}
          zIndex={4}
        />
      )}
    </>
  );
}
