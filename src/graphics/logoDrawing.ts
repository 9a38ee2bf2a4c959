import { LOGO_COLORS } from '../theme/illustrationColors';
import {
  createDrawing,
  createRange,
  type Drawing,
  fillPaths,
  type Point,
  type Shape,
  strokePaths,
  traceBox,
  traceLine,
  tracePolygon,
  traceRect,
} from './shapes';

const LOGO_SIZE = { width: 100, height: 100 };
const WINDOW_SPACING = 7.5;

/** A column's hexagonal section, seen from above at an angle, from its left corner. */
const HEXAGON = {
  left: [-10, 0],
  frontLeft: [-5.5, 4],
  frontRight: [5.5, 4],
  right: [10, 0],
  backRight: [5.5, -4],
  backLeft: [-5.5, -4],
} satisfies Record<string, Point>;

const COLUMNS = [
  { x: 28.5, topY: 42, baseY: 64 },
  { x: 50, topY: 19, baseY: 64 },
  { x: 71.5, topY: 33, baseY: 64 },
];

const FAULT_POINTS: Point[] = [
  [20, 77],
  [39, 77],
  [45, 83],
  [53, 74],
  [59, 80],
  [80, 80],
];

function traceFaces([startX, startY]: Point, [endX, endY]: Point): string[] {
  return COLUMNS.map(({ x, topY, baseY }) =>
    tracePolygon(
      [x + startX, topY + startY],
      [x + endX, topY + endY],
      [x + endX, baseY + endY],
      [x + startX, baseY + startY],
    ),
  );
}

/** Basalt columns that read as buildings, over a fault line, on a transparent ground. */
export function drawLogoMark(colors: typeof LOGO_COLORS): Shape[] {
  const tops = COLUMNS.map(({ x, topY }) =>
    tracePolygon(...Object.values(HEXAGON).map(([dx, dy]): Point => [x + dx, topY + dy])),
  );
  const windows = COLUMNS.flatMap(({ x, topY, baseY }) =>
    createRange(Math.floor((baseY - topY - 4) / WINDOW_SPACING)).map((index) =>
      traceRect(x - 2.75, baseY - 5 - index * WINDOW_SPACING, 5.5, 3.8),
    ),
  );
  return [
    fillPaths(colors.litFace, traceFaces(HEXAGON.left, HEXAGON.frontLeft)),
    fillPaths(colors.frontFace, traceFaces(HEXAGON.frontLeft, HEXAGON.frontRight)),
    fillPaths(colors.shadedFace, traceFaces(HEXAGON.frontRight, HEXAGON.right)),
    fillPaths(colors.top, tops),
    fillPaths(colors.window, windows),
    strokePaths(colors.fault, 3.8, [traceLine(...FAULT_POINTS)]),
  ];
}

/** The mark on its rounded tile. */
export function createLogoDrawing(): Drawing {
  return createDrawing(LOGO_SIZE, [
    fillPaths(LOGO_COLORS.background, [traceBox({ x: 0, y: 0, ...LOGO_SIZE }, 24)]),
    ...drawLogoMark(LOGO_COLORS),
  ]);
}
