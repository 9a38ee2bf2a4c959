import type { StructureType } from '../risk/building';
import type { IllustrationColors } from '../theme/illustrationColors';
import { drawBuilding } from './building/building';
import { traceBeams, traceBrickJoints, traceColumns } from './building/members';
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
} from './shapes';

type CloseUpPainter = (box: Box, colors: IllustrationColors) => Shape[];

const TYPICAL_FLOORS: Record<StructureType, number> = {
  RC_FRAME: 5,
  RC_SHEAR_WALL: 6,
  STEEL: 5,
  MASONRY_UNREINFORCED: 3,
  MASONRY_REINFORCED: 3,
  TIMBER: 2,
  PREFAB: 4,
};

const drawBricks: CloseUpPainter = (box, { materials }) => [
  fillPaths(materials.MASONRY_UNREINFORCED.shade, [traceBox(box)]),
  strokePaths(
    materials.MASONRY_UNREINFORCED.window,
    box.height * 0.03,
    traceBrickJoints(box, box.height / 5),
    0.8,
  ),
];

const drawInfilledFrame: CloseUpPainter = (box, colors) => [
  ...drawBricks(box, colors),
  fillPaths(colors.materials.RC_FRAME.frame, [
    traceBox(getSubBox(box, 0.36, 0, 0.28, 1)),
    traceBox(getSubBox(box, 0, 0.2, 1, 0.2)),
  ]),
];

const drawSolidConcrete: CloseUpPainter = (box, { materials }) => [
  fillPaths(materials.RC_SHEAR_WALL.frame, [traceBox(box)]),
  strokePaths(materials.RC_SHEAR_WALL.roof, box.width * 0.025, [
    traceLine(getPoint(box, 0.5, 0), getPoint(box, 0.5, 1)),
    traceLine(getPoint(box, 0, 0.5), getPoint(box, 1, 0.5)),
  ]),
  fillPaths(
    materials.RC_SHEAR_WALL.wall,
    splitIntoCells(box, 4, 4).map((cell) =>
      traceEllipse(...getPoint(cell, 0.5, 0.5), box.width * 0.022),
    ),
  ),
];

const drawSteelSection: CloseUpPainter = (box, { materials }) => [
  fillPaths(materials.STEEL.wall, [traceBox(box)]),
  fillPaths(materials.STEEL.frame, [
    traceBox(getSubBox(box, 0.24, 0.2, 0.52, 0.12)),
    traceBox(getSubBox(box, 0.44, 0.2, 0.12, 0.6)),
    traceBox(getSubBox(box, 0.24, 0.68, 0.52, 0.12)),
  ]),
];

const drawReinforcedBlocks: CloseUpPainter = (box, { materials }) => {
  const { wall, shade, roof } = materials.MASONRY_REINFORCED;
  const bars = getSubBox(box, 0.24, 0, 0.52, 1);
  return [
    fillPaths(wall, [traceBox(box)]),
    strokePaths(shade, box.height * 0.04, traceBrickJoints(box, box.height / 4)),
    fillPaths(roof, [
      ...traceColumns(bars, 1, box.width * 0.07),
      ...traceBeams(getSubBox(box, 0, 0.22, 1, 1), 2, box.width * 0.05),
    ]),
  ];
};

const drawTimberJoint: CloseUpPainter = (box, { materials }) => [
  fillPaths(materials.TIMBER.wall, [traceBox(box)]),
  strokePaths(materials.TIMBER.frame, box.width * 0.12, [
    traceLine(getPoint(box, 0.3, 0.78), getPoint(box, 0.78, 0.3)),
  ]),
  fillPaths(materials.TIMBER.frame, [
    traceBox(getSubBox(box, 0.16, 0, 0.22, 1)),
    traceBox(getSubBox(box, 0, 0.16, 1, 0.22)),
  ]),
  strokePaths(materials.TIMBER.shade, box.width * 0.025, [
    traceLine(getPoint(box, 0.24, 0.45), getPoint(box, 0.23, 0.7), getPoint(box, 0.25, 0.95)),
    traceLine(getPoint(box, 0.31, 0.55), getPoint(box, 0.3, 0.8)),
    traceLine(getPoint(box, 0.42, 0.24), getPoint(box, 0.7, 0.23), getPoint(box, 0.95, 0.25)),
    traceLine(getPoint(box, 0.52, 0.31), getPoint(box, 0.8, 0.3)),
  ]),
];

const drawHoistedPanel: CloseUpPainter = (box, { materials, sky }) => [
  fillPaths(sky, [traceBox(box)]),
  strokePaths(materials.PREFAB.roof, box.width * 0.04, [
    traceLine(getPoint(box, 0.3, 0.44), getPoint(box, 0.5, 0.22), getPoint(box, 0.7, 0.44)),
    traceLine(getPoint(box, 0.5, 0.02), getPoint(box, 0.5, 0.22)),
  ]),
  fillPaths(materials.PREFAB.roof, [traceBox(getSubBox(box, 0.19, 0.42, 0.62, 0.42), 1)]),
  fillPaths(materials.PREFAB.window, [traceBox(getSubBox(box, 0.37, 0.52, 0.26, 0.2))]),
];

/** What the bare structure looks like from close by, as in a basement. */
const CLOSE_UP_PAINTERS: Record<StructureType, CloseUpPainter> = {
  RC_FRAME: drawInfilledFrame,
  RC_SHEAR_WALL: drawSolidConcrete,
  STEEL: drawSteelSection,
  MASONRY_UNREINFORCED: drawBricks,
  MASONRY_REINFORCED: drawReinforcedBlocks,
  TIMBER: drawTimberJoint,
  PREFAB: drawHoistedPanel,
};

/** A typical building of the type, with a close-up of its structure. */
export function createStructureDrawing(
  structureType: StructureType,
  size: Size,
  colors: IllustrationColors,
): Drawing {
  const groundY = getPavementY(size);
  const scale = Math.min(groundY, size.width * 0.86);
  const centerX = size.width / 2;
  const side = scale * 0.42;
  const closeUp = { x: centerX + scale * 0.13, y: groundY - side * 1.2, width: side, height: side };
  const building = { floors: TYPICAL_FLOORS[structureType], structureType, irregularities: [] };
  const plot = { centerX: centerX - scale * 0.17, groundY, maxHeight: scale * 1.04 };
  return createDrawing(size, [
    ...drawBuilding(building, plot, colors),
    drawPavement(size, colors),
    ...CLOSE_UP_PAINTERS[structureType](closeUp, colors),
    strokePaths(colors.outline, side * 0.11, [traceBox(closeUp, side * 0.12)]),
  ]);
}
