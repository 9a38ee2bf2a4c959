import type { Translate } from '../i18n/translate';
import type { ReferralLevel, RiskBand } from '../risk/assessment';

export function describeScore(score: number, band: RiskBand, t: Translate): string {
  return t('common.scoreSummary', { score, band: t(`terms.band.${band}`) });
}

/** Returns the spoken parts for a control that shows a score, with its referral when there is one. */
export function describeRisk(
  score: number,
  band: RiskBand,
  referralLevel: ReferralLevel | null | undefined,
  t: Translate,
): string[] {
  const scoreLabel = describeScore(score, band, t);
  return referralLevel ? [scoreLabel, t(`terms.referral.${referralLevel}`)] : [scoreLabel];
}
