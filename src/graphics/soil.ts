import type { SoilClass } from '../risk/building';
import type { IllustrationColors } from '../theme/illustrationColors';
import {
  type Box,
  type Cell,
  createDrawing,
  createRange,
  type Drawing,
  fillPaths,
  formatPath,
  getNoise,
  getPoint,
  getSubBox,
  type Point,
  type Shape,
  type Size,
  splitIntoCells,
  strokePaths,
  traceBox,
  traceEllipse,
  traceLine,
  tracePolygon,
} from './shapes';

const MAX_TEXTURE_ROWS = 4;
const MAX_TEXTURE_COLUMNS = 48;
const TEXTURE_ROW_HEIGHT = 9;

function splitIntoTextureCells(box: Box, aspectRatio: number): Cell[] {
  const rowCount = Math.min(MAX_TEXTURE_ROWS, Math.ceil(box.height / TEXTURE_ROW_HEIGHT));
  const columnCount = Math.ceil(box.width / ((box.height / rowCount) * aspectRatio));
  return splitIntoCells(box, rowCount, Math.min(MAX_TEXTURE_COLUMNS, columnCount));
}

function getScatteredPoint(cell: Cell, seed: number): Point {
  return getPoint(cell, 0.25 + getNoise(cell, seed) * 0.5, 0.3 + getNoise(cell, seed + 1) * 0.4);
}

/** Solid rock: large blocks with few joints. */
function drawRockJoints(box: Box, color: string): Shape {
  const columnCount = Math.min(MAX_TEXTURE_COLUMNS, Math.ceil(box.width / (box.height * 0.9)));
  const joints = splitIntoCells(box, 1, columnCount).map((cell) => {
    const node = getPoint(cell, 0.3 + getNoise(cell) * 0.3, 0.35 + getNoise(cell, 1) * 0.3);
    return (
      traceLine(getPoint(cell, 0.6, 0.03), node, getPoint(cell, 0.55, 1)) +
      traceLine(getPoint(cell, 0, 0.55), node, getPoint(cell, 1, 0.55))
    );
  });
  return strokePaths(color, 1, joints, 0.7);
}

/** Weathered rock: angular fragments. */
function drawRockFragments(box: Box, color: string): Shape {
  const fragments = splitIntoTextureCells(box, 2).map((cell) => {
    const part = getSubBox(cell, getNoise(cell) * 0.35, 0.16, 0.62, 0.68);
    return tracePolygon(
      getPoint(part, 0, 0.3 + getNoise(cell, 1) * 0.6),
      getPoint(part, 0.15 + getNoise(cell, 2) * 0.4, 0),
      getPoint(part, 1, getNoise(cell, 3) * 0.6),
      getPoint(part, 0.5 + getNoise(cell, 4) * 0.4, 1),
    );
  });
  return fillPaths(color, fragments, 0.5);
}

function drawGravel(box: Box, color: string): Shape {
  const pebbles = splitIntoTextureCells(box, 1.1).map((cell) => {
    const radius = cell.height * (0.17 + getNoise(cell, 5) * 0.13);
    return traceEllipse(...getScatteredPoint(cell, 0), radius * 1.3, radius);
  });
  return fillPaths(color, pebbles, 0.55);
}

function drawSand(box: Box, color: string): Shape {
  const grains = splitIntoTextureCells(box, 0.9).map((cell) =>
    traceEllipse(...getScatteredPoint(cell, 0), 0.6 + getNoise(cell, 5) * 0.4),
  );
  return fillPaths(color, grains, 0.75);
}

/** Soft ground: ripples of groundwater. */
function drawRipples(box: Box, color: string): Shape {
  const ripples = splitIntoTextureCells(box, 2.8).map((cell) => {
    const [x, y] = getPoint(cell, cell.row % 2 === 0 ? 0.06 : 0.38, 0.5);
    const step = cell.width * 0.19;
    return formatPath`M${x} ${y}q${step / 2} ${-cell.height * 0.3} ${step} 0t${step} 0t${step} 0`;
  });
  return strokePaths(color, 1, ripples, 0.85);
}

const TEXTURE_PAINTERS: Record<SoilClass, (box: Box, color: string) => Shape> = {
  ZA: drawRockJoints,
  ZB: drawRockFragments,
  ZC: drawGravel,
  ZD: drawSand,
  ZE: drawRipples,
};

function traceLayer(box: Box, depthRatio: number, phase: number): string {
  const segmentCount = 24;
  const waveCount = Math.max(1, box.width / 170);
  const surface = createRange(segmentCount + 1).map((index) => {
    const ratio = index / segmentCount;
    const wave = Math.sin(ratio * waveCount * 2 * Math.PI + phase);
    return getPoint(box, ratio, depthRatio + 0.07 * wave);
  });
  return tracePolygon(...surface, getPoint(box, 1, 1), getPoint(box, 0, 1));
}

/** A section through the ground that fills `box`, with grass on top. */
export function drawSoil(box: Box, soilClass: SoilClass, colors: IllustrationColors): Shape[] {
  const { layers, texture } = colors.soils[soilClass];
  const grassHeight = Math.min(3.5, box.height * 0.18);
  const earth = { ...box, y: box.y + grassHeight, height: box.height - grassHeight };
  return [
    fillPaths(layers[0], [traceBox(box)]),
    fillPaths(layers[1], [traceLayer(earth, 0.34, 0.6)]),
    fillPaths(layers[2], [traceLayer(earth, 0.68, 2.4)]),
    TEXTURE_PAINTERS[soilClass](earth, texture),
    fillPaths(colors.grass, [traceBox({ ...box, height: grassHeight })]),
  ];
}

export function createSoilDrawing(
  soilClass: SoilClass,
  size: Size,
  colors: IllustrationColors,
): Drawing {
  return createDrawing(size, drawSoil({ x: 0, y: 0, ...size }, soilClass, colors));
}
