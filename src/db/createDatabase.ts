import { Mutex } from 'async-mutex';
import type { Cryptography } from '../services/Cryptography';
import type {
  Database,
  DatabaseDriver,
  DriverConnection,
  SqlOperation,
} from '../services/Database';
import type { KeyStore } from '../services/KeyStore';
import { isStorageFailure, StorageError } from '../services/StorageError';
import { generateSecret, loadSecret, saveSecret, type DatabaseSecret } from './databaseSecret';
import { openConnection } from './openConnection';
import { runTransaction } from './transaction';

interface DatabaseDependencies {
  driver: DatabaseDriver;
  keyStore: KeyStore;
  cryptography: Cryptography;
}

/** The drivers report SQLite's result codes only through its messages. */
function toStorageError(error: unknown): unknown {
  const message = String(error);
  if (/database or disk is full/.test(message)) {
    return new StorageError('diskFull', message, { cause: error });
  }
  if (/file is not a database|database disk image is malformed/.test(message)) {
    return new StorageError('corrupt', message, { cause: error });
  }
  return error;
}

export function createDatabase({ driver, keyStore, cryptography }: DatabaseDependencies): Database {
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  let connection: DriverConnection | null = null;

  async function replaceSecret(historyStartMs: number): Promise<DatabaseSecret> {
    const secret = await generateSecret(cryptography, historyStartMs);
    await saveSecret(keyStore, secret);
    return secret;
  }

  async function loadOrCreateSecret(): Promise<DatabaseSecret> {
    const secret = await loadSecret(keyStore);
    if (secret) return secret;
    if (await driver.hasFile()) {
      throw new StorageError('keyLost', 'The database exists, but the key store holds no key.');
    }
    return replaceSecret(0);
  }

  async function closeConnection(): Promise<void> {
    const closing = connection;
    connection = null;
    await closing?.close();
  }

  function runExclusive<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      try {
        connection ??= await openConnection(driver, await loadOrCreateSecret());
        return await operation(connection);
      } catch (error) {
        const mappedError = toStorageError(error);
        // After a page fails authentication, SQLCipher 4.7 reports "out of memory" for every
        // statement on that connection.
        if (isStorageFailure(mappedError, 'corrupt')) {
          await closeConnection();
        }
        throw mappedError;
      }
    });
  }

  function notifyListeners(): void {
    [...listeners].forEach((listener) => listener());
  }

  return {
    read: runExclusive,

    async write(operation) {
      const result = await runExclusive((sql) => runTransaction(sql, operation));
      notifyListeners();
      return result;
    },

    async erase(requestedStartMs) {
      await mutex.runExclusive(async () => {
        const secret = await loadSecret(keyStore);
        const historyStartMs = Math.max(requestedStartMs, secret?.historyStartMs ?? 0);
        // Saved first: a crash after the deletion must not let the history be imported again.
        if (secret) await saveSecret(keyStore, { ...secret, historyStartMs });
        await closeConnection();
        await driver.deleteFiles();
        await replaceSecret(historyStartMs);
      });
      notifyListeners();
    },

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
