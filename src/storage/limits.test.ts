import { createAssessment } from '../../test/builders';
import { createFakeKeyValueStorage } from '../../test/fakes/keyValueStorage';
import { createBackupText, createRecord, createRecords } from '../../test/records';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../risk/building';
import { serializeBackup } from './backupFormat';
import { createBuildingRepository } from './buildingRepository';
import {
  assertWithinLimits,
  MAX_BACKUP_BYTES,
  MAX_BUILDINGS,
  MAX_TOTAL_RECORD_BYTES,
  type RecordSize,
} from './limits';

// JSON writes a control character as six bytes, more than any other.
const LARGEST_INPUT = {
  name: '\u0001'.repeat(MAX_NAME_LENGTH),
  notes: '\u0001'.repeat(MAX_NOTES_LENGTH),
};

function createSizes(count: number, assessmentCount: number, byteLength = 1): RecordSize[] {
  return Array.from({ length: count }, () => ({ assessmentCount, byteLength }));
}

describe.each([
  ['BUILDING_LIMIT', createSizes(5_000, 1), createSizes(5_001, 1)],
  ['HISTORY_LIMIT', createSizes(1, 500), createSizes(1, 501)],
  ['ASSESSMENT_LIMIT', createSizes(40, 500), [...createSizes(40, 500), ...createSizes(1, 1)]],
  ['RECORD_SIZE_LIMIT', createSizes(1, 1, 2_000_000), createSizes(1, 1, 2_000_001)],
  [
    'TOTAL_SIZE_LIMIT',
    createSizes(64, 1, MAX_TOTAL_RECORD_BYTES / 64),
    [...createSizes(64, 1, MAX_TOTAL_RECORD_BYTES / 64), ...createSizes(1, 1)],
  ],
])('%s', (code, sizesAtLimit, sizesOverLimit) => {
  test('allows the limit itself', () => {
    expect(() => assertWithinLimits(sizesAtLimit)).not.toThrow();
  });

  test('refuses one more', () => {
    expect(() => assertWithinLimits(sizesOverLimit)).toThrow(code);
  });
});

test('a record is measured in UTF-8 bytes', () => {
  const { encoded } = createRecord('a', { input: { notes: '地震🏠ş' } });

  expect(encoded.byteLength).toBe(Buffer.byteLength(encoded.text));
});

test('the fullest store gives a backup within the file size limit', () => {
  const emptyRecord = { id: '', text: '', byteLength: 0, assessmentCount: 0 };
  const overheadBytes = serializeBackup(Array(MAX_BUILDINGS).fill(emptyRecord), new Date()).length;

  expect(MAX_TOTAL_RECORD_BYTES + overheadBytes).toBeLessThanOrEqual(MAX_BACKUP_BYTES);
});

test('a save that would exceed the total size is refused', async () => {
  const repository = createBuildingRepository(createFakeKeyValueStorage());
  const recordsAtLimit = createRecords(64).map(({ record, encoded }) => ({
    record,
    encoded: { ...encoded, byteLength: MAX_TOTAL_RECORD_BYTES / 64 },
  }));
  await repository.restoreRecords(recordsAtLimit);

  await expect(repository.addAssessment(createAssessment())).rejects.toMatchObject({
    code: 'TOTAL_SIZE_LIMIT',
  });
});

test('a history with the largest notes is refused before Android cannot read it', async () => {
  const repository = createBuildingRepository(createFakeKeyValueStorage());
  const record = createRecord('a', { assessmentCount: 499, input: LARGEST_INPUT });
  expect(Buffer.byteLength(createBackupText([record]))).toBeGreaterThan(2 * 1024 * 1024);

  await expect(repository.restoreRecords([record])).rejects.toMatchObject({
    code: 'RECORD_SIZE_LIMIT',
  });
  expect(await repository.loadSummaries()).toEqual({ summaries: [], unreadableRecordCount: 0 });
});

test('the 501st assessment is refused and the history is kept', async () => {
  const repository = createBuildingRepository(createFakeKeyValueStorage());
  await repository.restoreRecords([createRecord('a', { assessmentCount: 500 })]);

  await expect(
    repository.addAssessment(createAssessment({ buildingId: 'a' })),
  ).rejects.toMatchObject({ code: 'HISTORY_LIMIT' });
  expect(await repository.loadAssessments('a')).toHaveLength(500);
});

describe('with 5,000 buildings saved before a restart', () => {
  const records = createRecords(MAX_BUILDINGS);

  async function createFullRepository() {
    const storage = createFakeKeyValueStorage();
    await createBuildingRepository(storage).restoreRecords(records);
    return createBuildingRepository(storage);
  }

  test('a new building is refused until one is deleted', async () => {
    const repository = await createFullRepository();
    await expect(repository.addAssessment(createAssessment())).rejects.toMatchObject({
      code: 'BUILDING_LIMIT',
    });

    await repository.removeBuilding('b0');

    expect(await repository.addAssessment(createAssessment())).toMatchObject({
      assessmentCount: 1,
    });
  });

  test('a restore that adds a building is refused at its preview', async () => {
    const repository = await createFullRepository();

    await expect(repository.previewRestore([createRecord('extra')])).rejects.toMatchObject({
      code: 'BUILDING_LIMIT',
    });
  });

  test("Android's default database of 6 MB is too small", async () => {
    const storage = createFakeKeyValueStorage({ capacityBytes: 6 * 1024 * 1024 });

    await expect(createBuildingRepository(storage).restoreRecords(records)).rejects.toThrow(
      'SQLITE_FULL',
    );
  });
});
