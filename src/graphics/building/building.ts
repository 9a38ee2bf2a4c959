import type { BuildingInput } from '../../risk/building';
import type { IllustrationColors } from '../../theme/illustrationColors';
import { type Box, fillPaths, getSubBox, type Shape, traceBox } from '../shapes';
import { drawBlock, drawFacade } from './facades';
import {
  drawOverhangs,
  drawRotationArrow,
  drawShortColumns,
  drawSoftStorey,
} from './irregularityMarks';
import { getRoofStyle } from './roofs';

export type BuildingAppearance = Pick<BuildingInput, 'floors' | 'structureType' | 'irregularities'>;

/** The space for a building. It takes at most `maxHeight` in height, and about as much in width. */
export interface BuildingPlot {
  centerX: number;
  groundY: number;
  maxHeight: number;
}

interface BuildingLayout {
  roof: Box;
  upperFloors: Box;
  groundFloor: Box;
  /** A half-basement; its height is 0 without short columns. */
  plinth: Box;
  /** A second wing, set back; its width is 0 without a plan irregularity. */
  wing: Box;
  upperRowCount: number;
  bayCount: number;
}

/** Thinner rows blur together, so a tower shows fewer floors than it has and is more slender. */
const MIN_ROW_HEIGHT = 3.2;
const MAX_ROW_COUNT = 40;

function getBayCount(floors: number): number {
  if (floors <= 3) {
    return 3;
  }
  return floors <= 15 ? 4 : 5;
}

function layOutBuilding(building: BuildingAppearance, plot: BuildingPlot): BuildingLayout {
  const { floors, structureType, irregularities } = building;
  const { centerX, groundY, maxHeight } = plot;
  const hasWing = irregularities.includes('PLAN_IRREGULARITY');
  const roofHeight = maxHeight * getRoofStyle(structureType, floors).heightRatio;
  const plinthHeight = irregularities.includes('SHORT_COLUMNS') ? maxHeight * 0.1 : 0;
  // Both curves flatten out, so that every floor count from 1 to 100 fits and still differs.
  const wallHeight = Math.min(
    (maxHeight * 1.13 * floors) / (floors + 2.4),
    maxHeight - roofHeight - plinthHeight,
  );
  const width = maxHeight * (0.22 + 6.2 / (floors + 10)) * (hasWing ? 0.86 : 1);
  const wingWidth = hasWing ? width * 0.36 : 0;
  const groundShare = irregularities.includes('SOFT_STOREY') ? 1.45 : 1.1;
  const groundHeight = Math.max(
    (wallHeight * groundShare) / (floors - 1 + groundShare),
    maxHeight * 0.07 * groundShare,
  );
  const upperHeight = wallHeight - groundHeight;
  const inset = irregularities.includes('HEAVY_OVERHANGS') ? width * 0.13 : 0;
  const x = centerX - (width - wingWidth) / 2;
  const topY = groundY - plinthHeight - wallHeight;
  const base = { x: x + inset, width: width - 2 * inset };
  const wingHeight = (groundY - topY) * 0.86;
  return {
    roof: { x, y: topY - roofHeight, width, height: roofHeight },
    upperFloors: { x, y: topY, width, height: upperHeight },
    groundFloor: { ...base, y: topY + upperHeight, height: groundHeight },
    plinth: { ...base, y: groundY - plinthHeight, height: plinthHeight },
    wing: {
      x: x - wingWidth,
      y: groundY - wingHeight,
      width: hasWing ? wingWidth + inset : 0,
      height: wingHeight,
    },
    upperRowCount: Math.min(floors - 1, Math.floor(upperHeight / MIN_ROW_HEIGHT), MAX_ROW_COUNT),
    bayCount: getBayCount(floors),
  };
}

function drawWing(
  { wing, upperFloors, upperRowCount }: BuildingLayout,
  { structureType }: BuildingAppearance,
  colors: IllustrationColors,
): Shape[] {
  const edgeWidth = upperFloors.width * 0.045;
  const block = { box: wing, rowCount: upperRowCount + 1, bayCount: 2, hasEntrance: false };
  return [
    ...drawFacade(block, structureType, colors),
    fillPaths(colors.highlight, [traceBox(wing)], 0.25),
    fillPaths(colors.highlight, [
      traceBox({ ...wing, y: wing.y - edgeWidth, height: edgeWidth }),
      traceBox({ ...wing, x: upperFloors.x - edgeWidth, width: edgeWidth }),
    ]),
  ];
}

export function drawBuilding(
  building: BuildingAppearance,
  plot: BuildingPlot,
  colors: IllustrationColors,
): Shape[] {
  const { floors, structureType, irregularities } = building;
  const layout = layOutBuilding(building, plot);
  const { roof, upperFloors, groundFloor, plinth, upperRowCount, bayCount } = layout;
  const material = colors.materials[structureType];
  const shapes: Shape[] = [];

  if (irregularities.includes('PLAN_IRREGULARITY')) {
    shapes.push(...drawWing(layout, building, colors));
  }
  if (irregularities.includes('SHORT_COLUMNS')) {
    shapes.push(...drawShortColumns(plinth, bayCount, material, colors));
  }
  if (irregularities.includes('SOFT_STOREY')) {
    shapes.push(...drawSoftStorey(groundFloor, bayCount, colors));
  } else {
    const block = { box: groundFloor, rowCount: 1, bayCount, hasEntrance: true };
    shapes.push(...drawBlock(block, structureType, colors));
  }
  if (upperRowCount > 0) {
    const block = { box: upperFloors, rowCount: upperRowCount, bayCount, hasEntrance: false };
    shapes.push(...drawBlock(block, structureType, colors));
  }
  if (irregularities.includes('HEAVY_OVERHANGS')) {
    shapes.push(...drawOverhangs(upperFloors, groundFloor, colors));
  }
  shapes.push(...getRoofStyle(structureType, floors).draw(roof, material));
  if (irregularities.includes('TORSION')) {
    const ring = { ...getSubBox(upperFloors, -0.14, 0.12, 1.28, 0), height: roof.width * 0.24 };
    const lineWidth = Math.max(1.2, plot.maxHeight * 0.022);
    shapes.push(...drawRotationArrow(ring, [-32, 105], lineWidth, colors));
  }
  return shapes;
}
