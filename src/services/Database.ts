import type { Unsubscribe } from './Unsubscribe';

export type SqlValue = string | number | null;

/** Runs one statement a call. `parameters` bind to `?` or `?N` placeholders. */
export interface SqlConnection {
  execute(statement: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface DriverConnection extends SqlConnection {
  close(): Promise<void>;
}

/** Access to the database file. `createDatabase` keys and migrates the connection. */
export interface DatabaseDriver {
  hasFile(): Promise<boolean>;
  open(): Promise<DriverConnection>;
  /** Deletes the database and its journals. Does nothing when they do not exist. */
  deleteFiles(): Promise<void>;
}

export type SqlOperation<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * The encrypted database: one connection, opened on first use, behind one mutex. An operation must
 * not call `read`, `write` or `erase`. Storage faults reject with a `StorageError`.
 */
export interface Database {
  read<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. */
  write<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /**
   * Deletes the files and replaces the key. The next database imports no usage from before
   * `historyStartMs`, or from before that of an earlier `erase`.
   */
  erase(historyStartMs: number): Promise<void>;
  /** Calls `listener` after each committed `write` and each `erase`. */
  onChange(listener: () => void): Unsubscribe;
}
