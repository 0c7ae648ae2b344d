import type { DatabaseDriver, DriverConnection, SqlConnection } from '../services/Database';
import { StorageError } from '../services/StorageError';
import type { DatabaseSecret } from './databaseSecret';
import { MIGRATIONS } from './migrations';
import { saveAppState } from './repositories/appStateRepository';
import { runTransaction } from './transaction';

async function applyKey(sql: SqlConnection, keyHex: string): Promise<void> {
  await sql.selectRows(`PRAGMA key = "x'${keyHex}'"`);
  // Plain SQLite accepts PRAGMA key and then writes plaintext.
  const versionRows = await sql.selectRows('PRAGMA cipher_version');
  if (versionRows.length === 0) {
    throw new StorageError('encryptionUnavailable', 'PRAGMA cipher_version returned no row.');
  }
}

async function applyMigrations(sql: SqlConnection, historyStartMs: number): Promise<void> {
  const [row] = await sql.selectRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new StorageError(
      'newerVersion',
      `The database has version ${version}; this build supports up to ${MIGRATIONS.length}.`,
    );
  }
  if (version === MIGRATIONS.length) return;

  await runTransaction(sql, async () => {
    for (const statement of MIGRATIONS.slice(version).flat()) await sql.execute(statement);
    if (version === 0) await saveAppState(sql, { historyStartMs });
    await sql.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

/** Returns a keyed connection to a database of the current version. */
export async function openConnection(
  driver: DatabaseDriver,
  secret: DatabaseSecret,
): Promise<DriverConnection> {
  const connection = await driver.open();
  try {
    await applyKey(connection, secret.keyHex);
    await connection.selectRows('PRAGMA journal_mode = WAL');
    await connection.execute('PRAGMA synchronous = NORMAL');
    await applyMigrations(connection, secret.historyStartMs);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
