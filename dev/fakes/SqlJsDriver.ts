import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import type { DatabaseDriver, DriverConnection, SqlValue } from '../../src/services/Database';

const KEY_PRAGMA = /^\s*PRAGMA\s+key\b/i;
const CIPHER_VERSION_PRAGMA = /^\s*PRAGMA\s+cipher_version\b/i;

function selectRows<Row>(file: SqlJsDatabase, statement: string, parameters: SqlValue[]): Row[] {
  const preparedStatement = file.prepare(statement, parameters);
  try {
    const rows: Row[] = [];
    while (preparedStatement.step()) rows.push(preparedStatement.getAsObject() as Row);
    return rows;
  } finally {
    preparedStatement.free();
  }
}

/**
 * SQLite in memory. It encrypts nothing, but answers as SQLCipher does: it reports a cipher version
 * and refuses a key other than the first one that it was given.
 */
export class SqlJsDriver implements DatabaseDriver {
  /** Null imitates a build without SQLCipher. */
  cipherVersion: string | null = '4.6.1 community';
  private file: SqlJsDatabase | null = null;
  private fileKeyPragma: string | null = null;

  constructor(private readonly sqlJs: SqlJsStatic) {}

  async hasFile(): Promise<boolean> {
    return this.file !== null;
  }

  async open(): Promise<DriverConnection> {
    const file = (this.file ??= new this.sqlJs.Database());
    let keyPragma: string | null = null;

    const runStatement = async <Row>(
      statement: string,
      parameters: SqlValue[] = [],
    ): Promise<Row[]> => {
      if (CIPHER_VERSION_PRAGMA.test(statement)) {
        return this.cipherVersion ? [{ cipher_version: this.cipherVersion } as Row] : [];
      }
      if (KEY_PRAGMA.test(statement)) {
        keyPragma = statement;
        this.fileKeyPragma ??= statement;
        return [];
      }
      if (keyPragma !== this.fileKeyPragma) throw new Error('file is not a database');
      return selectRows<Row>(file, statement, parameters);
    };

    return {
      execute: async (statement, parameters) => void (await runStatement(statement, parameters)),
      selectRows: runStatement,
      // Exporting reopens the file, which rolls back an open transaction as closing does.
      close: async () => void this.exportBytes(),
    };
  }

  async deleteFiles(): Promise<void> {
    this.importBytes(null);
  }

  /** Returns the file, or null without one. Call it outside a transaction. */
  exportBytes(): Uint8Array | null {
    return this.file?.export() ?? null;
  }

  /** Replaces the file, which accepts the next key that it is given. Call it before `open`. */
  importBytes(bytes: Uint8Array | null): void {
    this.file?.close();
    this.file = bytes && new this.sqlJs.Database(bytes);
    this.fileKeyPragma = null;
  }
}
