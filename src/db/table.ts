import type { z } from 'zod';
import type { SqlConnection, SqlValue } from '../services/Database';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500;

/** A table whose columns are the fields of `schema`. */
export interface Table<Entity> {
  name: string;
  schema: z.ZodType<Entity>;
  columns: (keyof Entity & string)[];
  /** The columns stored as 0 or 1. */
  booleanColumns: (keyof Entity & string)[];
  /** The columns stored as JSON text. */
  jsonColumns: (keyof Entity & string)[];
}

export function defineTable<Shape extends Record<string, z.ZodType>>(
  name: string,
  schema: z.ZodObject<Shape>,
): Table<z.output<z.ZodObject<Shape>>> {
  type Column = keyof z.output<z.ZodObject<Shape>> & string;
  const fields = Object.entries(schema.shape);
  const listColumnsOfType = (type: string): Column[] =>
    fields.filter(([, field]) => field.type === type).map(([column]) => column as Column);
  return {
    name,
    schema,
    columns: fields.map(([column]) => column as Column),
    booleanColumns: listColumnsOfType('boolean'),
    jsonColumns: listColumnsOfType('array'),
  };
}

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : (value as SqlValue);
}

/** Inserts `entities` in batches. A row with the same primary key is replaced. */
export async function saveEntities<Entity>(
  sql: SqlConnection,
  table: Table<Entity>,
  entities: readonly Entity[],
): Promise<void> {
  const rowPlaceholders = `(${table.columns.map(() => '?').join(',')})`;
  for (let offset = 0; offset < entities.length; offset += ROWS_PER_INSERT) {
    const batch = entities.slice(offset, offset + ROWS_PER_INSERT);
    await sql.execute(
      `INSERT OR REPLACE INTO ${table.name} (${table.columns.join(',')})
       VALUES ${batch.map(() => rowPlaceholders).join(',')}`,
      batch.flatMap((entity) => table.columns.map((column) => toSqlValue(entity[column]))),
    );
  }
}

/** `clauses` is the constant SQL that follows `FROM table`; values go in `parameters`. */
export async function selectEntities<Entity>(
  sql: SqlConnection,
  table: Table<Entity>,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Entity[]> {
  const rows = await sql.selectRows<Record<string, unknown>>(
    `SELECT ${table.columns.join(',')} FROM ${table.name} ${clauses}`,
    parameters,
  );
  for (const row of rows) {
    for (const column of table.booleanColumns) row[column] = row[column] === 1;
    for (const column of table.jsonColumns) row[column] = JSON.parse(row[column] as string);
  }
  return rows as Entity[];
}
