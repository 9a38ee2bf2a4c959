import { printToFileAsync } from 'expo-print';

import { pdfRenderer } from './pdfRenderer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 3 })),
}));

test('prints A4 pages with no printer margins and no text zoom', async () => {
  await pdfRenderer.render('<p>Report</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

test('returns the URI of the printed file', async () => {
  expect(await pdfRenderer.render('<p>Report</p>')).toBe('file:///cache/Print/1.pdf');
});
