import { getBoundingBox, getMinDegreeLengths, getPolylineBounds } from '../../geo/bbox';
import { measurePolyline, type PolylineDistance } from '../../geo/polyline';
import type { Coordinates, Position } from '../../geo/types';
import { type BoxSearch, encodeBoxIndex, openBoxIndex } from './boxIndex';
import { encodePairSequences, openPairSequences } from './pairSequences';
import type { SectionReader } from './sections';

/** Distances within 1 mm are a tie: they differ only by floating-point rounding. */
const TIE_TOLERANCE_KM = 1e-6;

/** A nearest-neighbour query tries small windows first, to measure fewer polylines in dense regions. */
const SEARCH_RADIUS_FRACTIONS = [1 / 16, 1 / 4, 1];

export interface PolylineMatch extends PolylineDistance {
  index: number;
}

type IndexFilter = (index: number) => boolean;

/** Delta-encoded polylines with a prebuilt bbox index. Ties in distance go to the lower index. */
export interface PolylineSet {
  count: number;
  getVertices(index: number, maxLength?: number): Position[];
  searchBoxes: BoxSearch;
  findNearest(location: Coordinates, radiusKm: number, filter?: IndexFilter): PolylineMatch | null;
  /** Returns the nearest first. */
  findWithin(location: Coordinates, radiusKm: number): PolylineMatch[];
}

interface Candidate {
  index: number;
  minDistanceKm: number;
}

/** Longitudes must be unwrapped. Vertices are quantised to 1 / `unitsPerDegree`. */
export function encodePolylineSet(
  polylines: Position[][],
  unitsPerDegree: number,
): ArrayBufferView[] {
  const quantize = (degrees: number): number =>
    Math.round(degrees * unitsPerDegree) / unitsPerDegree;
  const boxes = polylines.map((vertices) =>
    getPolylineBounds(vertices.map(([lon, lat]) => [quantize(lon), quantize(lat)])),
  );
  return [encodeBoxIndex(boxes), ...encodePairSequences(polylines, unitsPerDegree)];
}

function compareMatches(a: PolylineMatch, b: PolylineMatch): number {
  const differenceKm = a.distanceKm - b.distanceKm;
  return Math.abs(differenceKm) < TIE_TOLERANCE_KM ? a.index - b.index : differenceKm;
}

export function openPolylineSet(readSection: SectionReader): PolylineSet {
  const searchBoxes = openBoxIndex(readSection);
  const sequences = openPairSequences(readSection);

  /** Returns the polylines whose box is within `radiusKm`, with a lower bound of each distance. */
  function findCandidates(location: Coordinates, radiusKm: number): Candidate[] {
    const { lat, lon } = location;
    const { lonKm, latKm } = getMinDegreeLengths(location, radiusKm);
    const candidates: Candidate[] = [];
    for (const { index, bbox } of searchBoxes(getBoundingBox(location, radiusKm))) {
      const eastKm = lonKm * Math.max(bbox[0] - lon, lon - bbox[2], 0);
      const northKm = latKm * Math.max(bbox[1] - lat, lat - bbox[3], 0);
      const minDistanceKm = Math.sqrt(eastKm * eastKm + northKm * northKm);
      if (minDistanceKm <= radiusKm) candidates.push({ index, minDistanceKm });
    }
    return candidates;
  }

  function measureMatch(location: Coordinates, index: number): PolylineMatch {
    const { distanceKm, closestPoint } = measurePolyline(location, sequences.get(index));
    return { index, distanceKm, closestPoint };
  }

  function findNearestInWindow(
    location: Coordinates,
    radiusKm: number,
    filter: IndexFilter,
  ): PolylineMatch | null {
    const candidates = findCandidates(location, radiusKm)
      .filter((candidate) => filter(candidate.index))
      .sort((a, b) => a.minDistanceKm - b.minDistanceKm);
    let nearest: PolylineMatch | null = null;
    for (const { index, minDistanceKm } of candidates) {
      if (nearest && minDistanceKm > nearest.distanceKm + TIE_TOLERANCE_KM) break;
      const match = measureMatch(location, index);
      if (match.distanceKm > radiusKm) continue;
      if (!nearest || compareMatches(match, nearest) < 0) nearest = match;
    }
    return nearest;
  }

  return {
    count: sequences.count,
    getVertices: sequences.get,
    searchBoxes,

    findNearest(location, radiusKm, filter = () => true) {
      for (const fraction of SEARCH_RADIUS_FRACTIONS) {
        const nearest = findNearestInWindow(location, radiusKm * fraction, filter);
        if (nearest) return nearest;
      }
      return null;
    },

    findWithin(location, radiusKm) {
      // Near a pole the window spans 360°, and can meet one polyline at both of its ends.
      const indexes = new Set(findCandidates(location, radiusKm).map(({ index }) => index));
      return [...indexes]
        .map((index) => measureMatch(location, index))
        .filter((match) => match.distanceKm <= radiusKm)
        .sort(compareMatches);
    },
  };
}
