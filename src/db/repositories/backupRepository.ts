import type { ProgressListener } from '../../domain/progress';
import type { SqlConnection, SqlValue } from '../../services/Database';
import { saveEntities, selectEntities, type Table } from '../table';
import { TABLES } from '../tables';

export type TableName = keyof typeof TABLES;
export type Row = Record<string, unknown>;
export type TableRows = {
  [Name in TableName]: (typeof TABLES)[Name] extends Table<infer Entity> ? Entity[] : never;
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

const ROWS_PER_PAGE = 5000;

/** The primary key of each table. `id` is assigned by SQLite and is no field of the entity. */
export const KEY_COLUMNS: Record<TableName, string[]> = {
  appGrades: ['packageId'],
  usageEvents: ['id'],
  sessions: ['id'],
  indexSamples: ['minuteMs'],
  gaps: ['startMs'],
  hourSummaries: ['date', 'startMs'],
  daySummaries: ['date'],
  appDaySummaries: ['date', 'packageId'],
  weeklyReports: ['weekStart'],
  goalNotices: ['date', 'goal'],
};

/** Returns the table without its entity type, for code that treats every table alike. */
export function getTable(tableName: TableName): Table<Row> {
  return TABLES[tableName] as unknown as Table<Row>;
}

export async function countAllRows(sql: SqlConnection): Promise<number> {
  const counts = TABLE_NAMES.map((name) => `(SELECT count(*) FROM ${TABLES[name].name})`);
  const [row] = await sql.selectRows<{ rowCount: number }>(
    `SELECT ${counts.join(' + ')} AS rowCount`,
  );
  return row?.rowCount ?? 0;
}

/** Passes the table to `onPage` in key order. Each page resumes from a key, so the cost is linear. */
export async function readTablePages(
  sql: SqlConnection,
  tableName: TableName,
  onPage: (rows: Row[]) => void,
): Promise<void> {
  const table = getTable(tableName);
  const keyColumns = KEY_COLUMNS[tableName];
  const keyedTable = { ...table, columns: [...new Set([...table.columns, ...keyColumns])] };
  const order = `ORDER BY ${keyColumns.join()} LIMIT ${ROWS_PER_PAGE}`;
  const afterKey = `WHERE (${keyColumns.join()}) > (${keyColumns.map(() => '?').join()})`;

  let rows = await selectEntities(sql, keyedTable, order);
  while (rows.length > 0) {
    onPage(rows);
    const lastRow = rows.at(-1);
    const lastKey = keyColumns.map((column) => lastRow?.[column] as SqlValue);
    rows = await selectEntities(sql, keyedTable, `${afterKey} ${order}`, lastKey);
  }
}

/** Replaces the rows of every table.  */
export async function replaceAllRows(
  sql: SqlConnection,
  tables: TableRows,
  onProgress: ProgressListener,
): Promise<void> {
  const rowCount = TABLE_NAMES.reduce((sum, name) => sum + tables[name].length, 0);
  let savedCount = 0;
  for (const tableName of TABLE_NAMES) {
    const table = getTable(tableName);
    await sql.execute(`DELETE FROM ${table.name}`);
    for (let offset = 0; offset < tables[tableName].length; offset += ROWS_PER_PAGE) {
      const rows = tables[tableName].slice(offset, offset + ROWS_PER_PAGE);
      await saveEntities<Row>(sql, table, rows);
      savedCount += rows.length;
      onProgress(savedCount / rowCount);
    }
  }
}
