import type { StructureType } from '../../risk/building';
import type { IllustrationColors, MaterialColors } from '../../theme/illustrationColors';
import {
  type Box,
  type Cell,
  fillPaths,
  getPoint,
  getSubBox,
  type Shape,
  splitIntoCells,
  strokePaths,
  traceBox,
  traceEllipse,
  traceLine,
} from '../shapes';
import { traceArch, traceBeams, traceBrickJoints, traceColumns } from './members';

/** A stack of identical floors. */
export interface Block {
  box: Box;
  rowCount: number;
  bayCount: number;
  hasEntrance: boolean;
}

interface Facade extends Block {
  cells: Cell[];
  /** The shorter side of a cell, from which member thicknesses derive. */
  unit: number;
  material: MaterialColors;
  litWindowColor: string;
}

type WindowFractions = [x: number, y: number, width: number, height: number];

const FRONT_WIDTH_RATIO = 0.8;
/** Below this cell size, mullions and sills blur into the window. */
const MIN_DETAILED_UNIT = 13;
const MIN_COURSE_HEIGHT = 2.8;

function getFrontBox(box: Box): Box {
  return getSubBox(box, 0, 0, FRONT_WIDTH_RATIO, 1);
}

function getSideBox(box: Box): Box {
  return getSubBox(box, FRONT_WIDTH_RATIO, 0, 1 - FRONT_WIDTH_RATIO, 1);
}

function drawOpenings(
  facade: Facade,
  fractions: WindowFractions,
  traceOpening: (box: Box) => string = (box) => traceBox(box, facade.unit * 0.06),
): Shape[] {
  const { cells, unit, material, hasEntrance, bayCount } = facade;
  const isDoor = (cell: Cell): boolean => hasEntrance && cell.column === Math.floor(bayCount / 2);
  const windowCells = cells.filter((cell) => !isDoor(cell));
  const litCells = windowCells.filter((cell) => (cell.row * 3 + cell.column * 5) % 7 === 3);
  const getWindow = (cell: Cell): Box => getSubBox(cell, ...fractions);
  const detailedWindows = unit < MIN_DETAILED_UNIT ? [] : windowCells.map(getWindow);
  const doors = cells.filter(isDoor).map((cell) => getSubBox(cell, 0.25, 0.3, 0.5, 0.7));
  return [
    fillPaths(material.window, windowCells.map(getWindow).map(traceOpening)),
    fillPaths(facade.litWindowColor, litCells.map(getWindow).map(traceOpening)),
    strokePaths(
      material.shade,
      unit * 0.045,
      detailedWindows.flatMap((box) => [
        traceLine(getPoint(box, 0.5, 0.04), getPoint(box, 0.5, 1)),
        traceLine(getPoint(box, -0.08, 1), getPoint(box, 1.08, 1)),
      ]),
    ),
    fillPaths(material.roof, doors.map(traceOpening)),
  ];
}

function drawFrame({ box, rowCount, material, unit }: Facade, bays: number, ratio: number): Shape {
  return fillPaths(material.frame, [
    ...traceColumns(box, bays, unit * ratio),
    ...traceBeams(box, rowCount, unit * ratio),
  ]);
}

function drawBrickwork({ box, unit }: Facade, color: string, coursesPerUnit: number): Shape {
  const courseHeight = Math.max(MIN_COURSE_HEIGHT, unit / coursesPerUnit);
  return strokePaths(color, courseHeight * 0.14, traceBrickJoints(box, courseHeight), 0.7);
}

function drawConcreteFrame(facade: Facade): Shape[] {
  return [
    drawFrame(facade, facade.bayCount, 0.15),
    ...drawOpenings(facade, [0.26, 0.34, 0.48, 0.42]),
  ];
}

function drawShearWalls(facade: Facade): Shape[] {
  const { box, cells, bayCount, rowCount, material, unit } = facade;
  const isWall = (cell: Cell): boolean => cell.column === 0 || cell.column === bayCount - 1;
  const tieHoles = cells
    .filter((cell) => isWall(cell) && unit >= MIN_DETAILED_UNIT / 2)
    .flatMap((cell) => splitIntoCells(cell, 2, 2))
    .map((quarter) => traceEllipse(...getPoint(quarter, 0.5, 0.5), unit * 0.035));
  return [
    fillPaths(material.shade, traceBeams(box, rowCount, unit * 0.1)),
    fillPaths(material.frame, [
      traceBox(getSubBox(box, 0, 0, 1 / bayCount, 1)),
      traceBox(getSubBox(box, 1 - 1 / bayCount, 0, 1 / bayCount, 1)),
    ]),
    fillPaths(material.wall, tieHoles, 0.6),
    ...drawOpenings(
      { ...facade, cells: cells.filter((cell) => !isWall(cell)) },
      [0.15, 0.3, 0.7, 0.48],
    ),
  ];
}

