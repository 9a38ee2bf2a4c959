import type { Translator } from '../i18n/translator';
import type { BuildingInput } from '../risk/building';
import { formatSoilClass } from './factorValues';
import type { AnswerRow } from './reportTypes';

export function buildAnswerRows(input: BuildingInput, translator: Translator): AnswerRow[] {
  const { t, formatCoordinates, formatList, formatNumber, formatShortDistance, getCountryName } =
    translator;
  const formatChecklist = (labels: string[]): string =>
    labels.length === 0 ? t('report.value.noneReported') : formatList(labels);

  const rows: Omit<AnswerRow, 'isAssumed'>[] = [
    {
      key: 'countryCode',
      label: t('report.answers.country'),
      value: getCountryName(input.countryCode),
    },
    { key: 'coordinates', label: t('report.answers.coordinates'), value: formatCoordinates(input) },
    {
      key: 'accuracyM',
      label: t('report.answers.accuracy'),
      value: input.accuracyM === null ? '' : formatShortDistance(input.accuracyM),
    },
    {
      key: 'constructionYear',
      label: t('report.answers.year'),
      value: String(input.constructionYear),
    },
    { key: 'floors', label: t('terms.factor.FLOORS'), value: formatNumber(input.floors) },
    { key: 'soilClass', label: t('terms.factor.SOIL'), value: formatSoilClass(input, translator) },
    {
      key: 'structureType',
      label: t('terms.factor.STRUCTURE'),
      value: t(`terms.structure.${input.structureType}`),
    },
    {
      key: 'irregularities',
      label: t('report.answers.irregularities'),
      value: formatChecklist(input.irregularities.map((key) => t(`terms.irregularity.${key}`))),
    },
    {
      key: 'warningSigns',
      label: t('report.answers.warningSigns'),
      value: formatChecklist(input.warningSigns.map((key) => t(`terms.warningSign.${key}`))),
    },
    { key: 'notes', label: t('report.answers.notes'), value: input.notes },
  ];
  return rows
    .filter(({ value }) => value !== '')
    .map((row) => ({ ...row, isAssumed: row.key === 'soilClass' && input.isSoilAssumed }));
}
