import type { Translator } from '../i18n/translator';
import {
  MAX_ASSESSMENTS,
  MAX_ASSESSMENTS_PER_BUILDING,
  MAX_BACKUP_MEGABYTES,
  MAX_BUILDINGS,
} from '../storage/limits';
import { StorageError, type StorageErrorCode } from '../storage/storageError';

const LIMIT_BY_CODE: Partial<Record<StorageErrorCode, number>> = {
  BUILDING_LIMIT: MAX_BUILDINGS,
  HISTORY_LIMIT: MAX_ASSESSMENTS_PER_BUILDING,
  ASSESSMENT_LIMIT: MAX_ASSESSMENTS,
  TOTAL_SIZE_LIMIT: MAX_BACKUP_MEGABYTES,
  BACKUP_TOO_LARGE: MAX_BACKUP_MEGABYTES,
};

// The native modules give no error code for a full disk. These are the messages of POSIX, SQLite
// and Foundation; Foundation's is localised, so the general write errors mention free space too.
const DISK_FULL_PATTERN =
  /ENOSPC|no space left|SQLITE_FULL|disk is full|enough space|out of space/i;

/** Explains any thrown value to the user, with what to do next. */
export function getErrorMessage(error: unknown, { t, formatNumber }: Translator): string {
  if (DISK_FULL_PATTERN.test(String(error))) return t('storage.errors.diskFull');
  if (!(error instanceof StorageError)) return t('storage.errors.unexpected');
  const limit = LIMIT_BY_CODE[error.code];
  return t(`storage.errors.${error.code}`, limit ? { limit: formatNumber(limit) } : {});
}
