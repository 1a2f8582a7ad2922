export type StorageErrorReason = 'unavailable' | 'corrupt' | 'newerVersion';

/** The database as a whole cannot be used, as opposed to one failed statement. */
export class StorageError extends Error {
  readonly reason: StorageErrorReason;

  constructor(reason: StorageErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function isStorageError(error: unknown): error is StorageError {
  return error instanceof StorageError;
}
