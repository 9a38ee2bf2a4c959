import Flatbush from 'flatbush';

import type { BoundingBox } from '../../geo/types';
import type { SectionReader } from './sections';

/** Boxes are rounded outwards to arcminutes, so that Int16 holds longitudes up to ±546°. */
const UNITS_PER_DEGREE = 60;
const NODE_SIZE = 16;
const LONGITUDE_SHIFTS = [0, -360, 360];

export interface BoxMatch {
  index: number;
  /** The multiple of 360° that moves the item's longitudes into the range of the query. */
  lonShift: number;
  /** The item's box, with `lonShift` applied. */
  bbox: BoundingBox;
}

/** Returns the items whose box intersects `bbox`, on either side of the antimeridian. */
export type BoxSearch = (bbox: BoundingBox) => BoxMatch[];

export function encodeBoxIndex(boxes: BoundingBox[]): ArrayBufferView {
  // Flatbush rejects an empty tree.
  if (boxes.length === 0) return new Uint8Array();
  const tree = new Flatbush(boxes.length, NODE_SIZE, Int16Array);
  for (const [minLon, minLat, maxLon, maxLat] of boxes) {
    tree.add(
      Math.floor(minLon * UNITS_PER_DEGREE),
      Math.floor(minLat * UNITS_PER_DEGREE),
      Math.ceil(maxLon * UNITS_PER_DEGREE),
      Math.ceil(maxLat * UNITS_PER_DEGREE),
    );
  }
  tree.finish();
  return new Uint8Array(tree.data);
}

export function openBoxIndex(readSection: SectionReader): BoxSearch {
  const bytes = readSection(Uint8Array);
  if (bytes.length === 0) return () => [];
  const tree = Flatbush.from(bytes.buffer, bytes.byteOffset);

  return (bbox) => {
    const matches: BoxMatch[] = [];
    const minY = bbox[1] * UNITS_PER_DEGREE;
    const maxY = bbox[3] * UNITS_PER_DEGREE;
    for (const lonShift of LONGITUDE_SHIFTS) {
      const minX = (bbox[0] - lonShift) * UNITS_PER_DEGREE;
      const maxX = (bbox[2] - lonShift) * UNITS_PER_DEGREE;
      if (maxX < tree.minX || minX > tree.maxX) continue;
      // Only the filter callback receives an item's box.
      tree.search(minX, minY, maxX, maxY, (index, west, south, east, north) => {
        matches.push({
          index,
          lonShift,
          bbox: [
            west / UNITS_PER_DEGREE + lonShift,
            south / UNITS_PER_DEGREE,
            east / UNITS_PER_DEGREE + lonShift,
            north / UNITS_PER_DEGREE,
          ],
        });
        return false;
      });
    }
    return matches;
  };
}
