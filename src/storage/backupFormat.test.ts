import fc from 'fast-check';

import { createBackupText, createRecord } from '../../test/records';
import {
  IRREGULARITIES,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  SOIL_CLASSES,
  STRUCTURE_TYPES,
  WARNING_SIGNS,
} from '../risk/building';
import { parseBackup } from './backupFormat';
import { StorageError } from './storageError';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

const RECORDS = [
  createRecord('a', { assessmentCount: 2, input: { name: 'Avcılar', notes: 'one\r\ntwo' } }),
  createRecord('b', { input: { warningSigns: ['TILT'] } }),
];
const BACKUP_TEXT = createBackupText(RECORDS);

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each<[string, (text: string) => string]>([
  ['a byte-order mark', (text) => `\uFEFF${text}`],
  ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['another key order', (text) => JSON.stringify(JSON.parse(text), reverseKeys)],
  ['escaped characters', (text) => text.replaceAll('ı', '\\u0131')],
])('a backup saved again with %s gives the same records', async (_description, resave) => {
  expect(await parseBackup(resave(BACKUP_TEXT))).toMatchObject({
    records: RECORDS,
    damagedRecordCount: 0,
  });
});

test.each([
  ['an empty file', '', 'BACKUP_UNRECOGNIZED'],
  ['a PDF', '%PDF-1.7', 'BACKUP_UNRECOGNIZED'],
  ["another app's JSON", '{"schemaVersion":1,"buildings":[]}', 'BACKUP_UNRECOGNIZED'],
  ['a truncated backup', BACKUP_TEXT.slice(0, -100), 'BACKUP_MALFORMED'],
  [
    'a backup without buildings',
    '{"format":"basalt-backup","schemaVersion":1}',
    'BACKUP_MALFORMED',
  ],
  ['a newer backup', '{"format":"basalt-backup","schemaVersion":2}', 'BACKUP_NEWER'],
  ['5,001 entries', createBackupText([]).replace('[', `[${'0,'.repeat(5_000)}0`), 'BUILDING_LIMIT'],
])('%s is refused with its cause', async (_description, text, code) => {
  await expect(parseBackup(text)).rejects.toMatchObject({ code });
});

test('an edited building is left out and the others are kept', async () => {
  const editedText = BACKUP_TEXT.replace('"level":"URGENT"', '"level":"ADVISED"');

  expect(await parseBackup(editedText)).toMatchObject({
    records: [RECORDS[0]],
    damagedRecordCount: 1,
  });
});

test('two entries for one building are merged', async () => {
  const longer = createRecord('a', { assessmentCount: 3 });
  const backup = await parseBackup(createBackupText([longer, createRecord('a')]));

  expect(backup.records).toEqual([longer]);
});

test('any valid building survives a round trip through UTF-8', async () => {
  const createText = (maxLength: number) =>
    fc.string({
      unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)),
      minLength: 1,
      maxLength,
    });
  // JSON has no negative zero.
  const createNumber = (limit: number) =>
    fc.double({ min: -limit, max: limit, noNaN: true }).map((value) => value + 0);
  const inputArbitrary = fc.record({
    name: createText(MAX_NAME_LENGTH),
    notes: createText(MAX_NOTES_LENGTH),
    lat: createNumber(90),
    lon: createNumber(180),
    constructionYear: fc.integer({ min: 1850, max: 2027 }),
    floors: fc.integer({ min: 1, max: 100 }),
    soilClass: fc.constantFrom(...SOIL_CLASSES),
    structureType: fc.constantFrom(...STRUCTURE_TYPES),
    irregularities: fc.subarray([...IRREGULARITIES]),
    warningSigns: fc.subarray([...WARNING_SIGNS]),
  });

  await fc.assert(
    fc.asyncProperty(inputArbitrary, async (input) => {
      const record = createRecord('a', { input });
      const backup = await parseBackup(Buffer.from(createBackupText([record])).toString());
      expect(backup.records).toEqual([record]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('arbitrary text is refused as not a backup', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), async (text) => {
      await expect(parseBackup(text)).rejects.toMatchObject({ code: 'BACKUP_UNRECOGNIZED' });
    }),
    PROPERTY_OPTIONS,
  );
});

test('no corruption of a backup yields an altered building', async () => {
  const corruptionArbitrary = fc.record({
    index: fc.noBias(fc.nat(BACKUP_TEXT.length)),
    removedLength: fc.nat(3),
    insertedText: fc.oneof(fc.string({ maxLength: 2 }), fc.nat(99).map(String)),
  });

  await fc.assert(
    fc.asyncProperty(corruptionArbitrary, async ({ index, removedLength, insertedText }) => {
      const text =
        BACKUP_TEXT.slice(0, index) + insertedText + BACKUP_TEXT.slice(index + removedLength);
      const records = await parseBackup(text).then(
        (backup) => backup.records,
        (error: unknown) => (error instanceof StorageError ? [] : Promise.reject(error)),
      );
      expect(RECORDS).toEqual(expect.arrayContaining(records));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1_000 },
  );
});
