import type { Coordinates } from '../geo/types';

export const SOIL_CLASSES = ['ZA', 'ZB', 'ZC', 'ZD', 'ZE'] as const;
export type SoilClass = (typeof SOIL_CLASSES)[number];

/** The class that is scored when the user answers "not sure". */
export const ASSUMED_SOIL_CLASS: SoilClass = 'ZD';

export const STRUCTURE_TYPES = [
  'RC_FRAME',
  'RC_SHEAR_WALL',
  'STEEL',
  'MASONRY_UNREINFORCED',
  'MASONRY_REINFORCED',
  'TIMBER',
  'PREFAB',
] as const;
export type StructureType = (typeof STRUCTURE_TYPES)[number];

export const IRREGULARITIES = [
  'SOFT_STOREY',
  'SHORT_COLUMNS',
  'HEAVY_OVERHANGS',
  'PLAN_IRREGULARITY',
  'TORSION',
] as const;
export type Irregularity = (typeof IRREGULARITIES)[number];

export const WARNING_SIGNS = [
  'STRUCTURAL_CRACKS',
  'ALTERED_STRUCTURE',
  'TILT',
  'CORROSION',
  'PREVIOUS_DAMAGE',
  'ADDED_FLOORS',
  'POUNDING',
  'STEEP_SLOPE',
  'UNSTABLE_GROUND',
  'ADVERSE_REPORT',
] as const;
export type WarningSign = (typeof WARNING_SIGNS)[number];

export const MIN_CONSTRUCTION_YEAR = 1850;
export const MIN_FLOORS = 1;
export const MAX_FLOORS = 100;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;

export interface BuildingLocation extends Coordinates {
  /** Radius of the GPS fix; null for a pin, typed coordinates or a fix without an accuracy. */
  accuracyM: number | null;
}

/** Everything that the user supplies about one building. */
export interface BuildingInput extends BuildingLocation {
  name: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  constructionYear: number;
  floors: number;
  soilClass: SoilClass;
  isSoilAssumed: boolean;
  structureType: StructureType;
  irregularities: Irregularity[];
  warningSigns: WarningSign[];
  notes: string;
}

export interface Building extends BuildingInput {
  id: string;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  updatedAt: string;
}
