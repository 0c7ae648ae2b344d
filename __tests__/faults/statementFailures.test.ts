import { restoreBackup } from '../../src/backup/importBackup';
import { createDatabase } from '../../src/db/createDatabase';
import { MIGRATIONS } from '../../src/db/migrations';
import { processUsage } from '../../src/processing/processUsage';
import { changeAppGrade } from '../../src/processing/userChanges';
import type { Services } from '../../src/services/Services';
import { createUsedPhone, exportBytes, openBytes } from '../support/backups';
import { createTestPhone, MANAGED_APP, type TestPhone } from '../support/createTestPhone';
import { dumpDatabase } from '../support/dumpDatabase';
import { interceptStatements } from '../support/interceptStatements';

/** Returns a phone with 40 minutes of history, at 23:00 on Sunday. */
async function createSmallPhone() {
  const phone = await createTestPhone({ startTime: '2027-01-10T22:20:00Z' });
  phone.unlockScreen();
  await phone.completeOnboarding();
  phone.runApp(MANAGED_APP, 30);
  phone.keepScreenOff(10);
  await phone.processUsage();
  phone.unlockScreen();
  phone.runApp(MANAGED_APP, 10);
  return phone;
}

/** Reads the file as it is, without opening it through the app, which would migrate it. */
async function dumpFile({ services: { driver, keyStore } }: TestPhone) {
  const connection = await driver.open();
  await connection.execute(`PRAGMA key = "x'${JSON.parse(keyStore.secret!).keyHex}'"`);
  return {
    version: await connection.selectRows('PRAGMA user_version'),
    schema: await connection.selectRows('SELECT sql FROM sqlite_master'),
    tables: await dumpDatabase({ database: { read: (operation) => operation(connection) } }),
  };
}

/** Fails each statement of `operation` in turn, from the same file. Returns their number. */
async function failEveryStatement(phone: TestPhone, operation: (services: Services) => unknown) {
  const initialFile = phone.services.driver.exportBytes();
  const initialDump = await dumpFile(phone);

  function startProcess(failingIndex: number) {
    phone.services.driver.importBytes(initialFile?.slice() ?? null);
    const counter = { statementCount: 0 };
    const driver = interceptStatements(phone.services.driver, () => {
      if (counter.statementCount++ === failingIndex) throw new Error('disk I/O error');
    });
    const database = createDatabase({ ...phone.services, driver });
    return { services: { ...phone.services, database }, counter };
  }

  const cleanRun = startProcess(-1);
  await operation(cleanRun.services);
  const cleanDump = await dumpFile(phone);
  expect(cleanDump).not.toEqual(initialDump);

  const { statementCount } = cleanRun.counter;
  for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
    const { services } = startProcess(failingIndex);
    const isRejected = await Promise.resolve(operation(services)).then(
      () => false,
      (error) => error.message === 'disk I/O error',
    );
    expect({ failingIndex, isRejected }).toEqual({ failingIndex, isRejected: true });
    expect(await dumpFile(phone)).toEqual(initialDump);

    await operation(services);
    expect(await dumpFile(phone)).toEqual(cleanDump);
  }
  return statementCount;
}

describe('a failure at any SQL statement changes nothing, and a retry reaches the clean result', () => {
  it('in a run', async () => {
    expect(await failEveryStatement(await createSmallPhone(), processUsage)).toBeGreaterThan(15);
  });

  it('in a day close with a weekly report', async () => {
    const phone = await createSmallPhone();
    phone.keepScreenOff(60);

    await failEveryStatement(phone, processUsage);

    const { weekly_reports: reports } = (await dumpFile(phone)).tables;
    expect(reports).toHaveLength(1);
  });

  it('in a regrade', async () => {
    const regrade = (services: Services) => changeAppGrade(services, MANAGED_APP, 'neutral');

    expect(await failEveryStatement(await createSmallPhone(), regrade)).toBeGreaterThan(15);
  });

  it('in an import', async () => {
    const { services: oldServices } = await createUsedPhone();
    const contents = await openBytes(oldServices, await exportBytes(oldServices));
    contents.tables.indexSamples = contents.tables.indexSamples.slice(-600);
    const phone = await createSmallPhone();
    phone.advanceTo('2027-01-12T08:00:00Z');

    const statementCount = await failEveryStatement(phone, (services) =>
      restoreBackup(services, contents),
    );

    expect(statementCount).toBeGreaterThan(30);
  });

  it('in the migration of an empty file', async () => {
    const phone = await createTestPhone();
    await phone.services.database.erase(1234);

    const statementCount = await failEveryStatement(phone, ({ database }) =>
      database.read(async () => {}),
    );

    expect(statementCount).toBeGreaterThan(MIGRATIONS.flat().length);
  });
});

it('keeps the earlier state when the disk fills during an import', async () => {
  const { services: oldServices } = await createUsedPhone();
  const contents = await openBytes(oldServices, await exportBytes(oldServices));
  const { services } = await createSmallPhone();
  const initialDump = await dumpDatabase(services);
  // SQLite raises the limit to the file's current size.
  await services.database.read((sql) => sql.selectRows('PRAGMA max_page_count = 1'));

  await expect(restoreBackup(services, contents)).rejects.toMatchObject({ failure: 'diskFull' });
  expect(await dumpDatabase(services)).toEqual(initialDump);
});
