import type { Translator } from '../../i18n/translator';
import { buildAnswerRows } from '../../reporting/answerRows';
import type { AnswerRow } from '../../reporting/reportTypes';
import type { Assessment } from '../../risk/assessment';
import type { BuildingInput } from '../../risk/building';

/** Notes and checklists are too long to quote in full, and a GPS accuracy is not an answer. */
const UNQUOTED_ANSWERS: readonly AnswerRow['key'][] = [
  'notes',
  'irregularities',
  'warningSigns',
  'accuracyM',
];

function listFindings(
  { irregularities, warningSigns }: BuildingInput,
  { t }: Translator,
): string[] {
  return [
    ...warningSigns.map((key) => t(`terms.warningSign.${key}`)),
    ...irregularities.map((key) => t(`terms.irregularity.${key}`)),
  ];
}

function listFindingChanges(
  current: BuildingInput,
  previous: BuildingInput,
  translator: Translator,
): string[] {
  const { t, formatList } = translator;
  const after = listFindings(current, translator);
  const before = listFindings(previous, translator);
  const added = after.filter((finding) => !before.includes(finding));
  const removed = before.filter((finding) => !after.includes(finding));

  const changes: string[] = [];
  if (added.length > 0) changes.push(t('history.change.added', { items: formatList(added) }));
  if (removed.length > 0) changes.push(t('history.change.removed', { items: formatList(removed) }));
  return changes;
}

function listAnswerChanges(
  current: BuildingInput,
  previous: BuildingInput,
  translator: Translator,
): string[] {
  const previousRows = buildAnswerRows(previous, translator);
  return buildAnswerRows(current, translator)
    .filter(({ key }) => !UNQUOTED_ANSWERS.includes(key))
    .flatMap(({ key, label, value: after }) => {
      const before = previousRows.find((row) => row.key === key)?.value ?? after;
      return before === after
        ? []
        : translator.t('history.change.answer', { label, before, after });
    });
}

/** Returns at least one line. `previous` is undefined for a building's first assessment. */
export function listChanges(
  current: Assessment,
  previous: Assessment | undefined,
  translator: Translator,
): string[] {
  const { t } = translator;
  if (!previous) return [t('history.change.first')];

  const changes = [
    ...listAnswerChanges(current.input, previous.input, translator),
    ...listFindingChanges(current.input, previous.input, translator),
  ];
  if (current.input.name !== previous.input.name) {
    changes.push(t('history.change.name', { name: previous.input.name }));
  }
  if (current.input.notes !== previous.input.notes) changes.push(t('history.change.notes'));
  if (current.assessmentYear !== previous.assessmentYear) {
    changes.push(t('history.change.year', { year: current.assessmentYear }));
  }
  if (current.datasetVersion !== previous.datasetVersion) changes.push(t('history.change.dataset'));
  return changes.length > 0 ? changes : [t('history.change.none')];
}

/** Returns null when there is no earlier score or it is the same. */
export function describeScoreChange(
  current: Assessment,
  previous: Assessment | undefined,
  { t }: Translator,
): string | null {
  if (!previous || previous.score === current.score) return null;
  const count = Math.abs(current.score - previous.score);
  const isHigher = current.score > previous.score;
  return t(isHigher ? 'history.change.scoreUp' : 'history.change.scoreDown', { count });
}
