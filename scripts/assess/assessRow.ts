import { resolveCountry } from '../../src/datasets/country';
import { getSiteData } from '../../src/datasets/siteData';
import type { Datasets } from '../../src/datasets/types';
import { assessBuilding } from '../../src/risk/assessBuilding';
import {
  RECOMMENDATION_GROUPS,
  type ReferralLevel,
  type RiskBand,
  type SiteNotice,
} from '../../src/risk/assessment';
import type { RecommendationKey } from '../../src/risk/recommendationCatalog';
import type { SurveyRow } from './surveyRows';

interface AssessedRow {
  countryCode: string;
  score: number;
  band: RiskBand;
  nearestFaultId: string | null;
  faultDistanceKm: number | null;
  zonePga: number | null;
  referral: ReferralLevel | null;
  siteNotices: SiteNotice[];
  earthquakeCount: number;
  maxMagnitude: number | null;
  recommendationKeys: RecommendationKey[];
}

/** Returns only a null country where the app would ask the user for it. */
export function assessRow(datasets: Datasets, row: SurveyRow): AssessedRow | { countryCode: null } {
  const { currentYear, ...answers } = row;
  const countryCode = row.countryCode ?? resolveCountry(datasets, row).countryCode;
  if (countryCode === null) return { countryCode };

  const result = assessBuilding(
    { ...answers, countryCode, name: '', notes: '', accuracyM: null, isSoilAssumed: false },
    getSiteData(datasets, row, countryCode),
    currentYear,
  );
  return {
    countryCode,
    score: result.score,
    band: result.band,
    nearestFaultId: result.nearestFault?.id ?? null,
    faultDistanceKm: result.nearestFault?.distanceKm ?? null,
    zonePga: result.groundMotion?.pga475 ?? null,
    referral: result.referral?.level ?? null,
    siteNotices: result.siteNotices,
    earthquakeCount: result.earthquakes.count,
    maxMagnitude: result.earthquakes.largest[0]?.magnitude ?? null,
    recommendationKeys: RECOMMENDATION_GROUPS.flatMap((group) => result.recommendations[group]),
  };
}
