import type { Irregularity } from '../risk/building';
import type { IllustrationColors } from '../theme/illustrationColors';
import { drawBuilding } from './building/building';
import { drawBlock } from './building/facades';
import { drawRotationArrow, drawShortColumns } from './building/irregularityMarks';
import { traceColumns } from './building/members';
import { getRoofStyle } from './building/roofs';
import { drawPavement, getPavementY } from './scenery';
import {
  type Box,
  createDrawing,
  type Drawing,
  fillPaths,
  getPoint,
  getSubBox,
  type Shape,
  type Size,
  splitIntoCells,
  strokePaths,
  traceBox,
  traceEllipse,
  traceLine,
  tracePolygon,
} from './shapes';

function getCenteredSquare({ width, height }: Size): Box {
  const side = Math.min(width, height);
  return { x: (width - side) / 2, y: (height - side) / 2, width: side, height: side };
}

function drawElevation(
  irregularity: Irregularity,
  size: Size,
  colors: IllustrationColors,
): Shape[] {
  const groundY = getPavementY(size);
  const maxHeight = getCenteredSquare(size).height * 1.18;
  return [
    ...drawBuilding(
      { floors: 3, structureType: 'RC_FRAME', irregularities: [irregularity] },
      { centerX: size.width / 2, groundY, maxHeight },
      colors,
    ),
    drawPavement(size, colors),
  ];
}

/** The ground floor is enlarged, because the strip of window is the thing to look for. */
function drawShortColumnElevation(size: Size, colors: IllustrationColors): Shape[] {
  const material = colors.materials.RC_FRAME;
  const groundY = getPavementY(size);
  const square = getCenteredSquare(size);
  const frame = { ...square, y: groundY - square.height };
  const groundFloor = getSubBox(frame, 0.1, 0.67, 0.8, 0.33);
  const upperFloors = getSubBox(frame, 0.1, 0.25, 0.8, 0.42);
  const block = { box: upperFloors, rowCount: 2, bayCount: 3, hasEntrance: false };
  const lowerWall = getSubBox(groundFloor, 0, 0.6, 1, 0.4);
  return [
    ...drawBlock(block, 'RC_FRAME', colors),
    ...getRoofStyle('RC_FRAME', 3).draw(getSubBox(frame, 0.1, 0.17, 0.8, 0.08), material),
    ...drawShortColumns(groundFloor, 3, material, colors),
    fillPaths(material.frame, traceColumns(lowerWall, 3, (lowerWall.width / 3) * 0.28)),
    drawPavement(size, colors),
  ];
}

function drawColumnGrid(box: Box, rowCount: number, columnCount: number, color: string): Shape {
  return fillPaths(
    color,
    splitIntoCells(box, rowCount, columnCount).map((cell) =>
      traceBox(getSubBox(cell, 0.37, 0.37, 0.26, 0.26)),
    ),
  );
}

/** An L-shaped floor plan with its inner corner marked. */
function drawIrregularPlan(size: Size, colors: IllustrationColors): Shape[] {
  const { wall, frame, roof } = colors.materials.RC_FRAME;
  const plan = getSubBox(getCenteredSquare(size), 0.1, 0.14, 0.8, 0.8);
  const innerCorner = getPoint(plan, 0.4, 0.6);
  const outline = tracePolygon(
    getPoint(plan, 0, 0),
    getPoint(plan, 0.4, 0),
    innerCorner,
    getPoint(plan, 1, 0.6),
    getPoint(plan, 1, 1),
    getPoint(plan, 0, 1),
  );
  return [
    fillPaths(colors.highlightTint, [traceEllipse(...innerCorner, plan.width * 0.3)]),
    fillPaths(wall, [outline]),
    drawColumnGrid(getSubBox(plan, 0, 0, 0.4, 0.6), 3, 2, frame),
    drawColumnGrid(getSubBox(plan, 0, 0.6, 1, 0.4), 2, 5, frame),
    strokePaths(roof, plan.width * 0.035, [outline]),
    strokePaths(colors.highlight, plan.width * 0.07, [
      traceLine(getPoint(plan, 0.4, 0.32), innerCorner, getPoint(plan, 0.68, 0.6)),
    ]),
  ];
}

/** A floor plan with solid walls on two sides only, which twists about that corner. */
function drawTorsionPlan(size: Size, colors: IllustrationColors): Shape[] {
  const { wall, frame, roof } = colors.materials.RC_FRAME;
  const square = getCenteredSquare(size);
  const plan = getSubBox(square, 0.14, 0.3, 0.6, 0.6);
  const ring = getSubBox(square, -0.02, 0.13, 0.94, 0.94);
  return [
    fillPaths(wall, [traceBox(plan)]),
    drawColumnGrid(plan, 3, 3, frame),
    strokePaths(roof, plan.width * 0.025, [traceBox(plan)]),
    fillPaths(colors.highlight, [
      traceBox(getSubBox(plan, -0.04, -0.02, 0.17, 1.06)),
      traceBox(getSubBox(plan, -0.04, 0.87, 1.06, 0.17)),
    ]),
    ...drawRotationArrow(ring, [-100, 0], square.width * 0.04, colors),
  ];
}

/** Shows one irregularity: from the street, or from above where only the plan reveals it. */
export function createIrregularityDrawing(
  irregularity: Irregularity,
  size: Size,
  colors: IllustrationColors,
): Drawing {
  switch (irregularity) {
    case 'SOFT_STOREY':
    case 'HEAVY_OVERHANGS':
      return createDrawing(size, drawElevation(irregularity, size, colors));
    case 'SHORT_COLUMNS':
      return createDrawing(size, drawShortColumnElevation(size, colors));
    case 'PLAN_IRREGULARITY':
      return createDrawing(size, drawIrregularPlan(size, colors));
    case 'TORSION':
      return createDrawing(size, drawTorsionPlan(size, colors));
  }
}
