import type { BuildingInput } from '../src/risk/building';
import { serializeBackup } from '../src/storage/backupFormat';
import type { BuildingRecord } from '../src/storage/buildingRecord';
import { encodeRecord, type VerifiedRecord } from '../src/storage/recordCodec';
import { createAssessment } from './builders';

const FIRST_ASSESSMENT_TIME_MS = Date.parse('2026-01-01T12:00:00.000Z');

interface RecordOptions {
  assessmentCount?: number;
  input?: Partial<BuildingInput>;
}

/** A building named `id`, whose assessments `<id>-0`, `<id>-1`… are one minute apart. */
export function createRecord(
  id: string,
  { assessmentCount = 1, input }: RecordOptions = {},
): VerifiedRecord {
  const template = createAssessment({ buildingId: id, input: { name: id, ...input } });
  const assessments = Array.from({ length: assessmentCount }, (_, index) => ({
    ...template,
    id: `${id}-${index}`,
    createdAt: new Date(FIRST_ASSESSMENT_TIME_MS + index * 60_000).toISOString(),
  })).reverse() as BuildingRecord['assessments'];
  const record = { id, assessments };
  return { record, encoded: encodeRecord(record) };
}

export function createRecords(count: number, options?: RecordOptions): VerifiedRecord[] {
  return Array.from({ length: count }, (_, index) => createRecord(`b${index}`, options));
}

export function createBackupText(records: VerifiedRecord[]): string {
  const encodedRecords = records.map(({ encoded }) => encoded);
  return serializeBackup(encodedRecords, new Date('2026-12-24T12:00:00.000Z'));
}
