import { createFakeFiles, type FakeFiles } from '../../test/fakes/files';
import { clearPdfCache, getOrCreatePdf, type PdfCacheKey, removeCachedPdfs } from './pdfCache';

const TEMPORARY_URI = 'file:///cache/Print/1.pdf';

let files: FakeFiles;
let renderPdf: jest.Mock<Promise<string>, []>;

function cachePdf(overrides: Partial<PdfCacheKey> = {}): Promise<string> {
  const key = { buildingIds: ['a'], versionParts: ['1'], fileName: 'Report.pdf', ...overrides };
  return getOrCreatePdf(files, key, renderPdf);
}

beforeEach(() => {
  files = createFakeFiles();
  renderPdf = jest.fn(async () => {
    await files.write(TEMPORARY_URI, 'pdf');
    return TEMPORARY_URI;
  });
});

test('renders once for the same key', async () => {
  expect(await cachePdf()).toBe(await cachePdf());
  expect(renderPdf).toHaveBeenCalledTimes(1);
});

test('a new version replaces the cached file', async () => {
  await cachePdf();
  const fileUri = await cachePdf({ versionParts: ['2'] });
  expect([...files.contents.keys()]).toEqual([fileUri]);
});

test('a move that fails midway leaves no file', async () => {
  jest.spyOn(files, 'move').mockImplementation(async (_sourceUri, destinationUri) => {
    await files.write(destinationUri, 'p');
    throw new Error('ENOSPC');
  });
  await expect(cachePdf()).rejects.toThrow('ENOSPC');
  expect(files.contents.size).toBe(0);
});

test('removing a building removes its report and its comparisons, and nothing else', async () => {
  await cachePdf({ buildingIds: ['a'] });
  await cachePdf({ buildingIds: ['b', 'a', 'c'] });
  const otherUri = await cachePdf({ buildingIds: ['ab', 'c'] });
  await removeCachedPdfs(files, 'a');
  expect([...files.contents.keys()]).toEqual([otherUri]);
});

test.each([
  ['removing a building', () => removeCachedPdfs(files, 'a')],
  ['clearing the cache', () => clearPdfCache(files)],
])('%s also removes the output of an interrupted render', async (_title, removePdfs) => {
  await cachePdf();
  await renderPdf();
  await removePdfs();
  expect(files.contents.size).toBe(0);
});
