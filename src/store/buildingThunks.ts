import { getSiteData } from '../datasets/siteData';
import { clearPdfCache, removeCachedPdfs } from '../reporting/pdfCache';
import { assessBuilding } from '../risk/assessBuilding';
import type { Assessment } from '../risk/assessment';
import type { BuildingInput } from '../risk/building';
import { removeBackupCopies } from '../storage/backupFiles';
import { withErrorCode } from '../storage/storageError';
import { buildingsActions, type BuildingSummary } from './buildings';
import { loadDatasets } from './datasets';
import type { AppThunk } from './types';

/** Never throws: a failure sets the status to 'failed'. */
export function loadBuildings(): AppThunk {
  return async (dispatch, _getState, { buildingRepository }) => {
    dispatch(buildingsActions.buildingsLoadStarted());
    try {
      dispatch(buildingsActions.buildingsLoaded(await buildingRepository.loadSummaries()));
    } catch {
      dispatch(buildingsActions.buildingsLoadFailed());
    }
  };
}

export function loadAssessments(buildingId: string): AppThunk<Assessment[]> {
  return (_dispatch, _getState, { buildingRepository }) =>
    buildingRepository.loadAssessments(buildingId);
}

interface AnalysisRequest {
  input: BuildingInput;
  /** The building to assess again; without it, a new building is saved. */
  buildingId?: string;
}

export function analyzeBuilding({ input, buildingId }: AnalysisRequest): AppThunk<BuildingSummary> {
  return async (dispatch, _getState, { services, buildingRepository }) => {
    const siteData = getSiteData(await dispatch(loadDatasets()), input, input.countryCode);
    const now = services.getCurrentDate();
    const assessment: Assessment = {
      ...assessBuilding(input, siteData, now.getFullYear()),
      buildingId: buildingId ?? services.createId(),
      id: services.createId(),
      createdAt: now.toISOString(),
    };
    const summary = await buildingRepository.addAssessment(assessment, {
      mustExist: buildingId !== undefined,
    });
    dispatch(buildingsActions.buildingSaved(summary));
    return summary;
  };
}

/** Removes the files first, so that a failure leaves the building listed for another attempt. */
export function deleteBuilding(buildingId: string): AppThunk {
  return async (dispatch, _getState, { services: { files }, buildingRepository }) => {
    await withErrorCode('DELETE_FAILED', removeCachedPdfs(files, buildingId));
    await withErrorCode('DELETE_FAILED', removeBackupCopies(files));
    await buildingRepository.removeBuilding(buildingId);
    dispatch(buildingsActions.buildingDeleted(buildingId));
  };
}

/** Removes every record, readable or not, and every file made from them. Settings stay. */
export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, { services: { files }, buildingRepository }) => {
    await withErrorCode('DELETE_FAILED', clearPdfCache(files));
    await withErrorCode('DELETE_FAILED', removeBackupCopies(files));
    try {
      await buildingRepository.removeAllBuildings();
    } finally {
      // A failure may have removed some of the records.
      await dispatch(loadBuildings());
    }
  };
}
