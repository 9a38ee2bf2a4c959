const BATCH_SIZE = 100;

/** Receives the completed share of an operation, from 0 to 1. */
export type ProgressListener = (ratio: number) => void;

/** Passes `items` to `processBatch` in consecutive slices, and reports progress after each. */
export async function forEachBatch<T>(
  items: readonly T[],
  processBatch: (batch: T[]) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const end = Math.min(start + BATCH_SIZE, items.length);
    await processBatch(items.slice(start, end));
    onProgress?.(end / items.length);
  }
}
