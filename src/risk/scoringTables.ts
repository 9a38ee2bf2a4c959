import type { FactorKey } from './assessment';
import type { SoilClass, StructureType } from './building';
import type { CodeLevel } from './site';

export const MAX_SCORE = 100;

/** Whole percentages that sum to 100. An excluded factor's share is spread over the others. */
export const WEIGHT_PERCENTS: Record<FactorKey, number> = {
  FAULT: 20,
  AGE: 15,
  CODE: 15,
  SOIL: 15,
  STRUCTURE: 10,
  REGULARITY: 10,
  ZONE: 10,
  FLOORS: 5,
};

/** The first row that matches applies. */
export const FAULT_SUB_SCORES = [
  { underKm: 1, subScore: 100 },
  { underKm: 5, subScore: 80 },
  { underKm: 15, subScore: 60 },
  { underKm: 30, subScore: 35 },
  { underKm: 60, subScore: 15 },
] as const;
export const DISTANT_FAULT_SUB_SCORE = 5;

export const AGE_SUB_SCORE_PER_YEAR = 1.5;

export const CODE_SUB_SCORES: Record<CodeLevel, number> = { NONE: 90, EARLY: 55, MODERN: 15 };
export const UNKNOWN_CODE_SUB_SCORE = 50;

export const SOIL_SUB_SCORES: Record<SoilClass, number> = { ZA: 5, ZB: 20, ZC: 40, ZD: 70, ZE: 95 };

export const STRUCTURE_SUB_SCORES: Record<StructureType, number> = {
  RC_SHEAR_WALL: 20,
  STEEL: 25,
  TIMBER: 30,
  RC_FRAME: 45,
  MASONRY_REINFORCED: 50,
  PREFAB: 60,
  MASONRY_UNREINFORCED: 90,
};

/** The first row that matches applies. */
export const FLOORS_SUB_SCORES = [
  { maxFloors: 3, subScore: 20 },
  { maxFloors: 7, subScore: 45 },
  { maxFloors: 15, subScore: 60 },
] as const;
export const HIGH_RISE_SUB_SCORE = 70;

export const REGULAR_SUB_SCORE = 10;
export const SUB_SCORE_PER_IRREGULARITY = 20;

/** The peak ground acceleration at which the ZONE sub-score reaches `MAX_SCORE`. */
export const ZONE_MAX_PGA_G = 0.6;

/** A factor at or above this sub-score triggers its recommendations. */
export const RECOMMENDATION_SUB_SCORE = 60;
