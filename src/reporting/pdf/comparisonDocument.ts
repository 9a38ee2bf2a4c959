import { createBuildingDrawing } from '../../graphics/buildingDrawing';
import type { Translator } from '../../i18n/translator';
import type { Assessment } from '../../risk/assessment';
import { LIGHT_ILLUSTRATION_COLORS } from '../../theme/illustrationColors';
import {
  buildComparisonModel,
  type ComparedBuilding,
  type ComparisonModel,
} from '../comparisonModel';
import type { FactorRow } from '../reportTypes';
import { createClosingSections } from './closingSections';
import { renderDocument } from './layout/document';
import { renderDrawing } from './layout/drawingSvg';
import {
  addTopMargin,
  COLORS,
  createPanel,
  createRow,
  createTableRow,
  createSecondaryText,
  createStack,
  createText,
  getTextWidth,
  type PdfElement,
} from './layout/elements';
import { html } from './layout/html';
import { attachToLastBlock, type Section } from './layout/pagination';
import {
  COLUMN_GAP,
  createBar,
  createCaution,
  createColumnLabel,
  createHeading,
  createIconTile,
  createNote,
  createNotice,
  createParagraph,
  createPill,
  createReasonList,
  createTableHeader,
} from './parts';

const THUMBNAIL_HEIGHT = 120;
const FACTOR_COLUMN_WIDTH = 166;

function createName({ letter, report }: ComparedBuilding, variant: 'strong' | 'label'): PdfElement {
  const letterText = createText(letter, 'caption', { color: COLORS.card, align: 'center' });
  const badge = createPanel(letterText, { background: COLORS.text, paddingX: 0, paddingY: 0 });
  const name = createText(report.name, variant, { isIsolated: true });
  // The stack keeps the badge from stretching beside a name of several lines.
  return createRow([{ width: 18, content: createStack([badge]) }, name], 6);
}

function createThumbnail({ input }: Assessment): PdfElement {
  return (width) => {
    const size = { width, height: THUMBNAIL_HEIGHT };
    const drawing = createBuildingDrawing(input, 'thumbnail', size, LIGHT_ILLUSTRATION_COLORS);
    return {
      markup: html`<div style="border-radius:10px;overflow:hidden">${renderDrawing(drawing)}</div>`,
      height: THUMBNAIL_HEIGHT,
    };
  };
}

function createBuildingCard(building: ComparedBuilding, { t }: Translator): PdfElement {
  const { score, referral, countryName, date } = building.report;
  const content = createStack(
    [
      createThumbnail(building.assessment),
      createRow(
        [
          {
            width: getTextWidth(score.valueText, 'title'),
            content: createText(score.valueText, 'title'),
          },
          createPill(score.bandLabel, score.band, 'label'),
        ],
        2,
        'center',
      ),
      createName(building, 'strong'),
      createSecondaryText(`${countryName} · ${date}`, 'caption'),
      referral.level &&
        createCaution(t(`terms.referral.${referral.level}`), referral.tone, referral.icon),
    ],
    6,
  );
  return createPanel(content, {
    background: COLORS.card,
    borderColor: COLORS.border,
    paddingX: 8,
    paddingY: 8,
  });
}

function createOverviewSection(model: ComparisonModel, translator: Translator): Section {
  const cards = model.buildings.map((building) => createBuildingCard(building, translator));
  const content = createStack(
    [
      createRow(cards, 8),
      ...model.notes.map((note) => createCaution(note)),
      createText(translator.t('common.disclaimer'), 'label'),
    ],
    10,
  );
  return { heading: createText(model.title, 'title'), blocks: [addTopMargin(content, 10)] };
}

function createReferralBlock(building: ComparedBuilding): PdfElement {
  const { referral, score } = building.report;
  const content = createStack(
    [
      createName(building, 'strong'),
      createNotice(referral, createReasonList(referral, referral.reasons)),
      ...score.cautions.map((caution) => createCaution(caution)),
    ],
    5,
  );
  return addTopMargin(content, 12);
}

function createDifferencesSection({ differences }: ComparisonModel): Section {
  const rows = differences.rows.map(({ icon, label, highest, lowest }) => {
    const description = createStack([
      createText(label, 'strong'),
      createSecondaryText(highest, 'caption'),
      createSecondaryText(lowest, 'caption'),
    ]);
    return createTableRow(createRow([createIconTile(icon, 'PRIMARY'), description], COLUMN_GAP));
  });
  return {
    heading: createHeading(differences.title),
    blocks: [rows.length > 0 ? createStack(rows) : createParagraph(differences.emptyMessage)],
  };
}

function createFactorCell(row: FactorRow): PdfElement {
  return createStack(
    [
      createText(row.subScoreText, 'strong'),
      row.included && createBar(row.subScore, row.tone),
      createSecondaryText(row.value, 'caption'),
    ],
    3,
  );
}

function createFactorsSection({ buildings, factors }: ComparisonModel, { t }: Translator): Section {
  const header = createTableHeader([
    { width: FACTOR_COLUMN_WIDTH, content: createColumnLabel(t('pdf.column.factor')) },
    ...buildings.map((building) => createName(building, 'label')),
  ]);
  const rows = factors.rows.map(({ icon, label, cells }) => {
    const factor = createRow(
      [createIconTile(icon, 'NEUTRAL'), createText(label, 'label')],
      8,
      'center',
    );
    const columns = [
      { width: FACTOR_COLUMN_WIDTH, content: factor },
      ...cells.map(({ row }) => createFactorCell(row)),
    ];
    return createTableRow(createRow(columns, COLUMN_GAP));
  });
  return {
    heading: createHeading(factors.title, header),
    blocks: attachToLastBlock(rows, createNote(factors.hint)),
  };
}

export function renderComparisonHtml(assessments: Assessment[], translator: Translator): string {
  const model = buildComparisonModel(assessments, translator);
  const reports = model.buildings.map(({ report }) => report);
  const sections = [
    createOverviewSection(model, translator),
    createDifferencesSection(model),
    {
      heading: createHeading(model.beyondScoreTitle),
      blocks: model.buildings.map(createReferralBlock),
    },
    createFactorsSection(model, translator),
    ...createClosingSections(reports, translator),
  ];
  return renderDocument({ title: model.title, sections }, translator);
}
