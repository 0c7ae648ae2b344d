import { z } from 'zod';
import { loadAppState } from '../db/repositories/appStateRepository';
import {
  countAllRows,
  getTable,
  readTablePages,
  TABLE_NAMES,
  type Row,
  type TableName,
  type TableRows,
} from '../db/repositories/backupRepository';
import { appStateSchema } from '../domain/appState';
import { countSchema, instantSchema } from '../domain/fieldSchemas';
import type { ProgressListener } from '../domain/progress';
import type { SqlConnection } from '../services/Database';
import type { BackupContents } from './backupContents';
import { BackupError } from './BackupError';
import { concatBytes } from './bytes';
import { decodeRows, encodedColumnSchema, encodeRows } from './columnEncoding';
import { findInconsistency } from './consistency';

// The payload is JSON Lines: one manifest, then one line for each page of a table. Expo's
// TextDecoder runs in JavaScript, so no step handles more than a line.
const LINE_FEED = 0x0a;

const manifestSchema = z.object({
  createdAtMs: instantSchema,
  rowCount: countSchema,
  state: appStateSchema,
});

const pageSchema = z.object({
  table: z.enum(TABLE_NAMES),
  columns: z.record(z.string(), encodedColumnSchema),
});

function encodeLine(value: z.input<typeof manifestSchema | typeof pageSchema>): Uint8Array {
  return new TextEncoder().encode(`${JSON.stringify(value)}\n`);
}

/** Returns the whole database as a payload. */
export async function encodePayload(
  sql: SqlConnection,
  createdAtMs: number,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const rowCount = await countAllRows(sql);
  const lines = [encodeLine({ createdAtMs, rowCount, state: await loadAppState(sql) })];
  let encodedCount = 0;
  for (const table of TABLE_NAMES) {
    await readTablePages(sql, table, (rows) => {
      lines.push(encodeLine({ table, columns: encodeRows(getTable(table).columns, rows) }));
      encodedCount += rows.length;
      onProgress?.(encodedCount / rowCount);
    });
  }
  return concatBytes(lines);
}

function splitLines(payload: Uint8Array): Uint8Array[] {
  const lines: Uint8Array[] = [];
  let startOffset = 0;
  while (startOffset < payload.length) {
    const lineFeedOffset = payload.indexOf(LINE_FEED, startOffset);
    const endOffset = lineFeedOffset === -1 ? payload.length : lineFeedOffset + 1;
    lines.push(payload.subarray(startOffset, endOffset));
    startOffset = endOffset;
  }
  return lines;
}

function parseLine(line: Uint8Array | undefined): unknown {
  return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(line));
}

/** Lets React draw the progress and handle touches. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

async function parsePayload(
  payload: Uint8Array,
  onProgress?: ProgressListener,
): Promise<BackupContents> {
  const [manifestLine, ...pageLines] = splitLines(payload);
  const { createdAtMs, rowCount, state } = manifestSchema.parse(parseLine(manifestLine));
  const emptyTables = TABLE_NAMES.map((tableName) => [tableName, []]);
  const tables: Record<TableName, Row[]> = Object.fromEntries(emptyTables);

  let parsedCount = 0;
  for (const [lineIndex, line] of pageLines.entries()) {
    const { table, columns } = pageSchema.parse(parseLine(line));
    const { schema } = getTable(table);
    const rows = decodeRows(columns);
    for (const row of rows) tables[table].push(schema.parse(row));
    parsedCount += rows.length;
    onProgress?.((lineIndex + 1) / pageLines.length);
    await yieldToEventLoop();
  }
  if (parsedCount !== rowCount) {
    throw new Error(`The manifest's rowCount is ${rowCount}, but the pages hold ${parsedCount}.`);
  }
  return { createdAtMs, state, tables: tables as TableRows };
}

/** Returns contents that are safe to restore, or rejects with `invalidData`. */
export async function decodePayload(
  payload: Uint8Array,
  onProgress?: ProgressListener,
): Promise<BackupContents> {
  const contents = await parsePayload(payload, onProgress).catch((cause: unknown) => {
    throw new BackupError('invalidData', 'The payload does not match its schema.', { cause });
  });
  const inconsistency = findInconsistency(contents);
  if (inconsistency) throw new BackupError('invalidData', inconsistency);
  return contents;
}
