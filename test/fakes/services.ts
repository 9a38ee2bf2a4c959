import type {
  DocumentPicker,
  PdfRenderer,
  Services,
  SharingService,
} from '../../src/services/types';
import { createFakeAdSlot, type FakeAdSlot } from './adSlot';
import { createFakeDatasetAssets } from './datasetAssets';
import { createFakeFiles } from './files';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeLayoutDirection, type FakeLayoutDirection } from './layoutDirection';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeNetwork, type FakeNetwork } from './network';

const INITIAL_DATE = '2027-01-10T12:00:00.000Z';

export interface FakeServices extends Services {
  location: FakeLocation;
  adSlot: FakeAdSlot;
  network: FakeNetwork;
  keyValueStorage: ReturnType<typeof createFakeKeyValueStorage>;
  files: ReturnType<typeof createFakeFiles>;
  /** Writes the HTML itself as the content of the returned file. */
  pdfRenderer: jest.Mocked<PdfRenderer>;
  sharing: jest.Mocked<SharingService>;
  /** The user cancels unless the test supplies a result with `mockResolvedValueOnce`. */
  documentPicker: jest.Mocked<DocumentPicker>;
  layoutDirection: FakeLayoutDirection;
  /** The clock does not advance between calls of this method. */
  setCurrentDate(isoDate: string): void;
}

/** An online phone without a Maps key, with location permission and an 18 m fix in Avcılar. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const files = overrides.files ?? createFakeFiles();
  let currentDate = INITIAL_DATE;
  let idCount = 0;
  let pdfCount = 0;

  async function renderPdf(html: string): Promise<string> {
    pdfCount += 1;
    const fileUri = files.joinPath(files.cacheDirectory, 'Print', `${pdfCount}.pdf`);
    await files.write(fileUri, html);
    return fileUri;
  }

  return {
    location: createFakeLocation(),
    TileMap: null,
    adSlot: createFakeAdSlot(),
    network: createFakeNetwork(),
    keyValueStorage: createFakeKeyValueStorage(),
    files,
    datasetAssets: overrides.datasetAssets ?? createFakeDatasetAssets(),
    pdfRenderer: { render: jest.fn(renderPdf) },
    sharing: { share: jest.fn().mockResolvedValue(undefined) },
    documentPicker: { pickDocument: jest.fn().mockResolvedValue(null) },
    layoutDirection: createFakeLayoutDirection(),
    getCurrentDate: () => new Date(currentDate),
    setCurrentDate(isoDate) {
      currentDate = isoDate;
    },
    createId() {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
    ...overrides,
  };
}
