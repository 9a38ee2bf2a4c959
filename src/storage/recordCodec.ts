import { buf as computeCrc32 } from 'crc-32';
import { z } from 'zod';

import { assessmentSchema, idSchema } from './assessmentSchema';
import type { BuildingRecord } from './buildingRecord';
import { tryParseJson } from './json';
import type { RecordSize } from './limits';

export const SCHEMA_VERSION = 1;

/** A record as the JSON text that both storage and backups hold. */
export interface EncodedRecord extends RecordSize {
  id: string;
  text: string;
}

export interface VerifiedRecord {
  record: BuildingRecord;
  encoded: EncodedRecord;
}

const recordSchema: z.ZodType<BuildingRecord> = z.object({
  id: idSchema,
  assessments: z.tuple([assessmentSchema], assessmentSchema),
});

const importedEnvelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  checksum: z.int(),
  building: recordSchema,
});

// A record passes `recordSchema` before it is stored, and its checksum proves that it has not
// changed since. Start-up therefore skips the field-by-field check, which costs several times more.
const storedEnvelopeSchema = importedEnvelopeSchema.extend({
  building: z.custom<BuildingRecord>(
    (value) =>
      typeof value === 'object' &&
      value !== null &&
      'assessments' in value &&
      Array.isArray(value.assessments),
  ),
});

const textEncoder = new TextEncoder();

function serializeRecord(record: BuildingRecord): { encoded: EncodedRecord; checksum: number } {
  const payload = JSON.stringify(record);
  const payloadBytes = textEncoder.encode(payload);
  const checksum = computeCrc32(payloadBytes) >>> 0;
  const text = `{"schemaVersion":${SCHEMA_VERSION},"checksum":${checksum},"building":${payload}}`;
  const byteLength = payloadBytes.length + text.length - payload.length;
  const assessmentCount = record.assessments.length;
  return { encoded: { id: record.id, text, byteLength, assessmentCount }, checksum };
}

function verifyChecksum(envelope: z.infer<typeof importedEnvelopeSchema>): VerifiedRecord | null {
  const { encoded, checksum } = serializeRecord(envelope.building);
  return checksum === envelope.checksum ? { record: envelope.building, encoded } : null;
}

/** Throws a `ZodError` for a record that could not be restored from a backup. */
export function encodeRecord(record: BuildingRecord): EncodedRecord {
  return serializeRecord(recordSchema.parse(record)).encoded;
}

/** Returns null for `text` that is damaged, edited or of another schema version. */
export function decodeRecord(text: string | null): VerifiedRecord | null {
  const envelope = storedEnvelopeSchema.safeParse(tryParseJson(text));
  return envelope.success ? verifyChecksum(envelope.data) : null;
}

/** Like `decodeRecord`, for a parsed entry of a backup, whose keys may be in any order. */
export function importRecord(entry: unknown): VerifiedRecord | null {
  const envelope = importedEnvelopeSchema.safeParse(entry);
  return envelope.success ? verifyChecksum(envelope.data) : null;
}
