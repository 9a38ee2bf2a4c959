import { useState } from 'react';

import { getDistanceKm } from '../../../geo/distance';
import type { Coordinates } from '../../../geo/types';

/** Keeps returning the same object until `position` is more than `toleranceKm` away from it. */
export function useStablePosition<Position extends Coordinates>(
  position: Position | null,
  toleranceKm: number,
): Position | null {
  const [stablePosition, setStablePosition] = useState(position);
  const hasMoved =
    position !== null &&
    (stablePosition === null || getDistanceKm(stablePosition, position) > toleranceKm);
  if (hasMoved) setStablePosition(position);
  return hasMoved ? position : stablePosition;
}
