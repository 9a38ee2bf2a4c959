import type { IllustrationColors } from '../theme/illustrationColors';
import {
  type Box,
  fillPaths,
  formatPath,
  getNoise,
  getSubBox,
  type Point,
  type Shape,
  type Size,
  splitIntoCells,
  strokePaths,
  traceBox,
  traceEllipse,
  traceLine,
} from './shapes';

export function drawTree([x, groundY]: Point, height: number, colors: IllustrationColors): Shape[] {
  const radiusX = height * 0.3;
  const radiusY = height * 0.37;
  const crownY = groundY - height + radiusY;
  return [
    fillPaths(colors.foliage, [traceEllipse(x, crownY, radiusX, radiusY)]),
    fillPaths(colors.foliageShade, [
      formatPath`M${x} ${crownY - radiusY}a${radiusX} ${radiusY} 0 0 1 0 ${2 * radiusY}Z`,
    ]),
    strokePaths(colors.trunk, height * 0.06, [
      traceLine([x, groundY], [x, crownY + radiusY * 0.1]),
      traceLine([x, crownY + radiusY * 0.6], [x - radiusX * 0.4, crownY + radiusY * 0.2]),
    ]),
  ];
}

export function drawCloud([x, y]: Point, width: number, colors: IllustrationColors): Shape {
  const height = width * 0.24;
  return fillPaths(colors.cloud, [
    traceBox({ x: x - width / 2, y, width, height }, height),
    traceEllipse(x - width * 0.12, y + height * 0.05, width * 0.2),
    traceEllipse(x + width * 0.16, y + height * 0.2, width * 0.15),
  ]);
}

/** Pale silhouettes that stand on the bottom edge of `box`. */
export function drawDistantBuildings(box: Box, count: number, colors: IllustrationColors): Shape {
  const silhouettes = splitIntoCells(box, 1, count).map((cell) => {
    const heightRatio = 0.35 + 0.65 * getNoise(cell, 3);
    return traceBox(getSubBox(cell, 0.05, 1 - heightRatio, 0.9, heightRatio + 0.04), 2);
  });
  return fillPaths(colors.distantBuilding, silhouettes);
}

export function getPavementY({ height }: Size): number {
  return height * 0.96;
}

/** The short strip of ground under a form option. */
export function drawPavement(size: Size, colors: IllustrationColors): Shape {
  const groundY = getPavementY(size);
  const width = Math.min(size.width, size.height * 1.25);
  const box = { x: (size.width - width) / 2, y: groundY, width, height: size.height - groundY };
  return fillPaths(colors.pavement, [traceBox(box, box.height)]);
}
