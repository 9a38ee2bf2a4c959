import type { Translator } from '../../../i18n/translator';
import type { AnswerRow, FactorRow, ReportModel } from '../../reportTypes';
import {
  addTopMargin,
  type Column,
  createRow,
  createTableRow,
  createSecondaryText,
  createStack,
  createText,
  EMPTY_ELEMENT,
  type PdfElement,
} from '../layout/elements';
import { attachToLastBlock, type Section } from '../layout/pagination';
import {
  COLUMN_GAP,
  createBar,
  createBullet,
  createColumnLabel,
  createHeading,
  createIconTile,
  createPill,
  createTableHeader,
  createValueCards,
} from '../parts';

const ANSWER_LABEL_WIDTH = 170;

export function createFindingsSection(reasons: string[], { t }: Translator): Section {
  return {
    heading: createHeading(t('pdf.moreFindingsTitle')),
    blocks: reasons.map((reason) => addTopMargin(createBullet(reason, 'body'), 4)),
  };
}

function createFactorColumns(
  factor: PdfElement,
  value: PdfElement,
  subScore: PdfElement,
  weight: PdfElement,
): Column[] {
  return [
    factor,
    { width: 132, content: value },
    { width: 96, content: subScore },
    { width: 78, content: weight },
  ];
}

function createFactorRow(row: FactorRow): PdfElement {
  const description = createStack([
    createText(row.label, 'strong'),
    createSecondaryText(row.explanation, 'caption'),
  ]);
  const columns = createFactorColumns(
    createRow([createIconTile(row.icon, row.tone), description], COLUMN_GAP),
    createText(row.value, 'body'),
    createStack(
      [createText(row.subScoreText, 'strong'), row.included && createBar(row.subScore, row.tone)],
      4,
    ),
    createText(row.weightText, 'body', { align: 'end' }),
  );
  return createTableRow(createRow(columns, COLUMN_GAP));
}

export function createFactorsSection({ factors, score }: ReportModel, { t }: Translator): Section {
  const header = createFactorColumns(
    createColumnLabel(t('pdf.column.factor')),
    createColumnLabel(t('pdf.column.value')),
    createColumnLabel(t('method.subScore')),
    createColumnLabel(t('pdf.column.weight'), { align: 'end' }),
  );
  const totals = [
    ...score.shares.map(({ label, pointsText }) => ({ label, value: pointsText })),
    { label: score.title, value: `${score.valueText} · ${score.bandLabel}` },
  ];
  return {
    heading: createHeading(factors.title, createTableHeader(header)),
    blocks: attachToLastBlock(factors.rows.map(createFactorRow), createValueCards(totals)),
  };
}

/** Each line of the notes is a block, because 500 characters can be more lines than a page holds. */
function createAnswerRows({ label, value, isAssumed }: AnswerRow): PdfElement[] {
  const lines = value.split(/[\r\n]/).filter((line) => line.trim() !== '');
  return lines.map((line, index) => {
    const labelElement = index === 0 ? createSecondaryText(label, 'body') : EMPTY_ELEMENT;
    const valueElement = isAssumed
      ? createPill(line, 'MODERATE', 'label')
      : createText(line, 'body', { isIsolated: true });
    const row = createRow(
      [{ width: ANSWER_LABEL_WIDTH, content: labelElement }, valueElement],
      COLUMN_GAP,
      isAssumed ? 'center' : 'stretch',
    );
    return index === lines.length - 1 ? createTableRow(row, 5) : addTopMargin(row, 5);
  });
}

export function createAnswersSection({ answers }: ReportModel): Section {
  return { heading: createHeading(answers.title), blocks: answers.rows.flatMap(createAnswerRows) };
}
