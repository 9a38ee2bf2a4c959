import type { Translator } from '../../i18n/translator';
import type { BuildingSummary } from '../../store/buildings';

export const SORT_ORDERS = ['DATE', 'RISK', 'NAME'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** Signs of damage outrank any score, because the score does not count them. */
function getRiskRank({ latestAssessment: { referral, score } }: BuildingSummary): number {
  const URGENT_RANK_OFFSET = 1000;
  return referral?.level === 'URGENT' ? URGENT_RANK_OFFSET + score : score;
}

/** `summaries` arrive newest first, and ties keep that order. */
export function sortBuildings(
  summaries: BuildingSummary[],
  order: SortOrder,
  compareText: Translator['compareText'],
): BuildingSummary[] {
  switch (order) {
    case 'DATE':
      return summaries;
    case 'RISK':
      return [...summaries].sort((first, second) => getRiskRank(second) - getRiskRank(first));
    case 'NAME':
      return [...summaries].sort((first, second) =>
        compareText(first.building.name, second.building.name),
      );
  }
}
