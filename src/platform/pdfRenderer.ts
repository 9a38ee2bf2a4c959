import { type FilePrintOptions, printToFileAsync } from 'expo-print';

import type { PdfRenderer } from '../services/types';

// The HTML draws its own page padding. iOS takes the printer's margins from `margins`; Android
// ignores that option and takes them from the HTML's `@page { margin: 0 }`.
const A4_PAGE_OPTIONS: FilePrintOptions = {
  width: 595,
  height: 842,
  margins: { top: 0, right: 0, bottom: 0, left: 0 },
  // Android would otherwise apply the system font scale and overflow the fixed-size pages.
  textZoom: 100,
};

export const pdfRenderer: PdfRenderer = {
  async render(html) {
    const { uri } = await printToFileAsync({ ...A4_PAGE_OPTIONS, html });
    return uri;
  },
};
