import type { StructureType } from '../../risk/building';
import type { MaterialColors } from '../../theme/illustrationColors';
import {
  type Box,
  fillPaths,
  getPoint,
  getSubBox,
  type Shape,
  strokePaths,
  traceBox,
  traceEllipse,
  traceLine,
  tracePolygon,
} from '../shapes';

const MAX_PITCHED_ROOF_FLOORS = 4;
const MIN_TOWER_FLOORS = 16;

function drawGableRoof(box: Box, material: MaterialColors): Shape[] {
  const eave = getPoint(box, 0, 1);
  const apex = getPoint(box, 0.4, 0.06);
  const corner = getPoint(box, 0.8, 1);
  return [
    fillPaths(material.roof, [
      tracePolygon(apex, getPoint(box, 0.66, 0.06), getPoint(box, 1.05, 1), corner),
    ]),
    fillPaths(material.wall, [tracePolygon(eave, apex, corner)]),
    fillPaths(material.frame, [traceEllipse(...getPoint(box, 0.4, 0.62), box.height * 0.15)]),
    strokePaths(material.frame, box.height * 0.13, [
      traceLine(getPoint(box, -0.03, 1.05), apex, getPoint(box, 0.81, 1.02)),
    ]),
  ];
}

function drawHippedRoof(box: Box, material: MaterialColors): Shape[] {
  const ridgeEnd = getPoint(box, 0.72, 0.25);
  const eaveEnd = getPoint(box, 1.05, 1.02);
  return [
    fillPaths(material.shade, [traceBox(getSubBox(box, 0.26, 0, 0.08, 0.5))]),
    fillPaths(material.roof, [
      tracePolygon(getPoint(box, -0.05, 1.02), getPoint(box, 0.2, 0.25), ridgeEnd, eaveEnd),
      traceBox(getSubBox(box, 0.245, 0, 0.11, 0.09)),
    ]),
    fillPaths(material.shade, [tracePolygon(ridgeEnd, eaveEnd, getPoint(box, 0.82, 1.02))], 0.4),
  ];
}

function drawFlatRoof(box: Box, material: MaterialColors): Shape[] {
  return [
    fillPaths(material.shade, [traceBox(getSubBox(box, 0.14, 0.2, 0.26, 0.8), box.height * 0.1)]),
    fillPaths(material.roof, [
      traceBox(getSubBox(box, -0.025, 0.7, 1.05, 0.36), box.height * 0.1),
      traceBox(getSubBox(box, 0.12, 0.12, 0.3, 0.15), box.height * 0.1),
    ]),
  ];
}

function drawTowerCrown(box: Box, material: MaterialColors): Shape[] {
  return [
    strokePaths(material.roof, box.height * 0.07, [
      traceLine(getPoint(box, 0.5, 0), getPoint(box, 0.5, 1)),
    ]),
    fillPaths(material.shade, [traceBox(getSubBox(box, 0.2, 0.58, 0.6, 0.42))]),
    fillPaths(material.roof, [
      traceBox(getSubBox(box, 0.17, 0.52, 0.66, 0.1)),
      traceBox(getSubBox(box, -0.025, 0.87, 1.05, 0.16)),
    ]),
  ];
}

interface RoofStyle {
  /** Height as a share of the largest height that the building may take. */
  heightRatio: number;
  draw: (box: Box, material: MaterialColors) => Shape[];
}

export function getRoofStyle(structureType: StructureType, floors: number): RoofStyle {
  if (floors >= MIN_TOWER_FLOORS) {
    return { heightRatio: 0.11, draw: drawTowerCrown };
  }
  if (floors <= MAX_PITCHED_ROOF_FLOORS && structureType === 'TIMBER') {
    return { heightRatio: 0.22, draw: drawGableRoof };
  }
  if (floors <= MAX_PITCHED_ROOF_FLOORS && structureType === 'MASONRY_UNREINFORCED') {
    return { heightRatio: 0.2, draw: drawHippedRoof };
  }
  return { heightRatio: 0.08, draw: drawFlatRoof };
}
