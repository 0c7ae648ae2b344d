import { z } from 'zod';
import type { Row } from '../db/repositories/backupRepository';

// One check for the array costs far less than a schema for each element.
const integerArraySchema = z.custom<number[]>(
  (value) => Array.isArray(value) && value.every(Number.isSafeInteger),
);

/** Timestamps shrink to their differences, and repeated values to an index. */
export const encodedColumnSchema = z.union([
  z.object({ deltas: integerArraySchema }),
  z.object({ dictionary: z.array(z.unknown()), indexes: integerArraySchema }),
]);
type EncodedColumn = z.infer<typeof encodedColumnSchema>;
type EncodedColumns = Record<string, EncodedColumn>;

function isInteger(value: unknown): value is number {
  return Number.isSafeInteger(value);
}

function encodeColumn(values: unknown[]): EncodedColumn {
  if (values.every(isInteger)) {
    return { deltas: values.map((value, rowIndex) => value - (values[rowIndex - 1] ?? 0)) };
  }
  const dictionary = [...new Set(values)];
  const indexesByValue = new Map(dictionary.map((value, valueIndex) => [value, valueIndex]));
  return { dictionary, indexes: values.map((value) => indexesByValue.get(value) ?? -1) };
}

function decodeColumn(column: EncodedColumn): unknown[] {
  if ('dictionary' in column) return column.indexes.map((index) => column.dictionary[index]);
  let sum = 0;
  return column.deltas.map((delta) => (sum += delta));
}

export function encodeRows(columnNames: readonly string[], rows: readonly Row[]): EncodedColumns {
  return Object.fromEntries(
    columnNames.map((name) => [name, encodeColumn(rows.map((row) => row[name]))]),
  );
}

/** A column that is shorter than another leaves its field undefined in the remaining rows. */
export function decodeRows(columns: EncodedColumns): Row[] {
  const rows: Row[] = [];
  for (const [name, column] of Object.entries(columns)) {
    decodeColumn(column).forEach((value, rowIndex) => {
      (rows[rowIndex] ??= {})[name] = value;
    });
  }
  return rows;
}
