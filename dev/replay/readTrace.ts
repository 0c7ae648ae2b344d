import { readFileSync } from 'node:fs';
import { parse, type Info } from 'csv-parse/sync';
import { z } from 'zod';
import { GRADES, type PackagePresets } from '../../src/domain/apps/appGrade';
import type { AndroidEvent } from '../../src/domain/usage/androidEvent';

const COLUMNS = ['timestampMs', 'eventType', 'packageId', 'className'];

const rowSchema = z.object({
  // 12 or 13 digits cover 1973 to 2286, and exclude seconds and a spreadsheet's 1.75677E+12.
  timestampMs: z
    .string()
    .regex(/^\d{12,13}$/, 'must be whole epoch milliseconds')
    .transform(Number),
  eventType: z.string().regex(/^\d+$/, 'must be an integer').transform(Number),
  packageId: z.string().min(1, 'must not be empty'),
  className: z.string().transform((className) => className || null),
});

const gradesSchema = z.record(z.string(), z.enum([...GRADES, 'system']));

function parseHeader(cells: string[]): string[] {
  const header = cells.map(
    (cell) => COLUMNS.find((column) => column.toLowerCase() === cell.toLowerCase()) ?? cell,
  );
  const missingColumns = COLUMNS.filter((column) => !header.includes(column));
  if (missingColumns.length === 0) return header;
  throw new Error(`line 1: the header lacks ${missingColumns.join(', ')}; expected ${COLUMNS}`);
}

function parseTrace(bytes: Buffer): AndroidEvent[] {
  const rows = parse<{ record: Record<string, string>; info: Info }>(bytes, {
    bom: true,
    columns: parseHeader,
    delimiter: [',', ';', '\t'],
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  if (rows.length === 0) throw new Error('line 2: the trace has no events');

  return rows.map(({ record, info }) => {
    const result = rowSchema.safeParse(record);
    if (result.success) return result.data;
    const problems = result.error.issues.map(
      ({ path: [column], message }) => `${String(column)} "${record[String(column)]}" ${message}`,
    );
    throw new Error(`line ${info.lines}: ${problems.join('; ')}`);
  });
}

function parseGrades(bytes: Buffer): PackagePresets {
  const result = gradesSchema.safeParse(JSON.parse(new TextDecoder().decode(bytes)));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return new Map(
    Object.entries(result.data).map(([packageId, packageClass]) => [
      packageId,
      { label: packageId, packageClass },
    ]),
  );
}

function parseFile<Result>(path: string, parseBytes: (bytes: Buffer) => Result): Result {
  try {
    return parseBytes(readFileSync(path));
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`, { cause: error });
  }
}

export function readTrace(path: string): AndroidEvent[] {
  return parseFile(path, parseTrace);
}

export function readGrades(path: string): PackagePresets {
  return parseFile(path, parseGrades);
}
