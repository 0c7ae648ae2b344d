import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { buildScenario } from '../dev/scenarios/buildScenario';
import { PackageId } from '../dev/scenarios/sampleApps';
import { SCENARIOS } from '../dev/scenarios/scenarios';
import { createDatabase } from '../src/db/createDatabase';
import { listAppGrades } from '../src/db/repositories/appGradeRepository';
import { SqlCipherDriver } from './SqlCipherDriver';

const NOW_MS = Date.parse('2026-03-19T16:20Z');
const PLAINTEXTS = ['SQLite format 3', 'CREATE TABLE', PackageId.YOUTUBE, 'YouTube', '2026-03-19'];

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'dorong-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

async function createUsedDevice() {
  const driver = new SqlCipherDriver(path.join(directory, 'dorong.db'));
  const device = createFakeServices({ driver, nowMs: NOW_MS });
  await buildScenario(device, SCENARIOS['first-day'], NOW_MS);
  return device;
}

function findPlaintexts(fileName: string) {
  const bytes = readFileSync(path.join(directory, fileName));
  expect(bytes.length).toBeGreaterThan(0);
  return PLAINTEXTS.filter((plaintext) => bytes.includes(plaintext));
}

it('writes no plaintext to the write-ahead log', async () => {
  await createUsedDevice();

  expect(findPlaintexts('dorong.db-wal')).toEqual([]);
});

it('writes no plaintext to the database file', async () => {
  const { database } = await createUsedDevice();
  await database.read((sql) => sql.selectRows('PRAGMA wal_checkpoint(TRUNCATE)'));

  expect(findPlaintexts('dorong.db')).toEqual([]);
});

it('holds each searched plaintext once it is decrypted', async () => {
  const { database } = await createUsedDevice();
  await database.read(async (sql) => {
    await sql.execute("ATTACH DATABASE ? AS plain KEY ''", [path.join(directory, 'plain.db')]);
    await sql.selectRows("SELECT sqlcipher_export('plain')");
    await sql.execute('DETACH DATABASE plain');
  });

  expect(findPlaintexts('plain.db')).toEqual(PLAINTEXTS);
});

it('reopens with the stored key', async () => {
  const device = await createUsedDevice();

  const appGrades = await createDatabase(device).read(listAppGrades);

  expect(appGrades).toContainEqual(expect.objectContaining({ packageId: PackageId.YOUTUBE }));
});

it('refuses a wrong key', async () => {
  const device = await createUsedDevice();
  device.keyStore.secret = JSON.stringify({ keyHex: '00'.repeat(32), historyStartMs: 0 });

  await expect(createDatabase(device).read(listAppGrades)).rejects.toMatchObject({
    failure: 'corrupt',
  });
});

it('refuses a connection without a key', async () => {
  const { driver } = await createUsedDevice();
  const connection = await driver.open();

  await expect(connection.selectRows('SELECT * FROM sqlite_master')).rejects.toThrow(
    'file is not a database',
  );
  await connection.close();
});

it('leaves no file after an erase', async () => {
  const { database } = await createUsedDevice();

  await database.erase(NOW_MS);

  expect(readdirSync(directory)).toEqual([]);
});
