import { formatLocalDate } from '../i18n/localDate';
import type { FileService, PickedDocument } from '../services/types';
import { serializeBackup } from './backupFormat';
import { assertAtMost, MAX_BACKUP_BYTES } from './limits';
import type { EncodedRecord } from './recordCodec';
import { withErrorCode } from './storageError';

const BACKUP_DIRECTORY_NAME = 'backups';

/** Where expo-document-picker copies a chosen file, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Removes the app's own copies of shared and picked backups, never the user's files. */
export async function removeBackupCopies(files: FileService): Promise<void> {
  for (const name of [BACKUP_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    await files.remove(files.joinPath(files.cacheDirectory, `${name}/`));
  }
}

/**
 * Returns the URI of a new backup, which replaces earlier copies. The file outlives the share
 * sheet, because on Android the receiving app may read it after the sheet closes.
 */
export async function writeBackupFile(
  files: FileService,
  records: readonly EncodedRecord[],
  createdAt: Date,
): Promise<string> {
  const fileName = `basalt-backup-${formatLocalDate(createdAt)}.json`;
  const uri = files.joinPath(files.cacheDirectory, BACKUP_DIRECTORY_NAME, fileName);
  await withErrorCode('WRITE_FAILED', removeBackupCopies(files));
  await withErrorCode('WRITE_FAILED', files.write(uri, serializeBackup(records, createdAt)));
  return uri;
}

/** Returns the text of a picked file, and removes the picker's copy of it. */
export async function readPickedFile(files: FileService, picked: PickedDocument): Promise<string> {
  try {
    assertAtMost(picked.sizeBytes, MAX_BACKUP_BYTES, 'BACKUP_TOO_LARGE');
    return await withErrorCode('BACKUP_READ_FAILED', files.readText(picked.uri));
  } finally {
    // A copy that stays must not stop the restore; `removeBackupCopies` removes it later.
    await files.remove(picked.uri).catch(() => undefined);
  }
}
