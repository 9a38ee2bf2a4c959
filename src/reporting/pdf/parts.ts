import { COST_BANDS } from '../../risk/recommendationCatalog';
import type { Tone } from '../../theme/colors';
import { REFERRAL_ICONS, type ReportIcon } from '../reportIcons';
import type { CostBandRow, LabelledValue, ReportNotice } from '../reportTypes';
import iconOutlines from './iconOutlines.json';
import {
  addTopMargin,
  COLORS,
  type Column,
  createFixedHeightElement,
  createPanel,
  createRow,
  createTableRow,
  createSecondaryText,
  createStack,
  createText,
  EMPTY_ELEMENT,
  getTextWidth,
  type PdfElement,
  type TextOptions,
  type TextVariant,
} from './layout/elements';
import { html } from './layout/html';
import type { Section } from './layout/pagination';

const TILE_SIZE = 32;
const MAX_SINGLE_COLUMN_REASONS = 3;
export const COLUMN_GAP = 12;

/** `npm run icons:build` adds the outline of a new report icon. */
const ICON_OUTLINES: Record<ReportIcon, string> = iconOutlines;

function createIcon(icon: ReportIcon, size: number, color: string): Column {
  const svg = html`<svg width="${size}" height="${size}" viewBox="0 0 24 24">
    <path d="${ICON_OUTLINES[icon]}" fill="${color}" />
  </svg>`;
  return { width: size, content: createFixedHeightElement(svg, size) };
}

export function createIconTile(icon: ReportIcon, tone: Tone): Column {
  const { text, tint } = COLORS.tones[tone];
  const svg = html`<svg width="${TILE_SIZE}" height="${TILE_SIZE}" viewBox="-8 -8 40 40">
    <rect x="-8" y="-8" width="40" height="40" rx="12" fill="${tint}" />
    <path d="${ICON_OUTLINES[icon]}" fill="${text}" />
  </svg>`;
  return { width: TILE_SIZE, content: createFixedHeightElement(svg, TILE_SIZE) };
}

export function createPill(label: string, tone: Tone, variant: TextVariant): PdfElement {
  const { text, tint } = COLORS.tones[tone];
  const paddingX = 11;
  const pill = createPanel(createText(label, variant, { color: text, align: 'center' }), {
    background: tint,
    paddingX,
    paddingY: 3,
  });
  const preferredWidth = getTextWidth(label, variant) + 2 * (paddingX + 1);
  return (width) =>
    createRow([{ width: Math.min(width, preferredWidth), content: pill }], 0)(width);
}

/** A horizontal bar that is filled to `percent`. */
export function createBar(percent: number, tone: Tone): PdfElement {
  const shape = 'height:6px;border-radius:3px';
  const trackStyle = `${shape};background:${COLORS.border}`;
  const fillStyle = `${shape};width:${percent}%;background:${COLORS.tones[tone].fill}`;
  return createFixedHeightElement(
    html`<div style="${trackStyle}"><div style="${fillStyle}"></div></div>`,
    6,
  );
}

export function createCost({ level, label }: CostBandRow): PdfElement {
  const dots = COST_BANDS.map((_, index) => {
    const style = `width:7px;height:7px;border-radius:4px;border:1px solid ${COLORS.secondaryText};background:${index < level ? COLORS.text : 'none'}`;
    return html`<div style="${style}"></div>`;
  });
  const meter = html`<div style="display:flex;gap:2px;padding-top:5px">${dots}</div>`;
  return createRow(
    [{ width: 34, content: createFixedHeightElement(meter, 16) }, createText(label, 'label')],
    6,
  );
}

export function createBullet(
  text: string,
  variant: TextVariant,
  options?: TextOptions,
): PdfElement {
  return createRow(
    [{ width: 6, content: createText('•', variant, options) }, createText(text, variant, options)],
    6,
  );
}

export function createNotice(
  { icon, tone, title, body }: ReportNotice,
  details?: PdfElement,
): PdfElement {
  const { text: color, tint, fill } = COLORS.tones[tone];
  const content = createStack(
    [createText(title, 'lead', { color }), createText(body, 'body', { color }), details ?? null],
    3,
  );
  return createPanel(createRow([createIcon(icon, 22, color), content], 10), {
    background: tint,
    borderColor: fill,
  });
}

export function createReasonList({ tone }: ReportNotice, reasons: string[]): PdfElement {
  const isCompact = reasons.length > MAX_SINGLE_COLUMN_REASONS;
  const bullets = reasons.map((reason) =>
    createBullet(reason, isCompact ? 'caption' : 'body', { color: COLORS.tones[tone].text }),
  );
  if (!isCompact) return createStack(bullets, 2);
  const middleIndex = Math.ceil(bullets.length / 2);
  return createRow(
    [createStack(bullets.slice(0, middleIndex), 2), createStack(bullets.slice(middleIndex), 2)],
    16,
  );
}

export function createCaution(
  text: string,
  tone: Tone = 'MODERATE',
  icon: ReportIcon = REFERRAL_ICONS.ADVISED,
): PdfElement {
  const color = COLORS.tones[tone].text;
  return createRow([createIcon(icon, 16, color), createText(text, 'label', { color })], 6);
}

export function createHeading(title: string, tableHeader?: PdfElement): PdfElement {
  return createStack([createText(title, 'heading'), tableHeader ?? EMPTY_ELEMENT], 2);
}

export function createTableHeader(columns: Column[]): PdfElement {
  return createTableRow(createRow(columns, COLUMN_GAP), 5, COLORS.controlBorder);
}

export function createColumnLabel(label: string, options?: TextOptions): PdfElement {
  return createSecondaryText(label, 'label', options);
}

export function createParagraph(text: string): PdfElement {
  return addTopMargin(createText(text, 'body'), 6);
}

export function createNote(text: string): PdfElement {
  return addTopMargin(createSecondaryText(text, 'caption'), 8);
}

/** A section that is never split across pages. */
export function createShortSection(
  title: string,
  children: (PdfElement | false | null)[],
): Section {
  return { heading: createHeading(title), blocks: [createStack(children)] };
}

export function createValueCards(values: LabelledValue[]): PdfElement {
  const cards = values.map(({ label, value }) =>
    createPanel(createStack([createSecondaryText(label, 'caption'), createText(value, 'lead')]), {
      paddingY: 8,
    }),
  );
  return addTopMargin(createRow(cards, 8), 10);
}
