import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeKeyValueStorage } from '../../test/fakes/keyValueStorage';
import type { KeyValueStorage } from '../services/types';
import { parseBackup, serializeBackup } from './backupFormat';
import { createBuildingRepository } from './buildingRepository';
import { createSettingsRepository } from './settings';

// Users hold data in these formats. When a test here fails, add a migration; never change a fixture.

const EXPECTED_BUILDINGS = {
  unreadableRecordCount: 0,
  summaries: [
    {
      building: { name: 'Avcılar flat', isSoilAssumed: true },
      latestAssessment: { score: 48, referral: { level: 'ADVISED' } },
      assessmentCount: 2,
    },
    {
      building: { name: '石の家' },
      latestAssessment: { score: 88, referral: { level: 'URGENT' } },
    },
    { building: { name: 'Timber cabin' }, latestAssessment: { score: 20, referral: null } },
  ],
};

function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '../../test/fixtures', fileName), 'utf8');
}

async function createVersion1Storage(): Promise<KeyValueStorage> {
  const storage = createFakeKeyValueStorage();
  await storage.multiSet(Object.entries<string>(JSON.parse(readFixture('stored-data-v1.json'))));
  return storage;
}

async function restoreIntoEmptyApp(backupText: string) {
  const repository = createBuildingRepository(createFakeKeyValueStorage());
  await repository.restoreRecords((await parseBackup(backupText)).records);
  return repository.loadSummaries();
}

test('version 1 buildings load', async () => {
  const repository = createBuildingRepository(await createVersion1Storage());

  expect(await repository.loadSummaries()).toMatchObject(EXPECTED_BUILDINGS);
});

test('version 1 settings load', async () => {
  expect(await createSettingsRepository(await createVersion1Storage()).load()).toEqual({
    language: 'tr',
    units: 'MI',
    adConsent: false,
    colorScheme: 'dark',
    disclaimerAccepted: true,
  });
});

test('version 1 buildings can be backed up and restored', async () => {
  const records = await createBuildingRepository(await createVersion1Storage()).exportRecords();

  expect(await restoreIntoEmptyApp(serializeBackup(records, new Date()))).toMatchObject(
    EXPECTED_BUILDINGS,
  );
});

test('a version 1 backup restores', async () => {
  expect(await restoreIntoEmptyApp(readFixture('backup-v1.json'))).toMatchObject(
    EXPECTED_BUILDINGS,
  );
});
