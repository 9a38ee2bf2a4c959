import { memo, type ReactElement } from 'react';
import { Circle, type LatLng, Polyline } from 'react-native-maps';

import { MAP_STYLES } from '../graphics/map/styles';
import type { MapOverlays, MapTrace } from '../graphics/map/types';
import type { MapSurfaceProps } from '../services/types';
import { applyOpacity } from '../theme/tileMapStyles';
import { useColors } from '../theme/useColors';
import { convertToLatLng } from './googleCamera';
import { Z_INDEX } from './googleZIndex';

interface TraceLineProps extends Pick<MapSurfaceProps, 'onTracePress'> {
  trace: MapTrace;
}

function getTraceCoordinates({ coords }: MapTrace): LatLng[] {
  return coords.map(([lon, lat]) => convertToLatLng({ lat, lon }));
}

/** Memoised, so that selecting one trace of several hundred does not update every native line. */
const TraceLine = memo(function TraceLine({ trace, onTracePress }: TraceLineProps): ReactElement {
  return (
    <Polyline
      geodesic
      coordinates={getTraceCoordinates(trace)}
      strokeColor={useColors().faults[trace.slipFamily]}
      strokeWidth={MAP_STYLES.traceWidth}
      zIndex={Z_INDEX.trace}
      tappable={onTracePress !== undefined}
      onPress={() => onTracePress?.(trace.id)}
    />
  );
});

/** Drawn over the trace's own line, so that a new selection changes props and inserts no child. */
function TraceHighlight({ trace }: { trace: MapTrace }): ReactElement {
  const color = useColors().faults[trace.slipFamily];
  const coordinates = getTraceCoordinates(trace);
  return (
    <>
      <Polyline
        geodesic
        coordinates={coordinates}
        strokeColor={applyOpacity(color, MAP_STYLES.haloOpacity)}
        strokeWidth={MAP_STYLES.haloWidth}
        zIndex={Z_INDEX.halo}
      />
      <Polyline
        geodesic
        coordinates={coordinates}
        strokeColor={color}
        strokeWidth={MAP_STYLES.highlightWidth}
        zIndex={Z_INDEX.highlight}
      />
    </>
  );
}

/** Changes whenever `GoogleShapes` would add, remove or reorder a native child. */
export function getShapesKey({ traces, rings, connector, devicePosition }: MapOverlays): string {
  return JSON.stringify([
    rings?.map(({ radiusKm }) => radiusKm),
    typeof devicePosition?.accuracyM === 'number',
    traces?.map(({ id }) => id),
    traces?.some(({ isHighlighted }) => isHighlighted),
    connector !== undefined,
  ]);
}

/** Lines are solid: circles take no dash pattern, and a line's is in metres on iOS only. */
export function GoogleShapes({
  overlays: { traces, rings, connector, devicePosition },
  onTracePress,
}: Pick<MapSurfaceProps, 'overlays' | 'onTracePress'>): ReactElement {
  const colors = useColors();
  const highlightedTrace = traces?.find(({ isHighlighted }) => isHighlighted);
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
      {highlightedTrace && <TraceHighlight trace={highlightedTrace} />}
      {connector && (
        <Polyline
          geodesic
          coordinates={connector.map(convertToLatLng)}
          strokeColor={colors.text}
          strokeWidth={MAP_STYLES.connectorWidth}
          zIndex={Z_INDEX.connector}
        />
      )}
    </>
  );
}
