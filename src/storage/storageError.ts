export type StorageErrorCode =
  | 'READ_FAILED'
  | 'WRITE_FAILED'
  | 'DELETE_FAILED'
  | 'DATASETS_UNAVAILABLE'
  | 'BUILDING_NOT_FOUND'
  | 'RECORD_UNREADABLE'
  | 'BUILDING_LIMIT'
  | 'HISTORY_LIMIT'
  | 'ASSESSMENT_LIMIT'
  | 'RECORD_SIZE_LIMIT'
  | 'TOTAL_SIZE_LIMIT'
  | 'BACKUP_TOO_LARGE'
  | 'BACKUP_READ_FAILED'
  | 'BACKUP_UNRECOGNIZED'
  | 'BACKUP_MALFORMED'
  | 'BACKUP_NEWER'
  | 'SHARE_FAILED';

/** A failure whose `code` selects the message that the user sees. */
export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'StorageError';
  }
}

/** Awaits a native `operation`, and rethrows its failure as a `StorageError` with `code`. */
export async function withErrorCode<T>(code: StorageErrorCode, operation: Promise<T>): Promise<T> {
  try {
    return await operation;
  } catch (cause) {
    throw new StorageError(code, `${code}: ${String(cause)}`, { cause });
  }
}
