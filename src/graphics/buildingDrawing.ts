import { ASSUMED_SOIL_CLASS, type SoilClass } from '../risk/building';
import type { IllustrationColors } from '../theme/illustrationColors';
import { type BuildingAppearance, drawBuilding } from './building/building';
import { drawCloud, drawDistantBuildings, drawTree } from './scenery';
import {
  createDrawing,
  type Drawing,
  fillPaths,
  getSubBox,
  type Shape,
  type Size,
  traceBox,
} from './shapes';
import { drawSoil } from './soil';

export type BuildingVariant = 'scene' | 'thumbnail';

export interface BuildingSubject extends BuildingAppearance {
  soilClass?: SoilClass;
}

type Painter = (building: BuildingSubject, size: Size, colors: IllustrationColors) => Shape[];

/** The ground's share of a scene's height. Text over a scene stays above it. */
export const SCENE_GROUND_RATIO = 0.17;

/** The sky is transparent, and the left half stays empty for the score. */
const drawScene: Painter = (building, size, colors) => {
  const { width, height } = size;
  const ground = getSubBox(
    { x: 0, y: 0, ...size },
    0,
    1 - SCENE_GROUND_RATIO,
    1,
    SCENE_GROUND_RATIO,
  );
  const maxHeight = Math.min(height * 0.76, width * 0.42);
  const centerX = width - maxHeight * 0.66;
  const backdrop = {
    x: centerX - maxHeight * 0.62,
    y: ground.y - maxHeight * 0.55,
    width: maxHeight * 1.28,
    height: maxHeight * 0.55,
  };
  return [
    drawCloud([centerX + maxHeight * 0.42, ground.y - maxHeight * 0.86], maxHeight * 0.28, colors),
    drawDistantBuildings(backdrop, 7, colors),
    ...drawTree([centerX + maxHeight * 0.52, ground.y], maxHeight * 0.26, colors),
    ...drawBuilding(building, { centerX, groundY: ground.y, maxHeight }, colors),
    ...drawSoil(ground, building.soilClass ?? ASSUMED_SOIL_CLASS, colors),
  ];
};

const drawThumbnail: Painter = (building, size, colors) => {
  const frame = { x: 0, y: 0, ...size };
  const ground = getSubBox(frame, 0, 0.83, 1, 0.17);
  const maxHeight = Math.min(size.height * 0.77, size.width * 0.85);
  return [
    fillPaths(colors.sky, [traceBox(frame)]),
    ...drawBuilding(building, { centerX: size.width / 2, groundY: ground.y, maxHeight }, colors),
    ...drawSoil(ground, building.soilClass ?? ASSUMED_SOIL_CLASS, colors),
  ];
};

const PAINTERS: Record<BuildingVariant, Painter> = {
  scene: drawScene,
  thumbnail: drawThumbnail,
};

export function createBuildingDrawing(
  building: BuildingSubject,
  variant: BuildingVariant,
  size: Size,
  colors: IllustrationColors,
): Drawing {
  return createDrawing(size, PAINTERS[variant](building, size, colors));
}
