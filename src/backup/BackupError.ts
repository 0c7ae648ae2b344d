export type BackupFailure =
  | 'unreadable'
  | 'tooLarge'
  | 'notBackup'
  | 'damaged'
  | 'newerVersion'
  | 'unsupportedParameters'
  | 'wrongPassword'
  | 'invalidData';

export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
    this.failure = failure;
  }
}
