import type { KeyValueStorage } from '../services/types';
import { forEachBatch, type ProgressListener } from './batches';
import { assertWithinLimits, type RecordSize } from './limits';
import { decodeRecord, type EncodedRecord, type VerifiedRecord } from './recordCodec';
import { StorageError, withErrorCode } from './storageError';

const KEY_PREFIX = 'building:';

/** Building records over key-value storage, one key each. Callers must not overlap operations. */
export interface RecordTable {
  /** Passes each readable record to `visit`, and returns the ids of the unreadable ones. */
  scan(visit: (record: VerifiedRecord) => void, onProgress?: ProgressListener): Promise<string[]>;
  /** Returns null when no record has `id`; throws when its record is unreadable. */
  read(id: string): Promise<VerifiedRecord | null>;
  /** Throws when writing `records` would exceed a limit. */
  assertCapacity(records: readonly EncodedRecord[]): Promise<void>;
  /** Checks the limits first. After a failure, each record is either whole or unchanged. */
  write(records: readonly EncodedRecord[], onProgress?: ProgressListener): Promise<void>;
  remove(id: string): Promise<void>;
  /** Removes unreadable records too. */
  removeAll(): Promise<void>;
}

function decodeEntry(key: string, text: string | null): VerifiedRecord | null {
  const verified = decodeRecord(text);
  return verified && KEY_PREFIX + verified.record.id === key ? verified : null;
}

function getRecordSize({ assessmentCount, byteLength }: EncodedRecord): RecordSize {
  return { assessmentCount, byteLength };
}

export function createRecordTable(storage: KeyValueStorage): RecordTable {
  // Null until the first scan, and after a failed change, which may have been partly applied.
  let sizeById: Map<string, RecordSize> | null = null;

  async function listKeys(): Promise<string[]> {
    const keys = await withErrorCode('READ_FAILED', storage.getAllKeys());
    return keys.filter((key) => key.startsWith(KEY_PREFIX));
  }

  const scan: RecordTable['scan'] = async (visit, onProgress) => {
    const scannedSizeById = new Map<string, RecordSize>();
    const unreadableIds: string[] = [];
    async function scanBatch(keys: string[]): Promise<void> {
      for (const [key, text] of await withErrorCode('READ_FAILED', storage.multiGet(keys))) {
        const verified = decodeEntry(key, text);
        if (verified) {
          scannedSizeById.set(verified.record.id, getRecordSize(verified.encoded));
          visit(verified);
        } else {
          unreadableIds.push(key.slice(KEY_PREFIX.length));
        }
      }
    }
    await forEachBatch(await listKeys(), scanBatch, onProgress);
    sizeById = scannedSizeById;
    return unreadableIds;
  };

  async function projectSizes(records: readonly EncodedRecord[]): Promise<Map<string, RecordSize>> {
    if (!sizeById) await scan(() => undefined);
    const projectedSizeById = new Map(sizeById);
    for (const record of records) projectedSizeById.set(record.id, getRecordSize(record));
    assertWithinLimits([...projectedSizeById.values()]);
    return projectedSizeById;
  }

  function writeBatch(records: EncodedRecord[]): Promise<void> {
    const entries = records.map(({ id, text }) => [KEY_PREFIX + id, text] as const);
    return withErrorCode('WRITE_FAILED', storage.multiSet(entries));
  }

  return {
    scan,

    async read(id) {
      const key = KEY_PREFIX + id;
      const text = await withErrorCode('READ_FAILED', storage.getItem(key));
      if (text === null) return null;
      const verified = decodeEntry(key, text);
      if (!verified) throw new StorageError('RECORD_UNREADABLE', `Record ${key} is unreadable`);
      return verified;
    },

    async assertCapacity(records) {
      await projectSizes(records);
    },

    async write(records, onProgress) {
      const projectedSizeById = await projectSizes(records);
      sizeById = null;
      await forEachBatch(records, writeBatch, onProgress);
      sizeById = projectedSizeById;
    },

    async remove(id) {
      const previousSizeById = sizeById;
      sizeById = null;
      await withErrorCode('DELETE_FAILED', storage.removeItem(KEY_PREFIX + id));
      previousSizeById?.delete(id);
      sizeById = previousSizeById;
    },

    async removeAll() {
      sizeById = null;
      await forEachBatch(await listKeys(), (keys) =>
        withErrorCode('DELETE_FAILED', storage.multiRemove(keys)),
      );
    },
  };
}
