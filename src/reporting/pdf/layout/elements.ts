import { LIGHT_COLORS } from '../../../theme/colors';
import { type Html, html } from './html';
import { estimateLineCount, estimateTextWidth, type Font } from './textMetrics';

/** Markup with its estimated height. Both come from the same numbers, in CSS pixels. */
export interface Fragment {
  markup: Html;
  height: number;
}

/** A part of a page, laid out once its width is known. */
export type PdfElement = (width: number) => Fragment;

type OptionalElement = PdfElement | false | null;

/** Paper is white, whatever the app's theme. */
export const COLORS = LIGHT_COLORS;

const TEXT_STYLES = {
  title: { size: 28, lineHeight: 36, isBold: true },
  heading: { size: 18, lineHeight: 26, isBold: true },
  lead: { size: 14, lineHeight: 20, isBold: true },
  strong: { size: 12.5, lineHeight: 18, isBold: true },
  body: { size: 12.5, lineHeight: 18 },
  label: { size: 11, lineHeight: 16, isBold: true },
  caption: { size: 11, lineHeight: 16 },
} satisfies Record<string, Font & { lineHeight: number }>;

export type TextVariant = keyof typeof TEXT_STYLES;

export interface TextOptions {
  color?: string;
  align?: 'start' | 'center' | 'end';
  /** For names and notes, which may run in another direction than the document. */
  isIsolated?: boolean;
}

export function createText(
  text: string,
  variant: TextVariant,
  options: TextOptions = {},
): PdfElement {
  const { color = COLORS.text, align = 'start', isIsolated } = options;
  const font: Font & { lineHeight: number } = TEXT_STYLES[variant];
  const style = `font-size:${font.size}px;line-height:${font.lineHeight}px;font-weight:${font.isBold ? 600 : 400};color:${color};text-align:${align}`;
  const content = isIsolated ? html`<bdi>${text}</bdi>` : text;
  return (width) => ({
    markup: html`<p style="${style}">${content}</p>`,
    height: estimateLineCount(text, font, width) * font.lineHeight,
  });
}

export function createSecondaryText(
  text: string,
  variant: TextVariant,
  options: TextOptions = {},
): PdfElement {
  return createText(text, variant, { color: COLORS.secondaryText, ...options });
}

/** The width at which `text` stays on one line. */
export function getTextWidth(text: string, variant: TextVariant): number {
  return Math.ceil(estimateTextWidth(text, TEXT_STYLES[variant])) + 2;
}

/** For graphics, whose height does not depend on a font. */
export function createFixedHeightElement(markup: Html, height: number): PdfElement {
  return () => ({ markup: html`<div style="height:${height}px">${markup}</div>`, height });
}

export function createStack(children: OptionalElement[], gap = 0): PdfElement {
  return (width) => {
    const fragments = children.flatMap((child) => (child ? [child(width)] : []));
    const items = fragments.map(
      ({ markup }, index) =>
        html`<div style="padding-top:${index === 0 ? 0 : gap}px">${markup}</div>`,
    );
    return {
      markup: html`${items}`,
      height: fragments.reduce(
        (sum, { height }, index) => sum + height + (index === 0 ? 0 : gap),
        0,
      ),
    };
  };
}

/** A column without a `width` takes an equal share of what the others leave. */
export type Column = PdfElement | { width: number; content: PdfElement };

export function createRow(
  columns: Column[],
  gap: number,
  align: 'stretch' | 'center' = 'stretch',
): PdfElement {
  return (rowWidth) => {
    const fixedWidths = columns.flatMap((column) => ('width' in column ? [column.width] : []));
    const freeWidth = fixedWidths.reduce(
      (rest, width) => rest - width,
      rowWidth - gap * (columns.length - 1),
    );
    const sharedWidth = freeWidth / (columns.length - fixedWidths.length);
    const cells = columns.map((column) => {
      const { width, content } =
        'width' in column ? column : { width: sharedWidth, content: column };
      const { markup, height } = content(width);
      return { height, markup: html`<div style="flex:none;width:${width}px">${markup}</div>` };
    });
    const style = `display:flex;gap:${gap}px;align-items:${align}`;
    return {
      markup: html`<div style="${style}">${cells.map(({ markup }) => markup)}</div>`,
      height: Math.max(...cells.map(({ height }) => height)),
    };
  };
}

export const EMPTY_ELEMENT = createStack([]);

/** Fills rows of `columnCount` equal columns in reading order. */
export function createGrid(
  children: PdfElement[],
  columnCount: number,
  rowGap: number,
  columnGap: number,
): PdfElement {
  const rows = Array.from({ length: Math.ceil(children.length / columnCount) }, (_, rowIndex) =>
    createRow(
      Array.from(
        { length: columnCount },
        (_unused, index) => children[rowIndex * columnCount + index] ?? EMPTY_ELEMENT,
      ),
      columnGap,
    ),
  );
  return createStack(rows, rowGap);
}

interface PanelOptions {
  background?: string;
  borderColor?: string;
  paddingX?: number;
  paddingY?: number;
}

/** A rounded card. In a row it stretches to the height of the tallest column. */
export function createPanel(content: PdfElement, options: PanelOptions = {}): PdfElement {
  const {
    background = COLORS.background,
    borderColor = background,
    paddingX = 16,
    paddingY = 13,
  } = options;
  const style = `height:100%;padding:${paddingY}px ${paddingX}px;border:1px solid ${borderColor};border-radius:16px;background:${background}`;
  return (width) => {
    const { markup, height } = content(width - 2 * (paddingX + 1));
    return {
      markup: html`<div style="${style}">${markup}</div>`,
      height: height + 2 * (paddingY + 1),
    };
  };
}

/** A table row, with a rule under it. */
export function createTableRow(
  content: PdfElement,
  paddingY = 7,
  color = COLORS.border,
): PdfElement {
  const style = `padding:${paddingY}px 0;border-bottom:1px solid ${color}`;
  return (width) => {
    const { markup, height } = content(width);
    return {
      markup: html`<div style="${style}">${markup}</div>`,
      height: height + 2 * paddingY + 1,
    };
  };
}

export function addTopMargin(content: PdfElement, margin: number): PdfElement {
  return createStack([EMPTY_ELEMENT, content], margin);
}
