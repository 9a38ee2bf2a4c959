import { z } from 'zod';

import { timestampSchema } from './assessmentSchema';
import { forEachBatch, type ProgressListener } from './batches';
import { mergeRecords } from './buildingRecord';
import { tryParseJson } from './json';
import { assertAtMost, MAX_BUILDINGS } from './limits';
import {
  type EncodedRecord,
  encodeRecord,
  importRecord,
  SCHEMA_VERSION,
  type VerifiedRecord,
} from './recordCodec';
import { StorageError } from './storageError';

const FORMAT_NAME = 'basalt-backup';

export interface Backup {
  /** ISO 8601. */
  createdAt: string;
  /** One for each building id. */
  records: VerifiedRecord[];
  /** Entries that are damaged or were edited. */
  damagedRecordCount: number;
}

const versionSchema = z.object({ format: z.literal(FORMAT_NAME), schemaVersion: z.number() });

const contentSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  createdAt: timestampSchema,
  buildings: z.array(z.unknown()),
});

export function serializeBackup(records: readonly EncodedRecord[], createdAt: Date): string {
  const header = `"format":"${FORMAT_NAME}","schemaVersion":${SCHEMA_VERSION},"createdAt":"${createdAt.toISOString()}"`;
  return `{${header},"buildings":[\n${records.map(({ text }) => text).join(',\n')}\n]}\n`;
}

function parseContent(text: string): z.infer<typeof contentSchema> {
  // trimStart also removes a byte-order mark, which JSON.parse rejects.
  const json = tryParseJson(text.trimStart());
  const version = versionSchema.safeParse(json);
  if (version.success && version.data.schemaVersion > SCHEMA_VERSION) {
    throw new StorageError(
      'BACKUP_NEWER',
      `Backup has schemaVersion ${version.data.schemaVersion}`,
    );
  }
  const content = contentSchema.safeParse(json);
  if (version.success && content.success) return content.data;
  if (text.includes(`"${FORMAT_NAME}"`)) {
    throw new StorageError('BACKUP_MALFORMED', 'Backup is truncated or has an invalid header');
  }
  throw new StorageError('BACKUP_UNRECOGNIZED', `File does not have format "${FORMAT_NAME}"`);
}

function mergeDuplicates(first: VerifiedRecord, second: VerifiedRecord): VerifiedRecord {
  const record = mergeRecords(first.record, second.record);
  return { record, encoded: encodeRecord(record) };
}

/** Validates each entry alone, so that a damaged one does not prevent restoring the others. */
export async function parseBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
  const { createdAt, buildings } = parseContent(text);
  assertAtMost(buildings.length, MAX_BUILDINGS, 'BUILDING_LIMIT');

  const recordById = new Map<string, VerifiedRecord>();
  let damagedRecordCount = 0;
  async function importBatch(entries: unknown[]): Promise<void> {
    for (const entry of entries) {
      const verified = importRecord(entry);
      if (verified) {
        const duplicate = recordById.get(verified.record.id);
        recordById.set(
          verified.record.id,
          duplicate ? mergeDuplicates(duplicate, verified) : verified,
        );
      } else {
        damagedRecordCount += 1;
      }
    }
    // Validation awaits no I/O, so the interface would otherwise freeze until it ends.
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  await forEachBatch(buildings, importBatch, onProgress);
  return { createdAt, records: [...recordById.values()], damagedRecordCount };
}
