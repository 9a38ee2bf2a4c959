import { createTranslator } from '../i18n/translator';
import { StorageError, withErrorCode } from '../storage/storageError';
import { getErrorMessage } from './errorMessage';

const translator = createTranslator('en', 'KM');

test.each([
  'database or disk is full (code 13 SQLITE_FULL)',
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  'You can’t save the file “faults” because the volume “Data” is out of space.',
  'The file “faults” couldn’t be saved because there isn’t enough space.',
])('"%s" is explained as a full disk', async (message) => {
  const error = await withErrorCode(
    'DATASETS_UNAVAILABLE',
    Promise.reject(new Error(message)),
  ).catch((reason: unknown) => reason);

  expect(getErrorMessage(error, translator)).toBe(translator.t('storage.errors.diskFull'));
});

test.each([
  ['BUILDING_LIMIT', '5,000 buildings'],
  ['HISTORY_LIMIT', '500 reports'],
  ['ASSESSMENT_LIMIT', '20,000 reports'],
  ['TOTAL_SIZE_LIMIT', '64 MB'],
  ['BACKUP_TOO_LARGE', '64 MB'],
] as const)('the message for %s states the limit', (code, expectedText) => {
  expect(getErrorMessage(new StorageError(code, code), translator)).toContain(expectedText);
});

test('an unknown error shows no technical text', () => {
  expect(getErrorMessage(new TypeError('x is undefined'), translator)).toBe(
    translator.t('storage.errors.unexpected'),
  );
});
