import type { PolygonDataset } from '../../datasets/types';
import { getDestination } from '../../geo/distance';
import type { Coordinates, Position } from '../../geo/types';
import { SLIP_FAMILIES } from '../../risk/site';
import type { Colors } from '../../theme/colors';
import { formatCirclePath, formatLinePath, projectLine, projectVertices } from './paths';
import { MAP_STYLES } from './styles';
import type { MapOverlays, MapTrace, Point } from './types';
import { getKmPerPoint, getViewportBounds, projectCoordinates, type Viewport } from './viewport';

/** The attributes of one SVG path, to be drawn with round caps and joins and an even-odd fill. */
export interface MapShape {
  id: string;
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: number[];
}

export interface ProjectedTrace {
  trace: MapTrace;
  lines: Point[][];
}

const RING_BEARINGS = Array.from({ length: 121 }, (_, index) => index * 3);
const MIN_GRID_SPACING = 48;

function convertToPosition({ lat, lon }: Coordinates): Position {
  return [lon, lat];
}

export function buildLandShape(viewport: Viewport, land: PolygonDataset, colors: Colors): MapShape {
  const rings = land
    .getRings(getViewportBounds(viewport))
    .map((ring) => projectVertices(viewport, ring))
    .filter((ring) => ring.length > 3);
  return { id: 'land', d: formatLinePath(rings), fill: colors.map.land };
}

function getGridOffsets(origin: number, spacing: number, length: number): number[] {
  const firstOffset = origin - Math.floor(origin / spacing) * spacing;
  return Array.from(
    { length: Math.ceil(length / spacing) },
    (_, index) => firstOffset + index * spacing,
  );
}

/** A grid fixed to the ground, which shows the movement of a map that has no other features. */
export function buildGridShape(viewport: Viewport, colors: Colors): MapShape {
  const { width, height, pointsPerDegree } = viewport;
  const spacing = 2 ** Math.ceil(Math.log2(MIN_GRID_SPACING / pointsPerDegree)) * pointsPerDegree;
  const origin = projectCoordinates(viewport, { lat: 0, lon: 0 });
  const meridians = getGridOffsets(origin.x, spacing, width).map((x) => [
    { x, y: 0 },
    { x, y: height },
  ]);
  const parallels = getGridOffsets(origin.y, spacing, height).map((y) => [
    { x: 0, y },
    { x: width, y },
  ]);
  return {
    id: 'grid',
    d: formatLinePath([...meridians, ...parallels]),
    fill: 'none',
    stroke: colors.controlBorder,
    strokeOpacity: 0.2,
    strokeWidth: 1,
  };
}

function formatTraces(traces: ProjectedTrace[]): string {
  return formatLinePath(traces.flatMap(({ lines }) => lines));
}

/** One path a slip family keeps the number of native views constant, whatever the trace count. */
export function buildTraceShapes(traces: ProjectedTrace[], colors: Colors): MapShape[] {
  const familyShapes = SLIP_FAMILIES.map((family) => ({
    id: `traces-${family}`,
    d: formatTraces(traces.filter(({ trace }) => trace.slipFamily === family)),
    fill: 'none',
    stroke: colors.faults[family],
    strokeWidth: MAP_STYLES.traceWidth,
  }));
  const highlightShapes = traces
    .filter(({ trace }) => trace.isHighlighted)
    .flatMap(({ trace, lines }) => {
      const line = {
        d: formatLinePath(lines),
        fill: 'none',
        stroke: colors.faults[trace.slipFamily],
      };
      const halo = { strokeWidth: MAP_STYLES.haloWidth, strokeOpacity: MAP_STYLES.haloOpacity };
      return [
        { ...line, ...halo, id: `halo-${trace.id}` },
        { ...line, strokeWidth: MAP_STYLES.highlightWidth, id: `highlight-${trace.id}` },
      ];
    });
  return [...familyShapes, ...highlightShapes];
}

export function buildRingShape(
  viewport: Viewport,
  { rings = [] }: MapOverlays,
  colors: Colors,
): MapShape {
  const lines = rings.flatMap(({ center, radiusKm }) => {
    const vertices = RING_BEARINGS.map((bearing) => getDestination(center, bearing, radiusKm));
    return projectLine(viewport, vertices.map(convertToPosition));
  });
  return {
    id: 'rings',
    d: formatLinePath(lines),
    fill: 'none',
    stroke: colors.primary,
    strokeWidth: MAP_STYLES.ringWidth,
    strokeOpacity: MAP_STYLES.ringOpacity,
    strokeDasharray: MAP_STYLES.ringDash,
  };
}

export function buildConnectorShape(
  viewport: Viewport,
  { connector }: MapOverlays,
  colors: Colors,
): MapShape {
  return {
    id: 'connector',
    d: connector ? formatLinePath(projectLine(viewport, connector.map(convertToPosition))) : '',
    fill: 'none',
    stroke: colors.text,
    strokeWidth: MAP_STYLES.connectorWidth,
    strokeDasharray: MAP_STYLES.connectorDash,
  };
}

export function buildAccuracyShape(
  viewport: Viewport,
  { devicePosition }: MapOverlays,
  colors: Colors,
): MapShape {
  const d = devicePosition?.accuracyM
    ? formatCirclePath(
        projectCoordinates(viewport, devicePosition),
        devicePosition.accuracyM / 1000 / getKmPerPoint(viewport, devicePosition.lat),
      )
    : '';
  return {
    id: 'accuracy',
    d,
    fill: colors.primary,
    fillOpacity: MAP_STYLES.accuracyFillOpacity,
    stroke: colors.primary,
    strokeWidth: MAP_STYLES.ringWidth,
    strokeOpacity: MAP_STYLES.ringOpacity,
  };
}
