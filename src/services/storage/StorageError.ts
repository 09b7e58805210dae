export type StorageErrorCode =
  'storage_full' | 'storage_unwritable' | 'storage_unreadable';

/** AsyncStorage passes on only the message of SQLITE_FULL and of a QuotaExceededError. */
const FULL_STORAGE_PATTERN = /\bfull\b|quota|no (device )?space/i;

/** A failure of the device's database, or a stored value that is missing or damaged. */
export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function throwReadError(cause: unknown): never {
  throw new StorageError('storage_unreadable', String(cause));
}

export function throwWriteError(cause: unknown): never {
  const message = String(cause);
  throw new StorageError(
    FULL_STORAGE_PATTERN.test(message) ? 'storage_full' : 'storage_unwritable',
    message,
  );
}

export function parseStoredJson<Value>(text: string): Value {
  try {
    return JSON.parse(text);
  } catch (error) {
    return throwReadError(error);
  }
}
