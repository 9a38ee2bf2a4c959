import type { Translator } from '../i18n/translator';
import type { AssessmentResult, FactorKey } from '../risk/assessment';
import { getAgeYears } from '../risk/factors';
import { getBand, roundSubScore } from '../risk/score';
import {
  describeMissingFault,
  describeZoneExclusion,
  formatPga,
  formatSoilClass,
} from './factorValues';
import { FACTOR_ICONS } from './reportIcons';
import type { FactorRow } from './reportTypes';

const NO_VALUE = '–';

interface FactorDescription {
  value: string;
  explanation: string;
  /** The sub-score stands for missing data, so no band colour may suggest a finding. */
  isUnknown?: boolean;
}

function describeFactors(
  assessment: AssessmentResult,
  translator: Translator,
): Record<FactorKey, FactorDescription> {
  const { input, assessmentYear, nearestFault, code, groundMotion, siteNotices } = assessment;
  const { t, formatDistance } = translator;
  const isFaultUnmapped = siteNotices.includes('NO_MAPPED_FAULT');
  const irregularityCount = input.irregularities.length;

  return {
    FAULT: {
      value: nearestFault
        ? formatDistance(nearestFault.distanceKm)
        : describeMissingFault(translator),
      explanation: t(isFaultUnmapped ? 'report.explanation.noFault' : 'report.explanation.FAULT'),
      isUnknown: isFaultUnmapped,
    },
    AGE: {
      value: t('report.value.age', { count: getAgeYears(input.constructionYear, assessmentYear) }),
      explanation: t('report.explanation.AGE'),
    },
    CODE: {
      value: t(code ? `terms.codeLevel.${code.milestone.level}` : 'report.value.noTimeline'),
      explanation: t(`report.explanation.code.${code?.milestone.level ?? 'unknown'}`),
      isUnknown: code === null,
    },
    SOIL: {
      value: formatSoilClass(input, translator),
      explanation: t(
        input.isSoilAssumed ? 'report.explanation.assumedSoil' : 'report.explanation.soil',
      ),
    },
    STRUCTURE: {
      value: t(`terms.structure.${input.structureType}`),
      explanation: t(`report.explanation.structure.${input.structureType}`),
    },
    REGULARITY: {
      value:
        irregularityCount === 0
          ? t('report.value.noneReported')
          : t('report.value.irregularities', { count: irregularityCount }),
      explanation: t('report.explanation.REGULARITY'),
    },
    ZONE: groundMotion
      ? {
          value: formatPga(groundMotion.pga475, translator),
          explanation: t('report.explanation.ZONE'),
        }
      : {
          value: t('report.factors.excluded'),
          explanation: describeZoneExclusion(input, translator),
          isUnknown: true,
        },
    FLOORS: {
      value: t('common.floorCount', { count: input.floors }),
      explanation: t('report.explanation.FLOORS'),
    },
  };
}

/** Returns one row per factor, in the order of `FACTOR_KEYS`. */
export function buildFactorRows(assessment: AssessmentResult, translator: Translator): FactorRow[] {
  const { t, formatNumber, formatPercent } = translator;
  const descriptions = describeFactors(assessment, translator);

  return assessment.factors.map(({ key, included, weight, subScore: exactSubScore }) => {
    const { value, explanation, isUnknown } = descriptions[key];
    const subScore = roundSubScore(exactSubScore);
    return {
      key,
      icon: FACTOR_ICONS[key],
      tone: isUnknown ? 'NEUTRAL' : getBand(subScore),
      label: t(`terms.factor.${key}`),
      value,
      explanation,
      included,
      subScore,
      subScoreText: included ? formatNumber(subScore) : NO_VALUE,
      weightText: included ? formatPercent(weight) : NO_VALUE,
    };
  });
}