function drawSteelFrame(facade: Facade): Shape[] {
  const { box, bayCount, rowCount, material, unit } = facade;
  // Braces span several floors on a tower, as they would be too flat to read on each one.
  const tierCount = Math.min(rowCount, Math.max(1, Math.round((box.height / box.width) * 3)));
  const tiers = splitIntoCells(box, rowCount > 7 ? tierCount : rowCount, bayCount);
  const braces = tiers
    .filter((cell) => cell.column === 0 || cell.column === bayCount - 1)
    .flatMap((cell) => [
      traceLine(getPoint(cell, 0.05, 0.04), getPoint(cell, 0.95, 0.97)),
      traceLine(getPoint(cell, 0.95, 0.04), getPoint(cell, 0.05, 0.97)),
    ]);
  return [
    ...drawOpenings({ ...facade, unit: 0 }, [0, 0, 1, 0.62]),
    drawFrame(facade, bayCount, 0.1),
    strokePaths(material.frame, Math.max(0.6, unit * 0.07), braces),
  ];
}

function drawUnreinforcedMasonry(facade: Facade): Shape[] {
  return [
    drawBrickwork(facade, facade.material.frame, 5),
    ...drawOpenings(facade, [0.3, 0.22, 0.4, 0.54], traceArch),
  ];
}

function drawReinforcedMasonry(facade: Facade): Shape[] {
  return [
    drawBrickwork(facade, facade.material.shade, 4),
    drawFrame(facade, 1, 0.14),
    ...drawOpenings(facade, [0.29, 0.34, 0.42, 0.42]),
  ];
}

function drawTimberFrame(facade: Facade): Shape[] {
  const { box, cells, bayCount, material, unit } = facade;
  const boardCount = Math.round(box.height / Math.max(MIN_COURSE_HEIGHT, unit / 5));
  const kneeBraces = cells.flatMap((cell) => [
    traceLine(getPoint(cell, 0.04, 0.3), getPoint(cell, 0.26, 0.05)),
    traceLine(getPoint(cell, 0.96, 0.3), getPoint(cell, 0.74, 0.05)),
  ]);
  return [
    fillPaths(material.shade, traceBeams(box, boardCount, Math.max(0.4, unit * 0.03))),
    drawFrame(facade, bayCount, 0.1),
    strokePaths(material.frame, unit * 0.06, kneeBraces),
    ...drawOpenings(facade, [0.29, 0.34, 0.42, 0.42]),
  ];
}

function drawPrecastPanels(facade: Facade): Shape[] {
  const { box, cells, material, unit } = facade;
  const joint = unit * 0.04;
  const tracePanel = ({ x, y, width, height }: Cell): string =>
    traceBox(
      { x: x + joint, y: y + joint, width: width - 2 * joint, height: height - 2 * joint },
      joint * 2,
    );
  const alternateCells = cells.filter((cell) => (cell.row + cell.column) % 2 === 1);
  return [
    fillPaths(material.frame, [traceBox(box)]),
    fillPaths(material.wall, cells.map(tracePanel)),
    fillPaths(material.shade, alternateCells.map(tracePanel), 0.5),
    ...drawOpenings(facade, [0.28, 0.28, 0.44, 0.42]),
  ];
}

const FACADE_PAINTERS: Record<StructureType, (facade: Facade) => Shape[]> = {
  RC_FRAME: drawConcreteFrame,
  RC_SHEAR_WALL: drawShearWalls,
  STEEL: drawSteelFrame,
  MASONRY_UNREINFORCED: drawUnreinforcedMasonry,
  MASONRY_REINFORCED: drawReinforcedMasonry,
  TIMBER: drawTimberFrame,
  PREFAB: drawPrecastPanels,
};

/** Draws a front wall that fills `block.box`. */
export function drawFacade(
  block: Block,
  structureType: StructureType,
  colors: IllustrationColors,
): Shape[] {
  const { box, rowCount, bayCount } = block;
  const material = colors.materials[structureType];
  return [
    fillPaths(material.wall, [traceBox(box)]),
    ...FACADE_PAINTERS[structureType]({
      ...block,
      cells: splitIntoCells(box, rowCount, bayCount),
      unit: Math.min(box.width / bayCount, box.height / rowCount),
      material,
      litWindowColor: colors.litWindow,
    }),
  ];
}

/** Draws a front wall and, beside it, the shaded side wall. */
export function drawBlock(
  block: Block,
  structureType: StructureType,
  colors: IllustrationColors,
): Shape[] {
  const material = colors.materials[structureType];
  const side = getSideBox(block.box);
  const sideWindows = splitIntoCells(getSubBox(side, 0.1, 0, 0.8, 1), block.rowCount, 2).map(
    (cell) => traceBox(getSubBox(cell, 0.27, 0.34, 0.46, 0.42)),
  );
  return [
    fillPaths(material.shade, [traceBox(block.box)]),
    fillPaths(material.window, sideWindows, 0.55),
    ...drawFacade({ ...block, box: getFrontBox(block.box) }, structureType, colors),
  ];
}
