import type { PickedDocument } from '../services/types';
import { readPickedFile, writeBackupFile } from '../storage/backupFiles';
import { type Backup, parseBackup } from '../storage/backupFormat';
import type { ProgressListener } from '../storage/batches';
import type { RestoreSummary } from '../storage/restorePlan';
import { withErrorCode } from '../storage/storageError';
import { buildingsActions } from './buildings';
import { loadBuildings } from './buildingThunks';
import type { AppThunk } from './types';

export interface RestorePreview {
  backup: Backup;
  summary: RestoreSummary;
}

/** Writes every readable building to one file and opens the share sheet, titled `title`. */
export function shareBackup(title: string, onProgress?: ProgressListener): AppThunk {
  return async (_dispatch, _getState, { services, buildingRepository }) => {
    const records = await buildingRepository.exportRecords(onProgress);
    const uri = await writeBackupFile(services.files, records, services.getCurrentDate());
    const sharing = services.sharing.share(uri, { mimeType: 'application/json', title });
    await withErrorCode('SHARE_FAILED', sharing);
  };
}

/** Resolves to null when the user cancels. */
export function pickBackupFile(): AppThunk<PickedDocument | null> {
  return (_dispatch, _getState, { services }) =>
    withErrorCode('BACKUP_READ_FAILED', services.documentPicker.pickDocument());
}

/** Validates a picked file against the format and the limits, and changes no record. */
export function previewRestore(
  picked: PickedDocument,
  onProgress?: ProgressListener,
): AppThunk<RestorePreview> {
  return async (_dispatch, _getState, { services, buildingRepository }) => {
    const backup = await parseBackup(await readPickedFile(services.files, picked), onProgress);
    return { backup, summary: await buildingRepository.previewRestore(backup.records) };
  };
}

export function restoreBackup(backup: Backup, onProgress?: ProgressListener): AppThunk {
  return async (dispatch, _getState, { buildingRepository }) => {
    try {
      const buildings = await buildingRepository.restoreRecords(backup.records, onProgress);
      dispatch(buildingsActions.buildingsLoaded(buildings));
    } catch (error) {
      // A failure may have written some of the records.
      await dispatch(loadBuildings());
      throw error;
    }
  };
}
