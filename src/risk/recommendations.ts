import type { FactorResult, RecommendationGroup, Referral } from './assessment';
import type { BuildingInput } from './building';
import { type RecommendationKey, RECOMMENDATIONS } from './recommendationCatalog';
import {
  BASELINE_ACTIONS,
  getFactorActions,
  getReasonActions,
  getSelectedIrregularityActions,
} from './recommendationRules';
import { getSubScoreSteps } from './score';
import { RECOMMENDATION_SUB_SCORE } from './scoringTables';

function sortByPriority(keys: readonly RecommendationKey[]): RecommendationKey[] {
  return [...keys].sort((a, b) => RECOMMENDATIONS[a].priority - RECOMMENDATIONS[b].priority);
}

function listReferralActions(input: BuildingInput, referral: Referral | null): RecommendationKey[] {
  if (!referral) return [];
  const actions = getReasonActions(input);
  return sortByPriority([
    'STRUCTURAL_ASSESSMENT',
    ...referral.reasons.flatMap((reason) => actions[reason]),
  ]);
}

/** Ordered by sub-score, then weight, then priority. */
function listFactorActions(input: BuildingInput, factors: FactorResult[]): RecommendationKey[] {
  const actions = getFactorActions(input);
  return factors
    .map((factor) => ({ ...factor, steps: getSubScoreSteps(factor.subScore) }))
    .filter(({ steps }) => steps >= getSubScoreSteps(RECOMMENDATION_SUB_SCORE))
    .flatMap(({ key, steps, weight }) => actions[key].map((action) => ({ action, steps, weight })))
    .sort(
      (a, b) =>
        b.steps - a.steps ||
        b.weight - a.weight ||
        RECOMMENDATIONS[a.action].priority - RECOMMENDATIONS[b.action].priority,
    )
    .map(({ action }) => action);
}

function omitListedKeys(
  keys: RecommendationKey[],
  listed: RecommendationKey[],
): RecommendationKey[] {
  return [...new Set(keys)].filter((key) => !listed.includes(key));
}

/** Each recommendation appears once, in the first group that calls for it. */
export function getRecommendations(
  input: BuildingInput,
  factors: FactorResult[],
  referral: Referral | null,
): Record<RecommendationGroup, RecommendationKey[]> {
  const referralKeys = [...new Set(listReferralActions(input, referral))];
  const factorKeys = omitListedKeys(listFactorActions(input, factors), referralKeys);
  const generalKeys = omitListedKeys(
    [...sortByPriority(getSelectedIrregularityActions(input)), ...BASELINE_ACTIONS],
    [...referralKeys, ...factorKeys],
  );
  return { REFERRAL: referralKeys, FACTOR: factorKeys, GENERAL: generalKeys };
}
