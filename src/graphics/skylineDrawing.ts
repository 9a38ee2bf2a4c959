import type { IllustrationColors } from '../theme/illustrationColors';
import { type BuildingAppearance, drawBuilding } from './building/building';
import { drawCloud, drawDistantBuildings, drawTree } from './scenery';
import {
  createDrawing,
  type Drawing,
  fillPaths,
  getPoint,
  getSubBox,
  type Size,
  strokePaths,
  traceBox,
  traceEllipse,
  traceLine,
} from './shapes';
import { drawSoil } from './soil';

/** `offset` from the centre and `height` are in units of the street's scale. */
const STREET: (BuildingAppearance & { offset: number; height: number })[] = [
  {
    floors: 3,
    structureType: 'MASONRY_UNREINFORCED',
    irregularities: [],
    offset: -0.57,
    height: 0.6,
  },
  { floors: 10, structureType: 'RC_FRAME', irregularities: [], offset: -0.03, height: 1 },
  {
    floors: 5,
    structureType: 'MASONRY_REINFORCED',
    irregularities: ['SOFT_STOREY'],
    offset: 0.54,
    height: 0.74,
  },
];

/** A street of three buildings over a fault. */
export function createSkylineDrawing(size: Size, colors: IllustrationColors): Drawing {
  const frame = { x: 0, y: 0, ...size };
  const ground = getSubBox(frame, 0, 0.76, 1, 0.24);
  const scale = Math.min(size.height * 0.68, size.width * 0.5);
  const getX = (offset: number): number => size.width / 2 + offset * scale;
  const fault = { ...ground, x: getX(0.16), width: scale * 0.2 };
  const faultPath = traceLine(
    getPoint(fault, 0.75, 0.04),
    getPoint(fault, 0.4, 0.32),
    getPoint(fault, 0.65, 0.52),
    getPoint(fault, 0.15, 0.78),
    getPoint(fault, 0.25, 1),
  );
  const backdrop = { ...frame, y: ground.y - scale * 0.56, height: scale * 0.56 };
  return createDrawing(size, [
    fillPaths(colors.sky, [traceBox(frame)]),
    fillPaths(colors.sun, [traceEllipse(getX(0.66), ground.y - scale * 0.88, scale * 0.11)]),
    drawCloud([getX(0.78), ground.y - scale * 0.84], scale * 0.26, colors),
    drawCloud([getX(-0.62), ground.y - scale * 0.86], scale * 0.32, colors),
    drawDistantBuildings(backdrop, 13, colors),
    ...drawTree([getX(-0.89), ground.y], scale * 0.2, colors),
    ...drawTree([getX(0.88), ground.y], scale * 0.25, colors),
    ...STREET.flatMap(({ offset, height, ...building }) =>
      drawBuilding(
        building,
        { centerX: getX(offset), groundY: ground.y, maxHeight: scale * height },
        colors,
      ),
    ),
    ...drawSoil(ground, 'ZD', colors),
    strokePaths(colors.fault, scale * 0.06, [faultPath], 0.18),
    strokePaths(colors.fault, scale * 0.018, [faultPath]),
  ]);
}
