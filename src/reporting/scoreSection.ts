import type { Translator } from '../i18n/translator';
import type { AssessmentResult, FactorKey } from '../risk/assessment';
import { BAND_RANGES, getSoilScoreRange, roundSubScore, splitScore } from '../risk/score';
import { ON_FAULT_RADIUS_KM } from '../risk/siteNotices';
import { REFERRAL_ICONS } from './reportIcons';
import type { ReferralSection, ScoreSection } from './reportTypes';

const MAX_DRIVER_COUNT = 3;

const REFERRAL_TONES = { URGENT: 'VERY_HIGH', ADVISED: 'HIGH', NONE: 'NEUTRAL' } as const;

function describeDriver(key: FactorKey, assessment: AssessmentResult, { t }: Translator): string {
  if (key === 'SOIL' && assessment.input.isSoilAssumed) return t('report.driver.assumedSoil');
  if (key === 'CODE' && assessment.code === null) return t('report.driver.unknownCode');
  return t(`report.driver.${key}`);
}

/** Names the factors that add the most points, among those whose own sub-score is high. */
function summarizeDrivers(assessment: AssessmentResult, translator: Translator): string {
  const { t, formatList } = translator;
  const drivers = assessment.factors
    .filter(({ subScore }) => roundSubScore(subScore) >= BAND_RANGES.HIGH.min)
    .sort((a, b) => b.subScore * b.weight - a.subScore * a.weight)
    .slice(0, MAX_DRIVER_COUNT)
    .map(({ key }) => describeDriver(key, assessment, translator));
  if (drivers.length === 0) return t('report.score.noSummary');
  return t('report.score.summary', { factors: formatList(drivers) });
}

function listCautions(assessment: AssessmentResult, { t }: Translator): string[] {
  const { score, referral, siteNotices, earthquakes, code, input, factors } = assessment;
  const isBelowHigh = score < BAND_RANGES.HIGH.min;
  const isFaultUnmapped = siteNotices.includes('NO_MAPPED_FAULT');
  const hasUncountedSource =
    siteNotices.includes('SUBDUCTION_ZONE') || (isFaultUnmapped && earthquakes.count > 0);

  const cautions: string[] = [];
  if (isBelowHigh && referral) cautions.push(t('report.caution.referral'));
  if (hasUncountedSource) cautions.push(t('report.caution.hiddenHazard'));
  else if (isFaultUnmapped) cautions.push(t('report.caution.noMappedFault'));
  if (isBelowHigh && !code) cautions.push(t('report.caution.unknownCode'));
  if (input.isSoilAssumed) {
    cautions.push(t('report.caution.soilRange', { ...getSoilScoreRange(factors) }));
  }
  return cautions;
}

export function buildScoreSection(
  assessment: AssessmentResult,
  translator: Translator,
): ScoreSection {
  const { t, formatNumber } = translator;
  const { score, band, factors } = assessment;
  const points = splitScore(factors);
  return {
    title: t('report.score.title'),
    value: score,
    valueText: formatNumber(score),
    band,
    bandLabel: t(`terms.band.${band}`),
    summary: summarizeDrivers(assessment, translator),
    bandMeaning: t(`report.band.${band}`),
    cautions: listCautions(assessment, translator),
    shares: (['SITE', 'BUILDING'] as const).map((key) => ({
      key,
      label: t(`report.score.${key}`),
      points: points[key],
      pointsText: t('report.score.points', { count: points[key] }),
    })),
  };
}

export function buildReferralSection(
  { referral }: AssessmentResult,
  { t, formatRadius }: Translator,
): ReferralSection {
  const kind = referral?.level ?? 'NONE';
  const thresholds = { distance: formatRadius(ON_FAULT_RADIUS_KM), score: BAND_RANGES.HIGH.min };
  return {
    level: referral?.level ?? null,
    icon: REFERRAL_ICONS[kind],
    tone: REFERRAL_TONES[kind],
    title: t(`report.referral.${kind}.title`),
    body: t(`report.referral.${kind}.body`),
    reasons: referral?.reasons.map((reason) => t(`report.reason.${reason}`, thresholds)) ?? [],
  };
}
