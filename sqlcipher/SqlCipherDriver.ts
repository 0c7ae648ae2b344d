import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { createStatementCache, type PreparedStatement } from '../src/db/statementCache';
import type { DatabaseDriver, DriverConnection, SqlValue } from '../src/services/Database';

type Callback<Result> = (error: Error | null, result: Result) => void;

// Declared here so that the project type-checks without this directory's packages installed.
interface NativeStatement {
  all(parameters: SqlValue[], callback: Callback<unknown[]>): void;
  finalize(callback: Callback<void>): void;
}
interface NativeDatabase {
  prepare(statement: string, callback: Callback<void>): NativeStatement;
  close(callback: Callback<void>): void;
}
interface NativeModule {
  Database: new (filePath: string, callback: Callback<void>) => NativeDatabase;
}

const sqlCipher: NativeModule = createRequire(__filename)('@journeyapps/sqlcipher');

const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

async function prepareStatement(
  database: NativeDatabase,
  statement: string,
): Promise<PreparedStatement> {
  const prepared = await new Promise<NativeStatement>((resolve, reject) => {
    const preparing: NativeStatement = database.prepare(statement, (error) =>
      error ? reject(error) : resolve(preparing),
    );
  });
  return {
    selectAll: promisify(prepared.all.bind(prepared)),
    finalize: promisify(prepared.finalize.bind(prepared)),
  };
}

/** Real SQLCipher on Node. Needs `npm ci --prefix sqlcipher`. */
export class SqlCipherDriver implements DatabaseDriver {
  constructor(readonly filePath: string) {}

  async hasFile(): Promise<boolean> {
    return existsSync(this.filePath);
  }

  async open(): Promise<DriverConnection> {
    const database = await new Promise<NativeDatabase>((resolve, reject) => {
      const opening: NativeDatabase = new sqlCipher.Database(this.filePath, (error) =>
        error ? reject(error) : resolve(opening),
      );
    });
    const { selectRows, finalizeAll } = createStatementCache((statement) =>
      prepareStatement(database, statement),
    );
    return {
      execute: async (statement, parameters) => void (await selectRows(statement, parameters)),
      selectRows,
      close: () => finalizeAll().then(() => promisify(database.close.bind(database))()),
    };
  }

  async deleteFiles(): Promise<void> {
    await Promise.all(FILE_SUFFIXES.map((suffix) => rm(this.filePath + suffix, { force: true })));
  }
}
