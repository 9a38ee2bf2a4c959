import { createBuildingInput } from '../../test/builders';
import { createFakeServices } from '../../test/fakes/services';
import { createPickedFile } from '../../test/pickFile';
import { createBackupText, createRecord } from '../../test/records';
import { getOrCreatePdf } from '../reporting/pdfCache';
import { MAX_BACKUP_BYTES } from '../storage/limits';
import { previewRestore, shareBackup } from './backupThunks';
import { selectBuildingsStatus, selectBuildingSummaries } from './buildings';
import { analyzeBuilding, deleteAllData, deleteBuilding, loadBuildings } from './buildingThunks';
import { loadDatasets, selectDatasetsState } from './datasets';
import { loadSettings, selectSettings, selectSettingsStatus, updateSettings } from './settings';
import { createAppStore } from './store';

const IO_ERROR = new Error('I/O error');

function setUpStore() {
  const services = createFakeServices();
  const { dispatch, getState } = createAppStore(services);
  return {
    services,
    dispatch,
    getState,
    async saveBuilding(name: string, buildingId?: string): Promise<string> {
      const input = createBuildingInput({ name });
      return (await dispatch(analyzeBuilding({ input, buildingId }))).building.id;
    },
    createPdf: (buildingId: string) =>
      getOrCreatePdf(
        services.files,
        { buildingIds: [buildingId], versionParts: ['1'], fileName: 'report.pdf' },
        () => services.pdfRenderer.render('report'),
      ),
    getNames: () => selectBuildingSummaries(getState()).map(({ building }) => building.name),
    getCachedUris: () =>
      [...services.files.contents.keys()].filter((uri) =>
        uri.startsWith(services.files.cacheDirectory),
      ),
  };
}

test('an edited building moves to the top of the list', async () => {
  const { services, saveBuilding, getNames } = setUpStore();
  const firstId = await saveBuilding('First');
  services.setCurrentDate('2027-01-11T12:00:00.000Z');
  await saveBuilding('Second');
  services.setCurrentDate('2027-01-12T12:00:00.000Z');

  await saveBuilding('Renamed', firstId);

  expect(getNames()).toEqual(['Renamed', 'Second']);
});

test('a failed read is not taken for an empty store, and can be retried', async () => {
  const { services, dispatch, getState, saveBuilding } = setUpStore();
  await saveBuilding('Flat');
  jest.spyOn(services.keyValueStorage, 'multiGet').mockRejectedValueOnce(IO_ERROR);

  await dispatch(loadBuildings());
  expect(selectBuildingsStatus(getState())).toBe('failed');

  await dispatch(loadBuildings());
  expect(selectBuildingsStatus(getState())).toBe('ready');
});

test('a failed read of the settings is not taken for a fresh install', async () => {
  const { services, dispatch, getState } = setUpStore();
  jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(IO_ERROR);

  await dispatch(loadSettings());

  expect(selectSettingsStatus(getState())).toBe('failed');
});

test('a setting does not change when its write fails', async () => {
  const { services, dispatch, getState } = setUpStore();
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(IO_ERROR);

  await expect(dispatch(updateSettings({ units: 'MI' }))).rejects.toThrow('WRITE_FAILED');
  expect(selectSettings(getState()).units).toBe('KM');
});

test('the datasets load on a retry after a failure', async () => {
  const { services, dispatch, getState } = setUpStore();
  jest.spyOn(services.files, 'write').mockRejectedValueOnce(IO_ERROR);
  await expect(dispatch(loadDatasets())).rejects.toThrow('DATASETS_UNAVAILABLE');
  expect(selectDatasetsState(getState()).status).toBe('failed');

  await dispatch(loadDatasets());

  expect(selectDatasetsState(getState()).status).toBe('ready');
});

test("deleting a building removes its PDF and the backup copy, but not another's PDF", async () => {
  const { dispatch, saveBuilding, createPdf, getCachedUris } = setUpStore();
  const deletedId = await saveBuilding('Deleted');
  await createPdf(deletedId);
  const keptPdfUri = await createPdf(await saveBuilding('Kept'));
  await dispatch(shareBackup('Backup'));

  await dispatch(deleteBuilding(deletedId));

  expect(getCachedUris()).toEqual([keptPdfUri]);
});

test('deleting all data leaves no record, PDF or backup copy', async () => {
  const { services, dispatch, saveBuilding, createPdf, getCachedUris } = setUpStore();
  await createPdf(await saveBuilding('Flat'));
  await dispatch(shareBackup('Backup'));
  await createPickedFile(services.files, 'left by an interrupted restore');

  await dispatch(deleteAllData());

  expect([...getCachedUris(), ...services.keyValueStorage.entries.keys()]).toEqual([]);
});

test("the picker's copy of a backup is removed once it is read", async () => {
  const { services, dispatch, getCachedUris } = setUpStore();
  const picked = await createPickedFile(services.files, createBackupText([createRecord('a')]));

  await dispatch(previewRestore(picked));

  expect(getCachedUris()).toEqual([]);
});

test('a file over the size limit is refused without being read', async () => {
  const { services, dispatch } = setUpStore();
  const readText = jest.spyOn(services.files, 'readText');
  const picked = { uri: 'file:///cache/video.mp4', sizeBytes: MAX_BACKUP_BYTES + 1 };

  await expect(dispatch(previewRestore(picked))).rejects.toThrow('BACKUP_TOO_LARGE');
  expect(readText).not.toHaveBeenCalled();
});
