import type { Assessment } from '../risk/assessment';
import type { KeyValueStorage } from '../services/types';
import type { ProgressListener } from './batches';
import {
  type BuildingRecord,
  type BuildingSummary,
  type LoadedBuildings,
  prependAssessment,
  summarizeRecord,
} from './buildingRecord';
import { type EncodedRecord, encodeRecord, type VerifiedRecord } from './recordCodec';
import { createRecordTable } from './recordTable';
import { planRestore, type RestoreSummary } from './restorePlan';
import { StorageError } from './storageError';
import { createTaskQueue } from './taskQueue';

/** Runs its operations one at a time, so overlapping calls cannot lose an update. */
export interface BuildingRepository {
  loadSummaries(): Promise<LoadedBuildings>;
  /** Newest first; empty for a building that does not exist. */
  loadAssessments(buildingId: string): Promise<Assessment[]>;
  /** Creates the building unless it exists. With `mustExist`, a deleted building is an error. */
  addAssessment(assessment: Assessment, options?: { mustExist: boolean }): Promise<BuildingSummary>;
  removeBuilding(buildingId: string): Promise<void>;
  removeAllBuildings(): Promise<void>;
  /** Returns every readable record. */
  exportRecords(onProgress?: ProgressListener): Promise<EncodedRecord[]>;
  /** Reports what `restoreRecords` would do, or throws the limit that it would exceed. */
  previewRestore(records: readonly VerifiedRecord[]): Promise<RestoreSummary>;
  /** Returns every building as it is afterwards, which saves reading and verifying them again. */
  restoreRecords(
    records: readonly VerifiedRecord[],
    onProgress?: ProgressListener,
  ): Promise<LoadedBuildings>;
}

export function createBuildingRepository(storage: KeyValueStorage): BuildingRepository {
  const table = createRecordTable(storage);
  const enqueueTask = createTaskQueue();

  return {
    loadSummaries: () =>
      enqueueTask(async () => {
        const summaries: BuildingSummary[] = [];
        const unreadableIds = await table.scan(({ record }) => {
          summaries.push(summarizeRecord(record));
        });
        return { summaries, unreadableRecordCount: unreadableIds.length };
      }),

    loadAssessments: (buildingId) =>
      enqueueTask(async () => (await table.read(buildingId))?.record.assessments ?? []),

    addAssessment: (assessment, options) =>
      enqueueTask(async () => {
        const id = assessment.buildingId;
        const existing = await table.read(id);
        if (!existing && options?.mustExist) {
          throw new StorageError('BUILDING_NOT_FOUND', `No building has id ${id}`);
        }
        const record: BuildingRecord = existing
          ? prependAssessment(existing.record, assessment)
          : { id, assessments: [assessment] };
        await table.write([encodeRecord(record)]);
        return summarizeRecord(record);
      }),

    removeBuilding: (buildingId) => enqueueTask(() => table.remove(buildingId)),

    removeAllBuildings: () => enqueueTask(() => table.removeAll()),

    exportRecords: (onProgress) =>
      enqueueTask(async () => {
        const records: EncodedRecord[] = [];
        await table.scan(({ encoded }) => records.push(encoded), onProgress);
        return records;
      }),

    previewRestore: (records) =>
      enqueueTask(async () => {
        const { summary, changedRecords } = await planRestore(table, records);
        await table.assertCapacity(changedRecords);
        return summary;
      }),

    restoreRecords: (records, onProgress) =>
      enqueueTask(async () => {
        const { changedRecords, result } = await planRestore(table, records);
        await table.write(changedRecords, onProgress);
        return result;
      }),
  };
}
