import type { PolygonDataset } from '../../datasets/types';
import type { Translator } from '../../i18n/translator';
import type { Colors } from '../../theme/colors';
import { layoutPins, layoutRingLabels, type PinMarker, type RingLabel } from './markers';
import { projectLine } from './paths';
import { getScaleBar, type ScaleBar } from './scaleBar';
import {
  buildAccuracyShape,
  buildConnectorShape,
  buildGridShape,
  buildLandShape,
  buildRingShape,
  buildTraceShapes,
  type MapShape,
  type ProjectedTrace,
} from './shapes';
import type { MapOverlays, MapPadding, Point } from './types';
import {
  getCamera,
  getKmPerPoint,
  NO_PADDING,
  projectVisiblePoint,
  type Viewport,
} from './viewport';

interface MapGeometryInput {
  viewport: Viewport;
  /** The scale bar holds for the middle of the area that this leaves uncovered. */
  padding?: MapPadding;
  overlays: MapOverlays;
  /** Null while the datasets are unavailable. */
  land: PolygonDataset | null;
  colors: Colors;
  translator: Translator;
}

/** A vector map as plain data, in the coordinates of its viewport. */
export interface MapGeometry {
  backgroundColor: string;
  /** In drawing order. */
  shapes: MapShape[];
  ringLabels: RingLabel[];
  pins: PinMarker[];
  devicePoint: Point | null;
  droppedPinPoint: Point | null;
  scaleBar: ScaleBar;
  /** For hit testing; `shapes` already draws them. */
  traces: ProjectedTrace[];
}

/** Coastlines err by hundreds of metres, so at a finer scale they would put buildings at sea. */
const MIN_LAND_KM_PER_POINT = 0.02;

export function buildMapGeometry(input: MapGeometryInput): MapGeometry {
  const { viewport, padding = NO_PADDING, overlays, land, colors, translator } = input;
  const { devicePosition, droppedPin } = overlays;
  const kmPerPoint = getKmPerPoint(viewport, getCamera(viewport, padding).center.lat);
  const isLandDrawn = land !== null && kmPerPoint >= MIN_LAND_KM_PER_POINT;
  const traces = (overlays.traces ?? [])
    .map((trace) => ({ trace, lines: projectLine(viewport, trace.coords) }))
    .filter(({ lines }) => lines.length > 0);
  const shapes = [
    isLandDrawn ? buildLandShape(viewport, land, colors) : buildGridShape(viewport, colors),
    buildRingShape(viewport, overlays, colors),
    buildAccuracyShape(viewport, overlays, colors),
    ...buildTraceShapes(traces, colors),
    buildConnectorShape(viewport, overlays, colors),
  ];
  return {
    backgroundColor: isLandDrawn ? colors.map.water : colors.map.land,
    shapes: shapes.filter(({ d }) => d !== ''),
    ringLabels: layoutRingLabels(viewport, overlays),
    pins: layoutPins(viewport, overlays.buildingPins ?? []),
    devicePoint: devicePosition ? projectVisiblePoint(viewport, devicePosition) : null,
    droppedPinPoint: droppedPin ? projectVisiblePoint(viewport, droppedPin) : null,
    scaleBar: getScaleBar(kmPerPoint, translator),
    traces,
  };
}
