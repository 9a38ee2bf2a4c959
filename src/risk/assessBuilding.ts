import type { AssessmentResult } from './assessment';
import type { BuildingInput } from './building';
import { getCodeContext } from './codeEra';
import { computeFactors } from './factors';
import { getRecommendations } from './recommendations';
import { getReferral } from './referral';
import { computeScore, getBand } from './score';
import type { SiteData } from './site';
import { getSiteNotices } from './siteNotices';

export function assessBuilding(
  input: BuildingInput,
  siteData: SiteData,
  assessmentYear: number,
): AssessmentResult {
  const { codeMilestones, ...siteSnapshot } = siteData;
  const code = getCodeContext(codeMilestones, input.constructionYear);
  const codeLevel = code?.milestone.level ?? null;
  const factors = computeFactors({
    input,
    assessmentYear,
    faultDistanceKm: siteData.nearestFault?.distanceKm ?? null,
    codeLevel,
    pga475: siteData.groundMotion?.pga475 ?? null,
  });
  const score = computeScore(factors);
  const siteNotices = getSiteNotices(siteData);
  const referral = getReferral({ input, codeLevel, siteNotices, score });

  return {
    ...siteSnapshot,
    input,
    assessmentYear,
    score,
    band: getBand(score),
    factors,
    code,
    referral,
    siteNotices,
    recommendations: getRecommendations(input, factors, referral),
  };
}
