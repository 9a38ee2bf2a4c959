import { type FactorKey, type FactorResult, RISK_BANDS, type RiskBand } from './assessment';
import { SOIL_CLASSES } from './building';
import { MAX_SCORE, SOIL_SUB_SCORES, WEIGHT_PERCENTS } from './scoringTables';

/** Both limits are inclusive. */
interface ScoreRange {
  min: number;
  max: number;
}

export const BAND_RANGES: Record<RiskBand, ScoreRange> = {
  LOW: { min: 0, max: 24 },
  MODERATE: { min: 25, max: 49 },
  HIGH: { min: 50, max: 74 },
  VERY_HIGH: { min: 75, max: MAX_SCORE },
};

const SITE_FACTOR_KEYS: readonly FactorKey[] = ['FAULT', 'SOIL', 'ZONE'];

/** Every sub-score is a multiple of 1/6: ages step by 1.5, and 0.001 g of PGA is 1/6 of a point. */
const STEPS_PER_POINT = 6;

/** Recovers the exact sub-score, which a division such as 0.537 / 0.6 only approximates. */
export function getSubScoreSteps(subScore: number): number {
  return Math.round(subScore * STEPS_PER_POINT);
}

/** Rounds half up, for display. */
export function roundSubScore(subScore: number): number {
  return Math.round(getSubScoreSteps(subScore) / STEPS_PER_POINT);
}

/** Sums in integers, because a floating-point sum gives 49.4999… for 49.5 and the wrong band. */
function sumPoints(factors: FactorResult[], isCounted: (key: FactorKey) => boolean): number {
  const includedFactors = factors.filter(({ included }) => included);
  const totalPercent = includedFactors.reduce((sum, { key }) => sum + WEIGHT_PERCENTS[key], 0);
  const weightedSteps = includedFactors
    .filter(({ key }) => isCounted(key))
    .reduce((sum, { key, subScore }) => sum + getSubScoreSteps(subScore) * WEIGHT_PERCENTS[key], 0);
  return Math.round(weightedSteps / (totalPercent * STEPS_PER_POINT));
}

/** The weighted mean of the included sub-scores, rounded half up. */
export function computeScore(factors: FactorResult[]): number {
  return sumPoints(factors, () => true);
}

/** Takes a whole score or sub-score from 0 to 100. */
export function getBand(score: number): RiskBand {
  return RISK_BANDS.find((band) => score <= BAND_RANGES[band].max) ?? 'VERY_HIGH';
}

/** Splits the score into two whole numbers that add up to it. */
export function splitScore(factors: FactorResult[]): Record<'SITE' | 'BUILDING', number> {
  const sitePoints = sumPoints(factors, (key) => SITE_FACTOR_KEYS.includes(key));
  return { SITE: sitePoints, BUILDING: computeScore(factors) - sitePoints };
}

/** The lowest and highest score over all soil classes, with the other factors unchanged. */
export function getSoilScoreRange(factors: FactorResult[]): ScoreRange {
  const scores = SOIL_CLASSES.map((soilClass) =>
    computeScore(
      factors.map((factor) =>
        factor.key === 'SOIL' ? { ...factor, subScore: SOIL_SUB_SCORES[soilClass] } : factor,
      ),
    ),
  );
  return { min: Math.min(...scores), max: Math.max(...scores) };
}
