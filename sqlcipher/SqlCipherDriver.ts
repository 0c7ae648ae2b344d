import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import type { DatabaseDriver, DriverConnection, SqlValue } from '../src/services/Database';

type Callback<Result> = (error: Error | null, result: Result) => void;

// Declared here so that the project type-checks without this directory's packages installed.
interface NativeDatabase {
  all(statement: string, parameters: SqlValue[], callback: Callback<unknown[]>): void;
  close(callback: Callback<void>): void;
}
interface NativeModule {
  Database: new (filePath: string, callback: Callback<void>) => NativeDatabase;
}

const sqlCipher: NativeModule = createRequire(__filename)('@journeyapps/sqlcipher');

const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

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
    const selectAll = promisify(database.all.bind(database));
    return {
      execute: async (statement, parameters = []) => void (await selectAll(statement, parameters)),
      selectRows: async <Row>(statement: string, parameters: SqlValue[] = []) =>
        (await selectAll(statement, parameters)) as Row[],
      close: promisify(database.close.bind(database)),
    };
  }

  async deleteFiles(): Promise<void> {
    await Promise.all(FILE_SUFFIXES.map((suffix) => rm(this.filePath + suffix, { force: true })));
  }
}
