import { FACTOR_KEYS, type FactorKey, type FactorResult } from './assessment';
import type { BuildingInput } from './building';
import {
  AGE_SUB_SCORE_PER_YEAR,
  CODE_SUB_SCORES,
  DISTANT_FAULT_SUB_SCORE,
  FAULT_SUB_SCORES,
  FLOORS_SUB_SCORES,
  HIGH_RISE_SUB_SCORE,
  MAX_SCORE,
  REGULAR_SUB_SCORE,
  SOIL_SUB_SCORES,
  STRUCTURE_SUB_SCORES,
  SUB_SCORE_PER_IRREGULARITY,
  UNKNOWN_CODE_SUB_SCORE,
  WEIGHT_PERCENTS,
  ZONE_MAX_PGA_G,
} from './scoringTables';
import type { CodeLevel } from './site';

interface FactorInputs {
  input: BuildingInput;
  assessmentYear: number;
  faultDistanceKm: number | null;
  /** Null for a country without a timeline. */
  codeLevel: CodeLevel | null;
  /** Null excludes the ZONE factor. */
  pga475: number | null;
}

type Measurement = [value: string | number | null, subScore: number];

/** Never negative, because the device clock can be set to a year before `constructionYear`. */
export function getAgeYears(constructionYear: number, assessmentYear: number): number {
  return Math.max(0, assessmentYear - constructionYear);
}

function getFaultSubScore(distanceKm: number | null): number {
  const row = FAULT_SUB_SCORES.find(({ underKm }) => distanceKm !== null && distanceKm < underKm);
  return row?.subScore ?? DISTANT_FAULT_SUB_SCORE;
}

function getFloorsSubScore(floors: number): number {
  const row = FLOORS_SUB_SCORES.find(({ maxFloors }) => floors <= maxFloors);
  return row?.subScore ?? HIGH_RISE_SUB_SCORE;
}

function measureFactors(inputs: FactorInputs): Record<FactorKey, Measurement> {
  const { input, assessmentYear, faultDistanceKm, codeLevel, pga475 } = inputs;
  const ageYears = getAgeYears(input.constructionYear, assessmentYear);
  const irregularityCount = input.irregularities.length;
  return {
    FAULT: [faultDistanceKm, getFaultSubScore(faultDistanceKm)],
    AGE: [ageYears, ageYears * AGE_SUB_SCORE_PER_YEAR],
    CODE: [codeLevel, codeLevel === null ? UNKNOWN_CODE_SUB_SCORE : CODE_SUB_SCORES[codeLevel]],
    SOIL: [input.soilClass, SOIL_SUB_SCORES[input.soilClass]],
    STRUCTURE: [input.structureType, STRUCTURE_SUB_SCORES[input.structureType]],
    REGULARITY: [
      irregularityCount,
      REGULAR_SUB_SCORE + SUB_SCORE_PER_IRREGULARITY * irregularityCount,
    ],
    ZONE: [pga475, ((pga475 ?? 0) / ZONE_MAX_PGA_G) * MAX_SCORE],
    FLOORS: [input.floors, getFloorsSubScore(input.floors)],
  };
}

export function computeFactors(inputs: FactorInputs): FactorResult[] {
  const measurements = measureFactors(inputs);
  const includedKeys = FACTOR_KEYS.filter((key) => key !== 'ZONE' || inputs.pga475 !== null);
  const totalPercent = includedKeys.reduce((sum, key) => sum + WEIGHT_PERCENTS[key], 0);

  return FACTOR_KEYS.map((key) => {
    const [value, subScore] = measurements[key];
    const included = includedKeys.includes(key);
    return {
      key,
      value: String(value ?? ''),
      subScore: Math.min(MAX_SCORE, subScore),
      weight: included ? WEIGHT_PERCENTS[key] / totalPercent : 0,
      included,
    };
  });
}
