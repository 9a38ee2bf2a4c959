import fc from 'fast-check';

import { createBuildingInput } from '../../test/builders';
import { createFakeDatasetAssets } from '../../test/fakes/datasetAssets';
import { createFakeServices } from '../../test/fakes/services';
import { createFaultInjector, FAULT_MODES } from '../../test/faultInjection';
import { createPickedFile } from '../../test/pickFile';
import { createBackupText, createRecord } from '../../test/records';
import type { PickedDocument, Services } from '../services/types';
import { createBuildingRepository } from '../storage/buildingRepository';
import { StorageError } from '../storage/storageError';
import { previewRestore, restoreBackup, shareBackup } from './backupThunks';
import { selectBuildingSummaries } from './buildings';
import { analyzeBuilding, deleteAllData, deleteBuilding, loadBuildings } from './buildingThunks';
import { loadDatasets } from './datasets';
import { createAppStore } from './store';
import type { AppDispatch, AppStore } from './types';

type Operation = (dispatch: AppDispatch, picked: PickedDocument) => Promise<unknown>;

/** The names in a building's assessments, newest first, by the name in its first assessment. */
type Histories = Record<string, string[]>;

const datasetAssets = createFakeDatasetAssets();
const INITIAL_HISTORIES: Histories = { a: ['a'], b: ['b'] };
const BACKUP_TEXT = createBackupText([
  createRecord('a', { assessmentCount: 2 }),
  createRecord('c'),
  createRecord('d'),
]);

function analyze(name: string, buildingId?: string): Operation {
  return (dispatch) =>
    dispatch(analyzeBuilding({ input: createBuildingInput({ name }), buildingId }));
}

const restore: Operation = async (dispatch, picked) =>
  dispatch(restoreBackup((await dispatch(previewRestore(picked))).backup));

async function startApp(services: Services): Promise<AppStore> {
  const store = createAppStore(services);
  await store.dispatch(loadBuildings());
  return store;
}

async function setUpApp() {
  const services = createFakeServices({ datasetAssets });
  await createBuildingRepository(services.keyValueStorage).restoreRecords([
    createRecord('a'),
    createRecord('b'),
  ]);
  const injector = createFaultInjector(services);
  const picked = await createPickedFile(services.files, BACKUP_TEXT);
  return { services, injector, picked, store: await startApp(injector.services) };
}

async function readHistoriesAfterRestart(services: Services): Promise<Histories> {
  const repository = createBuildingRepository(services.keyValueStorage);
  const { summaries, unreadableRecordCount } = await repository.loadSummaries();
  expect(unreadableRecordCount).toBe(0);
  const histories: Histories = {};
  for (const { building } of summaries) {
    const names = (await repository.loadAssessments(building.id)).map(({ input }) => input.name);
    histories[names.at(-1)!] = names;
  }
  return histories;
}

describe.each<[string, Operation, Histories]>([
  ['create', analyze('new'), { ...INITIAL_HISTORIES, new: ['new'] }],
  ['edit', analyze('edited', 'a'), { a: ['edited', 'a'], b: ['b'] }],
  ['delete', (dispatch) => dispatch(deleteBuilding('a')), { b: ['b'] }],
  ['delete all', (dispatch) => dispatch(deleteAllData()), {}],
  ['backup', (dispatch) => dispatch(shareBackup('Backup')), INITIAL_HISTORIES],
  ['restore', restore, { a: ['a', 'a'], b: ['b'], c: ['c'], d: ['d'] }],
])('%s', (_name, operation, finalHistories) => {
  test.each(FAULT_MODES)('loses nothing when each operation fails in mode "%s"', async (mode) => {
    let operationIndex = 0;
    for (let hasFaulted = true; hasFaulted; operationIndex += 1) {
      const { services, injector, picked, store } = await setUpApp();
      injector.scheduleFault(operationIndex, mode);
      const [result] = await Promise.allSettled([operation(store.dispatch, picked)]);
      hasFaulted = injector.clearFault();

      const histories = await readHistoriesAfterRestart(services);
      if (result.status === 'fulfilled') {
        expect(histories).toEqual(finalHistories);
        continue;
      }
      expect(result.reason).toBeInstanceOf(StorageError);
      for (const name of Object.keys({ ...INITIAL_HISTORIES, ...histories })) {
        expect([INITIAL_HISTORIES[name], finalHistories[name]]).toContainEqual(histories[name]);
      }
    }
    expect(operationIndex).toBeGreaterThan(2);
  });
});

test('a restore interrupted at any operation is completed by repeating it', async () => {
  const uninterrupted = await setUpApp();
  await restore(uninterrupted.store.dispatch, uninterrupted.picked);

  for (let operationIndex = 0, hasFaulted = true; hasFaulted; operationIndex += 1) {
    const { services, injector, picked, store } = await setUpApp();
    injector.scheduleFault(operationIndex, 'crash');
    await Promise.allSettled([restore(store.dispatch, picked)]);
    hasFaulted = injector.clearFault();

    const restarted = await startApp(services);
    await restore(restarted.dispatch, await createPickedFile(services.files, BACKUP_TEXT));

    expect(services.keyValueStorage.entries).toEqual(
      uninterrupted.services.keyValueStorage.entries,
    );
  }
});

test('after any overlapping operations and a fault, the list matches storage', async () => {
  const idArbitrary = fc.constantFrom('a', 'b', 'c');
  const operationArbitrary = fc.oneof(
    fc.constant(analyze('new')),
    idArbitrary.map((id) => analyze('edited', id)),
    idArbitrary.map<Operation>((id) => (dispatch) => dispatch(deleteBuilding(id))),
    fc.constantFrom<Operation>(
      restore,
      (dispatch) => dispatch(loadBuildings()),
      (dispatch) => dispatch(deleteAllData()),
    ),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 8 }),
      fc.nat(30),
      async (operations, faultIndex) => {
        const { services, injector, picked, store } = await setUpApp();
        await store.dispatch(loadDatasets());
        injector.scheduleFault(faultIndex, 'before');
        await Promise.allSettled(operations.map((operation) => operation(store.dispatch, picked)));
        // A failed reload shows an error in place of the list.
        fc.pre(store.getState().buildings.status === 'ready');

        const restarted = await startApp(services);
        expect(selectBuildingSummaries(store.getState())).toEqual(
          selectBuildingSummaries(restarted.getState()),
        );
      },
    ),
    { seed: 20270110, numRuns: 100 },
  );
});
