import type { Translator } from '../../i18n/translator';
import { buildAnswerRows } from '../../reporting/answerRows';
import type { Assessment } from '../../risk/assessment';
import type { BuildingInput } from '../../risk/building';

function listAnswerChanges(
  current: BuildingInput,
  previous: BuildingInput,
  translator: Translator,
): string[] {
  const previousRows = buildAnswerRows(previous, translator);
  // Notes are too long to quote, and a new GPS accuracy is not an answer.
  return buildAnswerRows(current, translator)
    .filter(({ key }) => key !== 'notes' && key !== 'accuracyM')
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

  const changes = listAnswerChanges(current.input, previous.input, translator);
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
