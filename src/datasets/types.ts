import type { BoundingBox, Coordinates, Position } from '../geo/types';
import type { EarthquakeHistory, GroundMotion, NearbyFault, SlipType } from '../risk/site';

export const DATASET_NAMES = ['faults', 'hazard', 'earthquakes', 'land', 'disputed'] as const;
export type DatasetName = (typeof DATASET_NAMES)[number];

export interface FaultTrace {
  id: string;
  name: string | null;
  slipType: SlipType;
  slipRateMmPerYear: number | null;
  coords: Position[];
  bbox: BoundingBox;
}

export interface FaultDataset {
  traceCount: number;
  /** Returns the nearest trace within `radiusKm`, restricted to `slipType` when one is given. */
  findNearest(location: Coordinates, radiusKm: number, slipType?: SlipType): NearbyFault | null;
  /** Returns every trace within `radiusKm`, nearest first. */
  findWithin(location: Coordinates, radiusKm: number): NearbyFault[];
  getTrace(id: string): FaultTrace | null;
}

export interface HazardDataset {
  getGroundMotion(location: Coordinates): GroundMotion | null;
}

export interface EarthquakeDataset {
  getHistory(location: Coordinates): EarthquakeHistory;
}

export interface PolygonDataset {
  /** Whether `location` is inside a polygon or within `radiusKm` of its outline. */
  isNear(location: Coordinates, radiusKm: number): boolean;
  /**
   * Returns closed rings for an even-odd fill, clipped to `bbox`. Where `bbox` extends past ±180°,
   * the returned longitudes do too.
   */
  getRings(bbox: BoundingBox): Position[][];
}

export interface Datasets {
  version: string;
  faults: FaultDataset;
  hazard: HazardDataset;
  earthquakes: EarthquakeDataset;
  land: PolygonDataset;
  disputed: PolygonDataset;
}

export interface CountryResolution {
  /** Null when the user must choose. */
  countryCode: string | null;
  /** The likely countries, most likely first. */
  candidates: string[];
}
