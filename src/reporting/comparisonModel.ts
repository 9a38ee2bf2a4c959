import type { Translator } from '../i18n/translator';
import { type Assessment, FACTOR_KEYS, type FactorKey } from '../risk/assessment';
import { WEIGHT_PERCENTS } from '../risk/scoringTables';
import { FACTOR_ICONS, type ReportIcon } from './reportIcons';
import { buildReportModel } from './reportModel';
import type { FactorRow, ReportModel } from './reportTypes';

export const MIN_COMPARED_BUILDINGS = 2;
export const MAX_COMPARED_BUILDINGS = 4;
const MAX_DIFFERENCE_COUNT = 3;

export interface ComparedBuilding {
  assessment: Assessment;
  /** "A" to "D". Identifies the building in a column that is too narrow for its name. */
  letter: string;
  report: ReportModel;
}

export interface ComparedFactor {
  key: FactorKey;
  icon: ReportIcon;
  label: string;
  /** In the order of `ComparisonModel.buildings`. */
  cells: { building: ComparedBuilding; row: FactorRow }[];
}

export interface FactorDifference {
  key: FactorKey;
  icon: ReportIcon;
  label: string;
  highest: string;
  lowest: string;
}

/** Two to four assessments, ready to render. The Comparison screen and its PDF share it. */
export interface ComparisonModel {
  title: string;
  buildings: ComparedBuilding[];
  /** Reasons why the scores are not fully comparable. */
  notes: string[];
  /** Heads each building's referral and cautions. */
  beyondScoreTitle: string;
  differences: { title: string; rows: FactorDifference[]; emptyMessage: string };
  factors: { title: string; hint: string; rows: ComparedFactor[] };
}

function compareFactor(
  key: FactorKey,
  buildings: ComparedBuilding[],
  { t }: Translator,
): ComparedFactor {
  return {
    key,
    icon: FACTOR_ICONS[key],
    label: t(`terms.factor.${key}`),
    cells: buildings.flatMap((building) =>
      building.report.factors.rows
        .filter((row) => row.key === key)
        .map((row) => ({ building, row })),
    ),
  };
}

/** Ranks the factors by how far they pull the scores apart: the sub-score range times the weight. */
function findLargestDifferences(
  factors: ComparedFactor[],
  { t, formatList }: Translator,
): FactorDifference[] {
  const rankedDifferences = factors.flatMap(({ key, icon, label, cells }) => {
    const includedCells = cells.filter(({ row }) => row.included);
    const subScores = includedCells.map(({ row }) => row.subScore);
    const [min, max] = [Math.min(...subScores), Math.max(...subScores)];
    if (max <= min) return [];

    const describeCells = (extreme: 'highest' | 'lowest', subScore: number): string => {
      const buildings = includedCells
        .filter(({ row }) => row.subScore === subScore)
        .map(({ building, row }) =>
          t('comparison.differences.building', { name: building.report.name, value: row.value }),
        );
      return t(`comparison.differences.${extreme}`, { buildings: formatList(buildings) });
    };
    const difference = {
      key,
      icon,
      label,
      highest: describeCells('highest', max),
      lowest: describeCells('lowest', min),
    };
    return [{ difference, effect: (max - min) * WEIGHT_PERCENTS[key] }];
  });
  return rankedDifferences
    .sort((first, second) => second.effect - first.effect)
    .slice(0, MAX_DIFFERENCE_COUNT)
    .map(({ difference }) => difference);
}

function listNotes(assessments: Assessment[], { t }: Translator): string[] {
  const isMixed = (getValue: (assessment: Assessment) => unknown): boolean =>
    new Set(assessments.map(getValue)).size > 1;
  const notes: string[] = [];
  if (isMixed(({ groundMotion }) => groundMotion === null)) notes.push(t('comparison.note.zone'));
  if (isMixed(({ assessmentYear }) => assessmentYear)) notes.push(t('comparison.note.year'));
  return notes;
}

export function buildComparisonModel(
  assessments: Assessment[],
  translator: Translator,
): ComparisonModel {
  const { t } = translator;
  const buildings = assessments.map((assessment, index) => ({
    assessment,
    letter: 'ABCD'.charAt(index),
    report: buildReportModel(assessment, translator),
  }));
  const factors = FACTOR_KEYS.map((key) => compareFactor(key, buildings, translator));
  return {
    title: t('comparison.title'),
    buildings,
    notes: listNotes(assessments, translator),
    beyondScoreTitle: t('comparison.beyondScore'),
    differences: {
      title: t('comparison.differences.title'),
      rows: findLargestDifferences(factors, translator),
      emptyMessage: t('comparison.differences.none'),
    },
    factors: { title: t('comparison.factors'), hint: t('comparison.factorsHint'), rows: factors },
  };
}
