import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/geoArbitraries';
import { compressDataset, decompressDataset } from './compression';

/** Incompressible, so that it spans several chunks. */
const LARGE_CONTENT = new Uint8Array(
  createHash('shake256', { outputLength: 200_000 }).update('seed').digest(),
);

describe('dataset compression', () => {
  it('round-trips any bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 2000, size: 'max' }), async (bytes) => {
        expect([...(await decompressDataset(compressDataset(bytes)))]).toEqual([...bytes]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('round-trips content of several chunks', async () => {
    const bytes = await decompressDataset(compressDataset(LARGE_CONTENT));
    expect(Buffer.compare(bytes, LARGE_CONTENT)).toBe(0);
  });

  it('lets a timer run before it finishes', async () => {
    const compressed = compressDataset(LARGE_CONTENT);
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);
    await decompressDataset(compressed);
    expect(onTimer).toHaveBeenCalled();
  });

  it('rejects a truncated asset', async () => {
    const truncated = compressDataset(LARGE_CONTENT).subarray(0, 100_000);
    await expect(decompressDataset(truncated)).rejects.toThrow('unexpected EOF');
  });
});
