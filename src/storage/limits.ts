import { StorageError, type StorageErrorCode } from './storageError';

export const MAX_BUILDINGS = 5_000;
export const MAX_ASSESSMENTS_PER_BUILDING = 500;
export const MAX_ASSESSMENTS = 20_000;
export const MAX_BACKUP_MEGABYTES = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** Android writes an entry over 2 MiB without an error, then cannot read it. */
const MAX_RECORD_BYTES = 2_000_000;

/** Leaves room for a backup's header and separators, so that every backup can be restored. */
export const MAX_TOTAL_RECORD_BYTES = MAX_BACKUP_BYTES - 64 * 1024;

export interface RecordSize {
  assessmentCount: number;
  byteLength: number;
}

export function assertAtMost(value: number, limit: number, code: StorageErrorCode): void {
  if (value > limit) throw new StorageError(code, `${code}: ${value} exceeds ${limit}`);
}

/** Throws unless the app can hold records of these `sizes` together. */
export function assertWithinLimits(sizes: readonly RecordSize[]): void {
  assertAtMost(sizes.length, MAX_BUILDINGS, 'BUILDING_LIMIT');
  let totalAssessmentCount = 0;
  let totalByteLength = 0;
  for (const { assessmentCount, byteLength } of sizes) {
    assertAtMost(assessmentCount, MAX_ASSESSMENTS_PER_BUILDING, 'HISTORY_LIMIT');
    assertAtMost(byteLength, MAX_RECORD_BYTES, 'RECORD_SIZE_LIMIT');
    totalAssessmentCount += assessmentCount;
    totalByteLength += byteLength;
  }
  assertAtMost(totalAssessmentCount, MAX_ASSESSMENTS, 'ASSESSMENT_LIMIT');
  assertAtMost(totalByteLength, MAX_TOTAL_RECORD_BYTES, 'TOTAL_SIZE_LIMIT');
}
