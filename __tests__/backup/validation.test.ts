import { encodeRows } from '../../src/backup/columnEncoding';
import type { BackupContents } from '../../src/backup/backupContents';
import { decodePayload, encodePayload } from '../../src/backup/payload';
import { getTable, TABLE_NAMES } from '../../src/db/repositories/backupRepository';
import { DAY_MS } from '../../src/domain/calendar/duration';
import { createUsedPhone, exportBytes } from '../support/backups';

let payload: Uint8Array;

beforeAll(async () => {
  const { services } = await createUsedPhone();
  payload = await services.database.read((sql) => encodePayload(sql, 1));
});

const encodeText = (text: string) => new TextEncoder().encode(text);

async function editContents(edit: (contents: BackupContents) => unknown) {
  const contents = await decodePayload(payload);
  edit(contents);
  const { createdAtMs, state, tables } = contents;
  const pages = TABLE_NAMES.map((table) => ({
    table,
    columns: encodeRows(getTable(table).columns, tables[table]),
  }));
  const manifest = { createdAtMs, state, rowCount: Object.values(tables).flat().length };
  return encodeText([manifest, ...pages].map((line) => JSON.stringify(line)).join('\n'));
}

const INVALID_EDITS: Record<string, (contents: BackupContents) => unknown> = {
  'an index of 100': ({ tables }) => (tables.indexSamples[0]!.value = 100),
  'a negative count': ({ tables }) => (tables.daySummaries[0]!.unlocks = -1),
  'a fractional instant': ({ tables }) => (tables.sessions[0]!.endMs += 0.5),
  'an impossible date': ({ tables }) => (tables.goalNotices[0]!.date = '2027-02-30'),
  'an unknown grade': ({ tables }) => Object.assign(tables.appGrades[0]!, { grade: 'blocked' }),
  'three shields': ({ state }) => (state.streak.shields = 3),
  'a floor of 0': ({ state }) => (state.goals.floor = 0),
  'a duplicate key': ({ tables }) => tables.appGrades.push(tables.appGrades[0]!),
  'a duplicate composite key': ({ tables }) => tables.hourSummaries.push(tables.hourSummaries[0]!),
  'a session that ends before its start': ({ tables }) => (tables.sessions[0]!.endMs = 0),
  'a foreground event without an app': ({ tables }) =>
    Object.assign(tables.usageEvents[0]!, { kind: 'foreground', packageId: null }),
  'a sample inside a minute': ({ tables }) => (tables.indexSamples[0]!.minuteMs += 1),
  'a closed day with the status open': ({ tables }) => (tables.daySummaries[0]!.status = 'open'),
  'a week that starts on Tuesday': ({ tables }) =>
    (tables.weeklyReports[0]!.weekStart = '2027-01-05'),
  'a streak above its best': ({ state }) => (state.streak.current = state.streak.best + 1),
  'days without a tracking state': ({ state }) => (state.tracking = null),
  'a checkpoint after the last run': ({ state }) => (state.tracking!.checkpointMs += DAY_MS),
  'a last run a year after the open day': ({ state }) =>
    (state.tracking!.lastProcessedAtMs += 365 * DAY_MS),
  'an open day that started in 1970': ({ state }) => (state.tracking!.openDay.startMs = 0),
  'an open day that ends in 2999': ({ state, tables }) => {
    state.tracking!.openDay.date = '2999-01-01';
    tables.daySummaries.pop();
  },
  'an open day that is already closed': ({ state }) =>
    (state.tracking!.openDay.date = '2027-01-10'),
};

it('accepts unedited contents', async () => {
  expect(await decodePayload(await editContents(() => {}))).toEqual(await decodePayload(payload));
});

it.each(Object.keys(INVALID_EDITS))('refuses %s', async (name) => {
  const editedPayload = await editContents(INVALID_EDITS[name]!);

  await expect(decodePayload(editedPayload)).rejects.toMatchObject({ failure: 'invalidData' });
});

it.each<[string, (text: string) => string]>([
  ['no text', () => ''],
  ['broken JSON', (text) => text.slice(0, -5)],
  ['a missing page', (text) => text.replace(/\n.*/, '')],
  ['an unknown table', (text) => text.replace('"gaps"', '"sqlite_master"')],
  ['a missing column', (text) => text.replace('"label":', '"title":')],
  ['an index outside its dictionary', (text) => text.replace('"indexes":[0', '"indexes":[99')],
  ['a column longer than the others', (text) => text.replace('"indexes":[', '"indexes":[0,')],
])('refuses a payload with %s', async (_name, edit) => {
  const editedPayload = encodeText(edit(new TextDecoder().decode(payload)));

  await expect(decodePayload(editedPayload)).rejects.toMatchObject({ failure: 'invalidData' });
});

it('exports no file that import would refuse', async () => {
  const { services } = await createUsedPhone();
  await services.database.write((sql) => sql.execute('UPDATE index_samples SET value = 100'));

  await expect(exportBytes(services)).rejects.toMatchObject({ failure: 'invalidData' });
});
