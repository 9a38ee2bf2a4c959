import { buildBuildingPin } from '../../graphics/map/overlays';
import type { BuildingPin } from '../../graphics/map/types';
import type { BuildingSummary } from '../../store/buildings';

const REFERRAL_RANKS = { URGENT: 2, ADVISED: 1, NONE: 0 };

/** Orders the pins so that a building of lower risk covers another only when it is the origin. */
export function buildPinsByPriority(
  summaries: BuildingSummary[],
  originBuildingId: string | undefined,
): BuildingPin[] {
  return summaries
    .map(({ latestAssessment }) => buildBuildingPin(latestAssessment))
    .sort(
      (first, second) =>
        Number(second.id === originBuildingId) - Number(first.id === originBuildingId) ||
        REFERRAL_RANKS[second.referralLevel ?? 'NONE'] -
          REFERRAL_RANKS[first.referralLevel ?? 'NONE'] ||
        second.score - first.score,
    );
}
