import type { Assessment } from '../risk/assessment';
import type { Building } from '../risk/building';

/** A building is stored as its assessments, so its details cannot disagree with its score. */
export interface BuildingRecord {
  id: string;
  /** Newest first. */
  assessments: [Assessment, ...Assessment[]];
}

export interface BuildingSummary {
  building: Building;
  latestAssessment: Assessment;
  assessmentCount: number;
}

export interface LoadedBuildings {
  summaries: BuildingSummary[];
  unreadableRecordCount: number;
}

export function summarizeRecord({ id, assessments }: BuildingRecord): BuildingSummary {
  const [latestAssessment] = assessments;
  const firstAssessment = assessments.at(-1) ?? latestAssessment;
  return {
    building: {
      ...latestAssessment.input,
      id,
      createdAt: firstAssessment.createdAt,
      updatedAt: latestAssessment.createdAt,
    },
    latestAssessment,
    assessmentCount: assessments.length,
  };
}

/** Breaks ties by id, so that two phones agree on the order. */
export function compareNewestFirst(a: Assessment, b: Assessment): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

/** Adds `assessment` as the latest, even when the device's clock has been set back. */
export function prependAssessment(record: BuildingRecord, assessment: Assessment): BuildingRecord {
  const earliestTimeMs = Date.parse(record.assessments[0].createdAt) + 1;
  const timeMs = Math.max(Date.parse(assessment.createdAt), earliestTimeMs);
  const createdAt = new Date(timeMs).toISOString();
  return { id: record.id, assessments: [{ ...assessment, createdAt }, ...record.assessments] };
}

/** Returns the union of both histories by assessment id. */
export function mergeRecords(local: BuildingRecord, incoming: BuildingRecord): BuildingRecord {
  const localIds = new Set(local.assessments.map(({ id }) => id));
  const additions = incoming.assessments.filter(({ id }) => !localIds.has(id));
  const assessments: BuildingRecord['assessments'] = [...local.assessments, ...additions];
  return { id: local.id, assessments: assessments.sort(compareNewestFirst) };
}
