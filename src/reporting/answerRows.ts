import type { Translator } from '../i18n/translator';
import type { BuildingInput } from '../risk/building';
import { formatSoilClass } from './factorValues';
import type { AnswerRow } from './reportTypes';

export function buildAnswerRows(input: BuildingInput, translator: Translator): AnswerRow[] {
  const { t, formatCoordinates, formatList, formatNumber, formatShortDistance, getCountryName } =
    translator;
  const formatChecklist = (labels: string[]): string =>
    labels.length === 0 ? t('report.value.noneReported') : formatList(labels);

  const rows = [
    { label: t('report.answers.country'), value: getCountryName(input.countryCode) },
    { label: t('report.answers.coordinates'), value: formatCoordinates(input) },
    {
      label: t('report.answers.accuracy'),
      value: input.accuracyM === null ? '' : formatShortDistance(input.accuracyM),
    },
    { label: t('report.answers.year'), value: String(input.constructionYear) },
    { label: t('terms.factor.FLOORS'), value: formatNumber(input.floors) },
    {
      label: t('terms.factor.SOIL'),
      value: formatSoilClass(input, translator),
      isAssumed: input.isSoilAssumed,
    },
    { label: t('terms.factor.STRUCTURE'), value: t(`terms.structure.${input.structureType}`) },
    {
      label: t('report.answers.irregularities'),
      value: formatChecklist(input.irregularities.map((key) => t(`terms.irregularity.${key}`))),
    },
    {
      label: t('report.answers.warningSigns'),
      value: formatChecklist(input.warningSigns.map((key) => t(`terms.warningSign.${key}`))),
    },
    { label: t('report.answers.notes'), value: input.notes },
  ];
  return rows.filter(({ value }) => value !== '').map((row) => ({ isAssumed: false, ...row }));
}
