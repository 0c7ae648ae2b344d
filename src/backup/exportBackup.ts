import { isPasswordLongEnough, MIN_PASSWORD_LENGTH } from '../domain/backupPassword';
import { toLocalDate } from '../domain/calendar/localDate';
import { scaleProgress, type ProgressListener } from '../domain/progress';
import type { Services } from '../services/Services';
import { sealPayload } from './envelope';
import { decodePayload, encodePayload } from './payload';

export interface BackupFile {
  fileName: string;
  bytes: Uint8Array;
}

/** Returns the encrypted file in memory. It writes nothing. */
export async function createBackupFile(
  { clock, cryptography, database }: Services,
  password: string,
  onProgress?: ProgressListener,
): Promise<BackupFile> {
  if (!isPasswordLongEnough(password)) {
    throw new RangeError(`password has fewer than ${MIN_PASSWORD_LENGTH} characters.`);
  }
  const createdAtMs = clock.getNowMs();
  const payload = await database.read((sql) =>
    encodePayload(sql, createdAtMs, scaleProgress(onProgress, 0, 0.4)),
  );
  // A payload that import would refuse must fail now, while the user still has the data.
  await decodePayload(payload, scaleProgress(onProgress, 0.4, 0.8));
  const bytes = await sealPayload(cryptography, password, payload);
  return { fileName: `dorong-${toLocalDate(createdAtMs, clock)}.backup`, bytes };
}
