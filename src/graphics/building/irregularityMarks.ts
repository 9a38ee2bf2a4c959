import type { IllustrationColors, MaterialColors } from '../../theme/illustrationColors';
import {
  type Box,
  fillPaths,
  getPoint,
  getSubBox,
  type Shape,
  strokePaths,
  traceBox,
  tracePolygon,
} from '../shapes';
import { traceColumns, traceRotationArrow } from './members';

/** An open floor that stands on bare columns. */
export function drawSoftStorey(box: Box, bayCount: number, colors: IllustrationColors): Shape[] {
  return [
    fillPaths(colors.highlightTint, [traceBox(box)], 0.5),
    fillPaths(colors.highlight, [
      ...traceColumns(box, bayCount, (box.width / bayCount) * 0.18),
      traceBox(getSubBox(box, 0, 0, 1, 0.08)),
    ]),
  ];
}

/** A wall that stops below a strip of window, which leaves only the top of each column free. */
export function drawShortColumns(
  box: Box,
  bayCount: number,
  material: MaterialColors,
  colors: IllustrationColors,
): Shape[] {
  const strip = getSubBox(box, 0, 0.14, 1, 0.46);
  return [
    fillPaths(material.shade, [traceBox(box)]),
    fillPaths(colors.highlightTint, [traceBox(strip)]),
    fillPaths(colors.highlight, traceColumns(strip, bayCount, (box.width / bayCount) * 0.28)),
  ];
}

/** The parts of `upperBox` that project past `groundBox`, and the brackets under them. */
export function drawOverhangs(upperBox: Box, groundBox: Box, colors: IllustrationColors): Shape[] {
  const depth = groundBox.x - upperBox.x;
  const bracketHeight = Math.min(depth * 0.8, groundBox.height * 0.5);
  const leftBox = { ...upperBox, width: depth };
  const rightBox = { ...leftBox, x: groundBox.x + groundBox.width };
  const bracketY = groundBox.y + bracketHeight;
  return [
    fillPaths(colors.highlight, [traceBox(leftBox), traceBox(rightBox)], 0.45),
    fillPaths(colors.highlight, [
      tracePolygon(getPoint(leftBox, 0, 1), getPoint(leftBox, 1, 1), [groundBox.x, bracketY]),
      tracePolygon(getPoint(rightBox, 0, 1), getPoint(rightBox, 1, 1), [rightBox.x, bracketY]),
    ]),
  ];
}

export function drawRotationArrow(
  box: Box,
  angleRangeDegrees: [number, number],
  lineWidth: number,
  colors: IllustrationColors,
): Shape[] {
  const { arc, head } = traceRotationArrow(box, angleRangeDegrees, lineWidth * 3.2);
  return [strokePaths(colors.highlight, lineWidth, [arc]), fillPaths(colors.highlight, [head])];
}
