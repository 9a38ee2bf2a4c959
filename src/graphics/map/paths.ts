import { densifyLine } from '../../geo/greatCircle';
import type { Position } from '../../geo/types';
import type { Point, Size } from './types';
import { containsPoint, projectPosition, type Viewport } from './viewport';

/** A vertex nearer than this to the previous one changes nothing visible. */
const MIN_VERTEX_SPACING = 0.75;

/** Returns the part of the segment inside `size` (Liang-Barsky), or null when there is none. */
function clipSegment(start: Point, end: Point, size: Size): [Point, Point] | null {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const edges = [
    [-deltaX, start.x],
    [deltaX, size.width - start.x],
    [-deltaY, start.y],
    [deltaY, size.height - start.y],
  ] as const;
  let entryRatio = 0;
  let exitRatio = 1;
  for (const [direction, distance] of edges) {
    if (direction === 0 && distance < 0) return null;
    if (direction < 0) entryRatio = Math.max(entryRatio, distance / direction);
    if (direction > 0) exitRatio = Math.min(exitRatio, distance / direction);
  }
  if (entryRatio > exitRatio) return null;
  return [
    { x: start.x + entryRatio * deltaX, y: start.y + entryRatio * deltaY },
    { x: start.x + exitRatio * deltaX, y: start.y + exitRatio * deltaY },
  ];
}

/** At street scale a trace is millions of points long, which stalls a renderer that dashes it. */
function clipLine(points: Point[], size: Size): Point[][] {
  if (points.every((point) => containsPoint(size, point))) return [points];
  const parts: Point[][] = [];
  points.forEach((end, index) => {
    const start = points[index - 1];
    const segment = start && clipSegment(start, end, size);
    if (!segment) return;
    const lastPart = parts[parts.length - 1];
    if (lastPart && containsPoint(size, start)) lastPart.push(segment[1]);
    else parts.push(segment);
  });
  return parts;
}

/** Projects `positions`, keeping both ends and dropping the vertices too close to be seen. */
export function projectVertices(viewport: Viewport, positions: Position[]): Point[] {
  const points: Point[] = [];
  positions.forEach((position, index) => {
    const point = projectPosition(viewport, position);
    const previous = points[points.length - 1];
    const isDistinct =
      !previous ||
      Math.abs(point.x - previous.x) + Math.abs(point.y - previous.y) >= MIN_VERTEX_SPACING;
    if (isDistinct || index === positions.length - 1) points.push(point);
  });
  return points;
}

/** Returns the visible parts of a line whose segments are great-circle arcs. */
export function projectLine(viewport: Viewport, positions: Position[]): Point[][] {
  return clipLine(projectVertices(viewport, densifyLine(positions, viewport.centerLon)), viewport);
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns SVG path data with one subpath a line. */
export function formatLinePath(lines: Point[][]): string {
  return lines.map((line) => `M${line.map(formatPoint).join('L')}`).join('');
}

export function formatCirclePath({ x, y }: Point, radius: number): string {
  const arc = `A${formatPoint({ x: radius, y: radius })} 0 1 0 `;
  const west = formatPoint({ x: x - radius, y });
  return `M${west}${arc}${formatPoint({ x: x + radius, y })}${arc}${west}Z`;
}
