import {
  type Box,
  createRange,
  formatPath,
  getPoint,
  splitIntoCells,
  traceLine,
  tracePolygon,
  traceRect,
} from '../shapes';

/** Traces `bayCount + 1` evenly spaced columns; the outer two stay inside `box`. */
export function traceColumns(box: Box, bayCount: number, thickness: number): string[] {
  const spacing = (box.width - thickness) / bayCount;
  return createRange(bayCount + 1).map((index) =>
    traceRect(box.x + index * spacing, box.y, thickness, box.height),
  );
}

/** Traces a beam along the top of each row. */
export function traceBeams(box: Box, rowCount: number, thickness: number): string[] {
  return splitIntoCells(box, rowCount, 1).map((row) =>
    traceRect(row.x, row.y, row.width, thickness),
  );
}

/** Traces the mortar joints of a running bond. */
export function traceBrickJoints(box: Box, courseHeight: number): string[] {
  const courseCount = Math.max(1, Math.round(box.height / courseHeight));
  const brickCount = Math.max(1, Math.round(box.width / courseHeight / 2.2));
  return splitIntoCells(box, courseCount, brickCount).map((brick) => {
    const jointX = brick.row % 2 === 0 ? 0.25 : 0.75;
    return (
      traceLine(getPoint(brick, 0, 1), getPoint(brick, 1, 1)) +
      traceLine(getPoint(brick, jointX, 0), getPoint(brick, jointX, 1))
    );
  });
}

export function traceArch({ x, y, width, height }: Box): string {
  const rise = Math.min(width / 2, height / 2);
  return formatPath`M${x} ${y + height}V${y + rise}a${width / 2} ${rise} 0 0 1 ${width} 0V${y + height}Z`;
}

/** Traces an arrow along the ellipse in `box`, clockwise between two angles in degrees. */
export function traceRotationArrow(
  box: Box,
  [startDegrees, endDegrees]: [number, number],
  headSize: number,
): { arc: string; head: string } {
  const segmentCount = 24;
  const points = createRange(segmentCount + 1).map((index) => {
    const degrees = startDegrees + ((endDegrees - startDegrees) * index) / segmentCount;
    const angle = (degrees * Math.PI) / 180;
    return getPoint(box, (1 + Math.cos(angle)) / 2, (1 + Math.sin(angle)) / 2);
  });
  const endAngle = (endDegrees * Math.PI) / 180;
  const [x, y] = getPoint(box, (1 + Math.cos(endAngle)) / 2, (1 + Math.sin(endAngle)) / 2);
  const heading = Math.atan2(box.height * Math.cos(endAngle), -box.width * Math.sin(endAngle));
  const dx = Math.cos(heading) * headSize;
  const dy = Math.sin(heading) * headSize;
  return {
    arc: traceLine(...points),
    head: tracePolygon(
      [x + dx, y + dy],
      [x - dy * 0.6, y + dx * 0.6],
      [x + dy * 0.6, y - dx * 0.6],
    ),
  };
}
