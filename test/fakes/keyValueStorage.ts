import type { KeyValueStorage } from '../../src/services/types';

const MEBIBYTE = 1024 * 1024;

/** The size of Android's cursor window. A larger entry is written, but cannot be read. */
const MAX_READABLE_ENTRY_BYTES = 2 * MEBIBYTE;

export interface FakeKeyValueStorage extends KeyValueStorage {
  /** The stored values, for a test to inspect or damage. */
  entries: Map<string, string>;
}

function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** AsyncStorage in memory, with Android's two size limits and iOS's non-atomic `multiSet`. */
export function createFakeKeyValueStorage({
  capacityBytes = 128 * MEBIBYTE,
}: { capacityBytes?: number } = {}): FakeKeyValueStorage {
  const entries = new Map<string, string>();
  const byteLengthByKey = new Map<string, number>();
  let usedBytes = 0;

  function readEntry(key: string): string | null {
    if ((byteLengthByKey.get(key) ?? 0) > MAX_READABLE_ENTRY_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return entries.get(key) ?? null;
  }

  function writeEntry(key: string, value: string): void {
    const byteLength = getByteLength(value);
    const nextUsedBytes = usedBytes - (byteLengthByKey.get(key) ?? 0) + byteLength;
    if (nextUsedBytes > capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    usedBytes = nextUsedBytes;
    byteLengthByKey.set(key, byteLength);
    entries.set(key, value);
  }

  function removeEntry(key: string): void {
    usedBytes -= byteLengthByKey.get(key) ?? 0;
    byteLengthByKey.delete(key);
    entries.delete(key);
  }

  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => readEntry(key),
    multiGet: async (keys) => keys.map((key) => [key, readEntry(key)] as const),
    setItem: async (key, value) => writeEntry(key, value),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => writeEntry(key, value)),
    removeItem: async (key) => removeEntry(key),
    multiRemove: async (keys) => keys.forEach(removeEntry),
  };
}
