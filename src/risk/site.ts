import type { Coordinates } from '../geo/types';

/** An oblique type is named by its dominant component. */
export const SLIP_TYPES = [
  'DEXTRAL',
  'SINISTRAL',
  'STRIKE_SLIP',
  'OBLIQUE_STRIKE_SLIP',
  'TRANSFORM',
  'NORMAL',
  'OBLIQUE_NORMAL',
  'SPREADING_RIDGE',
  'REVERSE',
  'OBLIQUE_REVERSE',
  'SUBDUCTION_THRUST',
  'FOLD',
  'UNKNOWN',
] as const;
export type SlipType = (typeof SLIP_TYPES)[number];

export const SLIP_FAMILIES = ['STRIKE_SLIP', 'NORMAL', 'REVERSE', 'OTHER'] as const;
export type SlipFamily = (typeof SLIP_FAMILIES)[number];

export const SLIP_FAMILY_BY_TYPE: Record<SlipType, SlipFamily> = {
  DEXTRAL: 'STRIKE_SLIP',
  SINISTRAL: 'STRIKE_SLIP',
  STRIKE_SLIP: 'STRIKE_SLIP',
  OBLIQUE_STRIKE_SLIP: 'STRIKE_SLIP',
  TRANSFORM: 'STRIKE_SLIP',
  NORMAL: 'NORMAL',
  OBLIQUE_NORMAL: 'NORMAL',
  SPREADING_RIDGE: 'NORMAL',
  REVERSE: 'REVERSE',
  OBLIQUE_REVERSE: 'REVERSE',
  SUBDUCTION_THRUST: 'REVERSE',
  FOLD: 'OTHER',
  UNKNOWN: 'OTHER',
};

/** Two degrees of arc. A trace beyond this distance is not reported as the nearest fault. */
export const FAULT_SEARCH_RADIUS_KM = 222.39;
export const NEARBY_FAULT_RADIUS_KM = 100;
export const SUBDUCTION_RADIUS_KM = 300;
export const EARTHQUAKE_RADIUS_KM = 150;

/** The hazard grid reaches into neighbouring countries, where Türkiye's map does not apply. */
export const HAZARD_COUNTRY_CODE = 'TR';

/** A fault trace as measured from one location. */
export interface NearbyFault {
  id: string;
  name: string | null;
  slipType: SlipType;
  slipRateMmPerYear: number | null;
  distanceKm: number;
  closestPoint: Coordinates;
}

/** Türkiye's 475-year ground motion on reference rock, in g. */
export interface GroundMotion {
  pga475: number;
  ss475: number;
}

export interface NearbyEarthquake {
  year: number;
  magnitude: number;
  distanceKm: number;
}

/** Catalogued earthquakes of magnitude 6 or more within `EARTHQUAKE_RADIUS_KM`. */
export interface EarthquakeHistory {
  count: number;
  /** At most three, by descending magnitude. */
  largest: NearbyEarthquake[];
  catalogStartYear: number;
  catalogEndYear: number;
}

export const CODE_LEVELS = ['NONE', 'EARLY', 'MODERN'] as const;
export type CodeLevel = (typeof CODE_LEVELS)[number];

export interface CodeMilestone {
  year: number;
  level: CodeLevel;
  /** The code's own designation; null for the period before any code. */
  codeName: string | null;
}

/** Everything that the datasets hold about one location in one country. */
export interface SiteData {
  datasetVersion: string;
  nearestFault: NearbyFault | null;
  isNearSubductionZone: boolean;
  /** Null unless the country is Türkiye and its grid has a cell at the location. */
  groundMotion: GroundMotion | null;
  earthquakes: EarthquakeHistory;
  /** In ascending order of year; null for a country without a timeline. */
  codeMilestones: CodeMilestone[] | null;
}
