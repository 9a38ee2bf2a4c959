import {
  type BuildingSummary,
  type LoadedBuildings,
  mergeRecords,
  summarizeRecord,
} from './buildingRecord';
import { type EncodedRecord, encodeRecord, type VerifiedRecord } from './recordCodec';
import type { RecordTable } from './recordTable';

export interface RestoreSummary {
  addedBuildingCount: number;
  /** Saved buildings that gain assessments. */
  updatedBuildingCount: number;
  unchangedBuildingCount: number;
  /** Buildings left out because the saved record with their id is unreadable. */
  blockedBuildingCount: number;
  addedAssessmentCount: number;
}

interface RestorePlan {
  summary: RestoreSummary;
  changedRecords: EncodedRecord[];
  /** Every building as it will be once `changedRecords` are written. */
  result: LoadedBuildings;
}

/** Computes the writes that merge `incomingRecords`, whose ids are distinct, into `table`. */
export async function planRestore(
  table: RecordTable,
  incomingRecords: readonly VerifiedRecord[],
): Promise<RestorePlan> {
  const unmatchedById = new Map(incomingRecords.map((incoming) => [incoming.record.id, incoming]));
  const changedRecords: EncodedRecord[] = [];
  const summaries: BuildingSummary[] = [];
  const summary: RestoreSummary = {
    addedBuildingCount: 0,
    updatedBuildingCount: 0,
    unchangedBuildingCount: 0,
    blockedBuildingCount: 0,
    addedAssessmentCount: 0,
  };

  const unreadableIds = await table.scan(({ record: local }) => {
    const incoming = unmatchedById.get(local.id);
    const merged = incoming ? mergeRecords(local, incoming.record) : local;
    summaries.push(summarizeRecord(merged));
    if (!unmatchedById.delete(local.id)) return;
    const addedCount = merged.assessments.length - local.assessments.length;
    if (addedCount === 0) {
      summary.unchangedBuildingCount += 1;
      return;
    }
    summary.updatedBuildingCount += 1;
    summary.addedAssessmentCount += addedCount;
    changedRecords.push(encodeRecord(merged));
  });

  summary.blockedBuildingCount = unreadableIds.filter((id) => unmatchedById.delete(id)).length;
  for (const { record, encoded } of unmatchedById.values()) {
    summary.addedBuildingCount += 1;
    summary.addedAssessmentCount += encoded.assessmentCount;
    changedRecords.push(encoded);
    summaries.push(summarizeRecord(record));
  }
  return {
    summary,
    changedRecords,
    result: { summaries, unreadableRecordCount: unreadableIds.length },
  };
}
