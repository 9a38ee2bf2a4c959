import { unwrapLongitude } from './mercator';
import type { Position } from './types';
import { RADIANS_PER_DEGREE } from './wgs84';

/** Up to this span, a straight projected segment stays within about 10 m of its great circle. */
const MAX_SEGMENT_DEGREES = 0.2;

/** Returns the point halfway along the great circle, with its longitude near that of `start`. */
export function getMidpoint([startLon, startLat]: Position, [endLon, endLat]: Position): Position {
  const lonDelta = (endLon - startLon) * RADIANS_PER_DEGREE;
  const endCosine = Math.cos(endLat * RADIANS_PER_DEGREE);
  const x = Math.cos(startLat * RADIANS_PER_DEGREE) + endCosine * Math.cos(lonDelta);
  const y = endCosine * Math.sin(lonDelta);
  const z = Math.sin(startLat * RADIANS_PER_DEGREE) + Math.sin(endLat * RADIANS_PER_DEGREE);
  return [
    startLon + Math.atan2(y, x) / RADIANS_PER_DEGREE,
    Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
  ];
}

function appendArc(line: Position[], start: Position, end: Position): void {
  const lonSpan = Math.abs(end[0] - start[0]);
  const latSpan = Math.abs(end[1] - start[1]);
  // The latitude bound ends the recursion over a pole, where the longitude span never shrinks.
  if (Math.max(lonSpan, latSpan) <= MAX_SEGMENT_DEGREES || Math.abs(start[1]) > 89) {
    line.push(end);
    return;
  }
  const midpoint = getMidpoint(start, end);
  appendArc(line, start, midpoint);
  appendArc(line, midpoint, end);
}

/**
 * Subdivides long segments along their great circles, on which fault distances are measured.
 * The result starts within 180° of `referenceLon` and runs past ±180° without a jump.
 */
export function densifyLine(positions: Position[], referenceLon: number): Position[] {
  const line: Position[] = [];
  for (const [lon, lat] of positions) {
    const previous = line[line.length - 1];
    const vertex: Position = [unwrapLongitude(lon, previous?.[0] ?? referenceLon), lat];
    if (previous) appendArc(line, previous, vertex);
    else line.push(vertex);
  }
  return line;
}
