import { createLogoDrawing } from '../../../graphics/logoDrawing';
import type { Translator } from '../../../i18n/translator';
import { renderDrawing } from './drawingSvg';
import {
  COLORS,
  createFixedHeightElement,
  createRow,
  createSecondaryText,
  createText,
  type PdfElement,
} from './elements';
import { type Html, html } from './html';
import { paginateSections, type Section } from './pagination';

// A4 is 793.7 by 1122.5 CSS pixels. iOS scales the document's width to the paper's, and a section
// as tall as the paper would then spill onto a blank sheet.
const PAGE_WIDTH = 793;
const PAGE_HEIGHT = 1112;
const PADDING = { top: 40, side: 52, bottom: 28 };
const HEADER_HEIGHT = 46;
const FOOTER_HEIGHT = 36;
const LOGO_SIZE = 24;
/** Absorbs a system font that wraps one more line than estimated. */
const RESERVED_HEIGHT = 24;

export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PADDING.side;
export const CONTENT_HEIGHT =
  PAGE_HEIGHT - PADDING.top - PADDING.bottom - HEADER_HEIGHT - FOOTER_HEIGHT - RESERVED_HEIGHT;

// `min-height` lets a page that still overflows continue on another sheet, so no text is lost.
const STYLESHEET = `
  @page { size: A4; margin: 0 }
  :root { color-scheme: only light }
  * { box-sizing: border-box; margin: 0 }
  body {
    width: ${PAGE_WIDTH}px;
    background: ${COLORS.card};
    font-family: -apple-system, Roboto, Noto Sans, sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  svg { display: block }
  section {
    display: flex;
    flex-direction: column;
    min-height: ${PAGE_HEIGHT}px;
    padding: ${PADDING.top}px ${PADDING.side}px ${PADDING.bottom}px;
  }
  section + section { page-break-before: always }
  header { min-height: ${HEADER_HEIGHT}px }
  main { flex: 1 0 auto }
  footer { min-height: ${FOOTER_HEIGHT}px; padding-top: 18px }
`;

export interface DocumentContent {
  /** Also heads each page after the first. */
  title: string;
  /** A page of its own, which must fit within `CONTENT_HEIGHT`. */
  cover?: PdfElement;
  sections: Section[];
}

function createHeader(label: string, { t }: Translator): PdfElement {
  const logo = renderDrawing(createLogoDrawing(), { width: LOGO_SIZE, height: LOGO_SIZE });
  return createRow(
    [
      { width: LOGO_SIZE, content: createFixedHeightElement(logo, LOGO_SIZE) },
      { width: 60, content: createText(t('common.appName'), 'lead') },
      createSecondaryText(label, 'caption', { align: 'end', isIsolated: true }),
    ],
    8,
    'center',
  );
}

function createFooter(page: number, pageCount: number, { t }: Translator): PdfElement {
  const pageNumber = t('pdf.pageNumber', { page, pageCount });
  return createRow(
    [
      createSecondaryText(t('pdf.footer'), 'caption'),
      { width: 160, content: createSecondaryText(pageNumber, 'caption', { align: 'end' }) },
    ],
    16,
  );
}

/** Returns a complete HTML document with one section for each A4 page. */
export function renderDocument(content: DocumentContent, translator: Translator): string {
  const sectionPages = paginateSections(content.sections, CONTENT_WIDTH, CONTENT_HEIGHT);
  const pages = content.cover ? [content.cover, ...sectionPages] : sectionPages;
  const renderPage = (page: PdfElement, index: number): Html => {
    const label = index === 0 ? translator.t('pdf.reportTitle') : content.title;
    const header = createHeader(label, translator);
    const footer = createFooter(index + 1, pages.length, translator);
    return html`<section>
      <header>${header(CONTENT_WIDTH).markup}</header>
      <main>${page(CONTENT_WIDTH).markup}</main>
      <footer>${footer(CONTENT_WIDTH).markup}</footer>
    </section>`;
  };
  return html`<!doctype html>
    <html lang="${translator.language}" dir="${translator.isRtl ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PAGE_WIDTH}" />
        <title>${content.title}</title>
        <style>
          ${STYLESHEET}
        </style>
      </head>
      <body>
        ${pages.map(renderPage)}
      </body>
    </html>`.toString();
}
