export type StorageFailure =
  | 'keyStoreUnavailable'
  | 'encryptionUnavailable'
  | 'keyLost'
  | 'corrupt'
  | 'diskFull'
  | 'newerVersion';

export class StorageError extends Error {
  readonly failure: StorageFailure;

  constructor(failure: StorageFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'StorageError';
    this.failure = failure;
  }
}

export function isStorageFailure(error: unknown, failure: StorageFailure): boolean {
  return error instanceof StorageError && error.failure === failure;
}
