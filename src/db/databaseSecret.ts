import { z } from 'zod';
import { instantSchema } from '../domain/fieldSchemas';
import type { Cryptography } from '../services/Cryptography';
import type { KeyStore } from '../services/KeyStore';
import { StorageError } from '../services/StorageError';

const KEY_BYTE_COUNT = 32;

const secretSchema = z.object({
  keyHex: z.hex().length(KEY_BYTE_COUNT * 2),
  /** Seeds a new database. It is kept here so that it survives a crash during deletion. */
  historyStartMs: instantSchema,
});
export type DatabaseSecret = z.infer<typeof secretSchema>;

function throwKeyStoreError(cause: unknown): never {
  throw new StorageError('keyStoreUnavailable', 'The key store rejected the request.', { cause });
}

export async function loadSecret(keyStore: KeyStore): Promise<DatabaseSecret | null> {
  const json = await keyStore.loadSecret().catch(throwKeyStoreError);
  return json === null ? null : secretSchema.parse(JSON.parse(json));
}

export async function saveSecret(keyStore: KeyStore, secret: DatabaseSecret): Promise<void> {
  await keyStore.saveSecret(JSON.stringify(secret)).catch(throwKeyStoreError);
}

export async function generateSecret(
  cryptography: Cryptography,
  historyStartMs: number,
): Promise<DatabaseSecret> {
  const key = await cryptography.getRandomBytes(KEY_BYTE_COUNT);
  return { keyHex: z.util.uint8ArrayToHex(key), historyStartMs };
}
