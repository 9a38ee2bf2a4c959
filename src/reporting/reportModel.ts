import type { Translator } from '../i18n/translator';
import type { Assessment } from '../risk/assessment';
import { buildActionsSection, buildContactsSection } from './actionsSection';
import { buildAnswerRows } from './answerRows';
import { buildCodeSection } from './codeSection';
import { buildFactorRows } from './factorRows';
import type { ReportModel } from './reportTypes';
import { buildReferralSection, buildScoreSection } from './scoreSection';
import {
  buildEarthquakeSection,
  buildFaultSection,
  buildSiteNotices,
  buildZoneSection,
} from './siteSections';

/** Reads only the assessment's own snapshot, so an edit or a dataset update does not change it. */
export function buildReportModel(assessment: Assessment, translator: Translator): ReportModel {
  const { t, formatDate, getCountryName } = translator;
  const { input } = assessment;
  return {
    name: input.name,
    countryName: getCountryName(input.countryCode),
    date: formatDate(assessment.createdAt),
    score: buildScoreSection(assessment, translator),
    referral: buildReferralSection(assessment, translator),
    actions: buildActionsSection(assessment, translator),
    contacts: buildContactsSection(assessment, translator),
    factors: { title: t('report.factors.title'), rows: buildFactorRows(assessment, translator) },
    fault: buildFaultSection(assessment, translator),
    siteNotices: buildSiteNotices(assessment, translator),
    earthquakes: buildEarthquakeSection(assessment, translator),
    code: buildCodeSection(assessment, translator),
    zone: buildZoneSection(assessment, translator),
    answers: { title: t('report.answers.title'), rows: buildAnswerRows(input, translator) },
    limits: {
      title: t('report.limits.title'),
      paragraphs: [t('report.limits.omissions'), t('report.limits.index')],
    },
    disclaimer: t('common.disclaimer'),
    attribution: t('report.attribution'),
    datasetVersion: t('report.datasetVersion', { version: assessment.datasetVersion }),
  };
}
