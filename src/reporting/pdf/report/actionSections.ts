import type { Translator } from '../../../i18n/translator';
import type { ActionRow, ActionsSection } from '../../reportTypes';
import {
  addTopMargin,
  COLORS,
  createPanel,
  createRow,
  createTableRow,
  createSecondaryText,
  createStack,
  createText,
  type PdfElement,
} from '../layout/elements';
import { attachToLastBlock, type Section } from '../layout/pagination';
import {
  COLUMN_GAP,
  createCost,
  createHeading,
  createIconTile,
  createNote,
  createShortSection,
} from '../parts';

const COST_COLUMN_WIDTH = 160;
const QUESTION_KEYS = [
  'weakness',
  'drawings',
  'testing',
  'ground',
  'options',
  'meanwhile',
] as const;

export function createActionRow({ icon, tone, title, body, cost, actor }: ActionRow): PdfElement {
  const description = createStack([
    createText(title, 'strong'),
    createSecondaryText(body, 'caption'),
  ]);
  const effort = createStack([createCost(cost), createSecondaryText(actor, 'caption')], 1);
  return createTableRow(
    createRow(
      [createIconTile(icon, tone), description, { width: COST_COLUMN_WIDTH, content: effort }],
      COLUMN_GAP,
    ),
  );
}

export function createRecommendationSections({ title, groups, note }: ActionsSection): Section[] {
  return groups.map((group, index) => {
    const groupTitle = createText(group.title, 'lead', { color: COLORS.primary });
    const rows = group.actions.map(createActionRow);
    return {
      heading: createStack([index === 0 && createHeading(title), groupTitle], 6),
      blocks: index === groups.length - 1 ? attachToLastBlock(rows, createNote(note)) : rows,
    };
  });
}

export function createCostSection({ costTitle, costBands }: ActionsSection): Section {
  const cards = costBands.map((band) =>
    createPanel(createStack([createCost(band), createSecondaryText(band.meaning, 'caption')], 4), {
      paddingX: 11,
      paddingY: 11,
    }),
  );
  return createShortSection(costTitle, [addTopMargin(createRow(cards, 8), 8)]);
}

export function createQuestionsSection({ t, formatNumber }: Translator): Section {
  const rows = QUESTION_KEYS.map((key, index) => {
    const number = createText(formatNumber(index + 1), 'strong', { color: COLORS.primary });
    const question = createText(t(`pdf.question.${key}`), 'body');
    return createTableRow(createRow([{ width: 12, content: number }, question], COLUMN_GAP));
  });
  return createShortSection(t('pdf.questionsTitle'), rows);
}
