import {
  createSampleHazard,
  SAMPLE_RECORDS,
  SAMPLE_VERSION,
} from '../../dev/sampleData/sampleRecords';
import { compressDataset } from '../../src/datasets/compression';
import { encodeDatasets, type EncodedDatasets, openDatasets } from '../../src/datasets/datasets';
import type { FaultRecord } from '../../src/datasets/faults';
import type { Datasets } from '../../src/datasets/types';
import type { DatasetAssets } from '../../src/services/types';

export interface DatasetOverrides {
  /** Replaces the sample traces. The ids are `f0`, `f1` and so on. */
  faults?: (Pick<FaultRecord, 'coords'> & Partial<FaultRecord>)[];
  /** One PGA, in g, for the whole of Türkiye. */
  pga475?: number;
  version?: string;
}

function encodeFakeDatasets({ faults, pga475 }: DatasetOverrides): EncodedDatasets {
  return encodeDatasets({
    ...SAMPLE_RECORDS,
    faults: (faults ?? SAMPLE_RECORDS.faults).map((fault) => ({
      name: null,
      slipType: 'STRIKE_SLIP',
      slipRateMmPerYear: null,
      ...fault,
    })),
    hazard: pga475 === undefined ? SAMPLE_RECORDS.hazard : createSampleHazard(() => pga475),
  });
}

export function createFakeDatasetAssets(overrides: DatasetOverrides = {}): DatasetAssets {
  const encoded = encodeFakeDatasets(overrides);
  return {
    version: overrides.version ?? SAMPLE_VERSION,
    readCompressed: async (name) => compressDataset(encoded[name]),
  };
}

export function createFakeDatasets(overrides: DatasetOverrides = {}): Datasets {
  return openDatasets(overrides.version ?? SAMPLE_VERSION, encodeFakeDatasets(overrides));
}
