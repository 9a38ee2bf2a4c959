import { MIN_TARGET_SIZE } from '../../theme/layout';
import type { ProjectedTrace } from './shapes';
import type { Point } from './types';

const TOUCH_RADIUS = MIN_TARGET_SIZE / 2;

function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const ratio = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  return Math.hypot(point.x - start.x - ratio * deltaX, point.y - start.y - ratio * deltaY);
}

/** Returns the id of the trace nearest to `point`, or null when none is within touch range. */
export function findTraceAt(traces: ProjectedTrace[], point: Point): string | null {
  let nearestId: string | null = null;
  let nearestDistance = TOUCH_RADIUS;
  for (const { trace, lines } of traces) {
    for (const line of lines) {
      for (const [index, end] of line.entries()) {
        const distance = getSegmentDistance(point, line[index - 1] ?? end, end);
        if (distance < nearestDistance) {
          nearestId = trace.id;
          nearestDistance = distance;
        }
      }
    }
  }
  return nearestId;
}
