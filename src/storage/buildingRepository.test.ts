import { createAssessment } from '../../test/builders';
import { createFakeKeyValueStorage } from '../../test/fakes/keyValueStorage';
import { createRecord } from '../../test/records';
import { type BuildingRepository, createBuildingRepository } from './buildingRepository';

function setUpRepository() {
  const storage = createFakeKeyValueStorage();
  return { storage, repository: createBuildingRepository(storage) };
}

async function getAssessmentIds(repository: BuildingRepository, id: string): Promise<string[]> {
  return (await repository.loadAssessments(id)).map((assessment) => assessment.id);
}

describe('saving', () => {
  test('an assessment reads back unchanged after a restart', async () => {
    const { storage, repository } = setUpRepository();
    const assessment = createAssessment({ input: { name: 'Şişli "A" 🏠', notes: 'a\nb\\' } });
    await repository.addAssessment(assessment);

    const restarted = createBuildingRepository(storage);
    expect(await restarted.loadAssessments(assessment.buildingId)).toEqual([assessment]);
  });

  test('an edit changes the details and keeps the creation date', async () => {
    const { repository } = setUpRepository();
    const [createdAt, updatedAt] = ['2026-03-01T00:00:00.000Z', '2026-04-01T00:00:00.000Z'];
    await repository.addAssessment(createAssessment({ id: 'first', createdAt }));
    const summary = await repository.addAssessment(
      createAssessment({ id: 'second', createdAt: updatedAt, input: { floors: 9 } }),
    );

    expect(summary).toMatchObject({
      building: { floors: 9, createdAt, updatedAt },
      assessmentCount: 2,
    });
  });

  test('an edit stays the latest through a merge when the clock was set back', async () => {
    const { repository } = setUpRepository();
    await repository.restoreRecords([createRecord('a')]);
    await repository.addAssessment(
      createAssessment({ id: 'edit', buildingId: 'a', createdAt: '2020-01-01T00:00:00.000Z' }),
    );
    const [original] = createRecord('a').record.assessments;
    const other = createRecord('a');
    other.record.assessments = [{ ...original, id: 'other' }];
    await repository.restoreRecords([other]);

    expect(await getAssessmentIds(repository, 'a')).toEqual(['edit', 'other', 'a-0']);
  });

  test('overlapping saves of one building keep every assessment', async () => {
    const { repository } = setUpRepository();
    await Promise.all(
      ['x', 'y', 'z'].map((id) => repository.addAssessment(createAssessment({ id }))),
    );

    expect(await getAssessmentIds(repository, 'building-1')).toEqual(['z', 'y', 'x']);
  });

  test('an edit that overlaps a delete does not recreate the building', async () => {
    const { storage, repository } = setUpRepository();
    await repository.addAssessment(createAssessment());
    const removal = repository.removeBuilding('building-1');
    const edit = repository.addAssessment(createAssessment({ id: 'edit' }), { mustExist: true });

    await expect(edit).rejects.toMatchObject({ code: 'BUILDING_NOT_FOUND' });
    await removal;
    expect(storage.entries.size).toBe(0);
  });

  test('an assessment that could not be restored later is not written', async () => {
    const { storage, repository } = setUpRepository();
    const invalid = { ...createAssessment(), score: Number.NaN };

    await expect(repository.addAssessment(invalid)).rejects.toThrow('score');
    expect(storage.entries.size).toBe(0);
  });
});

describe.each<[string, (text: string) => string]>([
  ['truncated', (text) => text.slice(0, -20)],
  ['empty', () => ''],
  ['of another shape', () => '{"schemaVersion":1,"checksum":0,"building":null}'],
  ['from a newer version', (text) => text.replace('"schemaVersion":1', '"schemaVersion":2')],
  ['edited in its score', (text) => text.replace(/"score":\d+/, '"score":3')],
  ['edited in its input', (text) => text.replace('"floors":5', '"floors":20')],
  ['stored under the wrong key', () => createRecord('good').encoded.text],
])('a record that is %s', (_description, damage) => {
  const damagedText = damage(createRecord('bad').encoded.text);

  async function setUpDamagedRepository() {
    const { storage, repository } = setUpRepository();
    await storage.setItem('building:bad', damagedText);
    await repository.restoreRecords([createRecord('good')]);
    return { storage, repository };
  }

  test('is counted while the others load', async () => {
    const { repository } = await setUpDamagedRepository();

    expect(await repository.loadSummaries()).toMatchObject({
      summaries: [{ building: { id: 'good' } }],
      unreadableRecordCount: 1,
    });
  });

  test('is not overwritten by an edit', async () => {
    const { storage, repository } = await setUpDamagedRepository();
    const edit = repository.addAssessment(createAssessment({ buildingId: 'bad' }));

    await expect(edit).rejects.toMatchObject({ code: 'RECORD_UNREADABLE' });
    expect(storage.entries.get('building:bad')).toBe(damagedText);
  });

  test('is not overwritten by a restore', async () => {
    const { storage, repository } = await setUpDamagedRepository();
    const summary = await repository.previewRestore([createRecord('bad')]);
    await repository.restoreRecords([createRecord('bad')]);

    expect(summary).toMatchObject({ blockedBuildingCount: 1, addedBuildingCount: 0 });
    expect(storage.entries.get('building:bad')).toBe(damagedText);
  });
});

describe('restoring', () => {
  test('the preview counts additions and writes nothing', async () => {
    const { storage, repository } = setUpRepository();
    await repository.restoreRecords([createRecord('same'), createRecord('grown')]);
    const entriesBefore = new Map(storage.entries);

    const summary = await repository.previewRestore([
      createRecord('same'),
      createRecord('grown', { assessmentCount: 3 }),
      createRecord('new', { assessmentCount: 4 }),
    ]);

    expect(summary).toEqual({
      addedBuildingCount: 1,
      updatedBuildingCount: 1,
      unchangedBuildingCount: 1,
      blockedBuildingCount: 0,
      addedAssessmentCount: 6,
    });
    expect(storage.entries).toEqual(entriesBefore);
  });

  test('a newer local edit stays the latest, and the older assessments are added', async () => {
    const { repository } = setUpRepository();
    await repository.restoreRecords([createRecord('a')]);
    await repository.addAssessment(createAssessment({ id: 'local', buildingId: 'a' }));

    await repository.restoreRecords([createRecord('a', { assessmentCount: 2 })]);

    expect(await getAssessmentIds(repository, 'a')).toEqual(['local', 'a-1', 'a-0']);
  });
});

test('removing all buildings removes unreadable records and keeps other keys', async () => {
  const { storage, repository } = setUpRepository();
  await repository.restoreRecords([createRecord('a')]);
  await storage.multiSet([
    ['building:bad', '{'],
    ['settings', '{}'],
  ]);

  await repository.removeAllBuildings();

  expect([...storage.entries.keys()]).toEqual(['settings']);
});

test('a restore returns the buildings that the next launch loads', async () => {
  const { storage, repository } = setUpRepository();
  await repository.restoreRecords([createRecord('kept'), createRecord('merged')]);
  await storage.setItem('building:corrupt', '{');

  const result = await repository.restoreRecords([
    createRecord('merged', { assessmentCount: 2 }),
    createRecord('added'),
  ]);

  expect(result).toEqual(await createBuildingRepository(storage).loadSummaries());
});
