import * as fc from 'fast-check';
import { MAX_FILE_BYTE_COUNT } from '../../src/backup/envelope';
import { createBackupFile } from '../../src/backup/exportBackup';
import { restoreBackup } from '../../src/backup/importBackup';
import { TABLE_NAMES } from '../../src/db/repositories/backupRepository';
import { saveEntities } from '../../src/db/table';
import { TABLES } from '../../src/db/tables';
import { GRADES } from '../../src/domain/apps/appGrade';
import { DAY_MS, MINUTE_MS } from '../../src/domain/calendar/duration';
import {
  createNewPhone,
  createUsedPhone,
  exportBytes,
  importBytes,
  openBytes,
  PASSWORD,
  reduceKeyIterations,
} from '../support/backups';
import { createTestPhone, MANAGED_APP, type TestPhone } from '../support/createTestPhone';
import { dumpTables } from '../support/dumpDatabase';

async function copyToNewPhone(phone: TestPhone) {
  const newPhone = await createNewPhone(phone);
  [phone, newPhone].forEach(({ services }) => reduceKeyIterations(services));
  await importBytes(newPhone.services, await exportBytes(phone.services));
  return newPhone;
}

it('covers every table of the database', async () => {
  const tables = await dumpTables(await createTestPhone());

  expect(TABLE_NAMES.map((name) => TABLES[name].name).sort()).toEqual(Object.keys(tables).sort());
});

it('round-trips arbitrary rows', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1 }),
    fc.constantFrom('__proto__', "'); DROP TABLE gaps; --", 'a\nb\u2028"\\', '👨‍👩‍👧 도롱', '12'),
  );
  const instant = fc.integer({ min: 0, max: 253_402_214_400_000 });
  const range = fc.tuple(instant, instant).map((instants) => ({
    startMs: Math.min(...instants),
    endMs: Math.max(...instants),
  }));
  const grade = fc.constantFrom(...GRADES);
  const balanceIndex = fc.integer({ min: 1, max: 99 });
  const delta = fc.double({ min: -1, max: 1, noNaN: true });
  const appGrade = fc.record({
    packageId: text,
    label: text,
    grade,
    isCustom: fc.boolean(),
    presetGrade: fc.option(grade),
    updatedAtMs: instant,
  });
  const session = fc
    .tuple(range, fc.record({ packageId: text, grade, isCheck: fc.boolean() }))
    .map(([times, fields]) => ({ ...times, ...fields }));
  const sample = fc.record({
    minuteMs: fc.nat().map((minuteIndex) => minuteIndex * MINUTE_MS),
    value: balanceIndex,
    delta,
    appliedDelta: delta,
    cause: fc.constantFrom(...(['managedUse', 'rest', 'none'] as const)),
    packageId: fc.option(text),
  });
  const report = fc.record({
    weekStart: fc.constantFrom('2026-12-28', '2027-01-04'),
    dayCount: fc.integer({ min: 1, max: 7 }),
    avgIndex: fc.double({ min: 1, max: 99, noNaN: true }),
    minIndex: balanceIndex,
    screenMin: fc.maxSafeNat(),
    managedMin: fc.nat(),
    unlocks: fc.nat(),
    daysMet: fc.nat(7),
    topApps: fc.array(fc.record({ packageId: text, minutes: fc.nat() }), { maxLength: 3 }),
    prevAvgIndex: fc.option(balanceIndex),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(fc.array(appGrade), fc.array(session), fc.array(sample), fc.array(report)),
      async ([appGrades, sessions, samples, reports]) => {
        const phone = await createTestPhone();
        await phone.services.database.write(async (sql) => {
          await saveEntities(sql, TABLES.appGrades, appGrades);
          await saveEntities(sql, TABLES.sessions, sessions);
          await saveEntities(sql, TABLES.indexSamples, samples);
          await saveEntities(sql, TABLES.weeklyReports, reports);
        });

        expect(await dumpTables(await copyToNewPhone(phone))).toEqual(await dumpTables(phone));
      },
    ),
    { seed: 5, numRuns: 20 },
  );
});

describe('two days of 20,000 events', () => {
  const DAY_COUNT = 2;
  const RETAINED_DAY_COUNT = 36;
  let phone: TestPhone;

  beforeAll(async () => {
    // The worst case: each pair of Android's events is a switch to another of 200 apps.
    const rowCount = (DAY_COUNT * 20_000) / 2;
    const stepMs = (DAY_COUNT * DAY_MS) / rowCount;
    phone = await createTestPhone();
    await phone.services.database.write(async (sql) => {
      await sql.execute(
        `WITH RECURSIVE steps(n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM steps WHERE n < ?1 - 1)
       INSERT INTO sessions (packageId, grade, startMs, endMs, isCheck)
       SELECT 'com.example.application.number' || (n * 7919 % 200), 'neutral',
         1790000000000 + n * ?2 + n * 31 % 997, 1790000005000 + n * ?2 + n * 17 % 991, 1
       FROM steps`,
        [rowCount, stepMs],
      );
      await sql.execute(
        `INSERT INTO usage_events (kind, packageId, startMs, endMs)
       SELECT 'foreground', packageId, startMs, endMs FROM sessions`,
      );
    });
  });

  it('have a size at which 36 days take a quarter of the limit', async () => {
    const bytesPerDay = (await exportBytes(phone.services)).length / DAY_COUNT;

    expect(bytesPerDay * RETAINED_DAY_COUNT).toBeLessThan(MAX_FILE_BYTE_COUNT / 4);
  });

  it('round-trip across several pages of each table', async () => {
    expect(await dumpTables(await copyToNewPhone(phone))).toEqual(await dumpTables(phone));
  });
});

it('reports progress that only rises', async () => {
  const { services } = await createUsedPhone();
  const exportFractions: number[] = [];
  const restoreFractions: number[] = [];

  const { bytes } = await createBackupFile(services, PASSWORD, (fraction) =>
    exportFractions.push(fraction),
  );
  await restoreBackup(services, await openBytes(services, bytes), (fraction) =>
    restoreFractions.push(fraction),
  );

  for (const fractions of [exportFractions, restoreFractions]) {
    expect(fractions.length).toBeGreaterThanOrEqual(TABLE_NAMES.length);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBeLessThanOrEqual(1);
  }
});

it('shares no salt, nonce or plaintext between two exports', async () => {
  const { services } = await createUsedPhone();

  const first = Buffer.from(await exportBytes(services));
  const second = Buffer.from(await exportBytes(services));

  expect(first.subarray(16, 32)).not.toEqual(second.subarray(16, 32));
  expect(first.subarray(32, 44)).not.toEqual(second.subarray(32, 44));
  expect(first.includes(MANAGED_APP)).toBe(false);
});
