import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dumpDatabase } from '../__tests__/support/dumpDatabase';
import { interceptStatements } from '../__tests__/support/interceptStatements';
import { createDevice, fillDatabase, OPERATIONS } from './interruptedOperations';
import { SqlCipherDriver } from './SqlCipherDriver';

let directory: string;

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'dorong-'));
});

afterAll(() => rmSync(directory, { recursive: true }));

/** Returns the driver of a filled database that has an empty log and no open connection. */
async function createFilledFile(fileName: string) {
  const driver = new SqlCipherDriver(path.join(directory, fileName));
  const open = jest.spyOn(driver, 'open');
  await fillDatabase(driver);
  await (await open.mock.results[0]!.value).close();
  return driver;
}

describe.each(['catchUp', 'import'] as const)('after SIGKILL during %s', (operationName) => {
  const operation = OPERATIONS[operationName];
  let initialDump: unknown;
  let cleanDump: unknown;
  let commitIndex: number;

  beforeAll(async () => {
    const statements: string[] = [];
    const driver = await createFilledFile(operationName);
    const device = createDevice(interceptStatements(driver, (text) => statements.push(text)));
    initialDump = await dumpDatabase(device);
    statements.length = 0;
    await operation(device);
    commitIndex = statements.indexOf('COMMIT');
    cleanDump = await dumpDatabase(device);
  });

  async function killAtStatement(statementIndex: number) {
    const driver = await createFilledFile(`${operationName}-${statementIndex}`);
    const script = path.join(__dirname, 'killedProcess.ts');
    const args = [script, driver.filePath, operationName, String(statementIndex)];
    const { signal, stderr } = spawnSync(process.execPath, ['--import', 'tsx', ...args]);
    expect({ signal, stderr: String(stderr) }).toEqual({ signal: 'SIGKILL', stderr: '' });
    expect(statSync(`${driver.filePath}-wal`).size).toBeGreaterThan(0);

    const device = createDevice(driver);
    const checkRows = await device.database.read((sql) => sql.selectRows('PRAGMA integrity_check'));
    expect(checkRows).toEqual([{ integrity_check: 'ok' }]);
    return device;
  }

  it.each([0.3, 0.6, 0.9])(
    'at %d of its statements, the earlier state is whole and a retry reaches the clean result',
    async (fraction) => {
      const device = await killAtStatement(Math.floor(commitIndex * fraction));
      expect(await dumpDatabase(device)).toEqual(initialDump);

      await operation(device);
      expect(await dumpDatabase(device)).toEqual(cleanDump);
    },
  );

  it('in its commit, the database holds the earlier state or the clean result', async () => {
    const device = await killAtStatement(commitIndex);

    expect([initialDump, cleanDump]).toContainEqual(await dumpDatabase(device));
  });
});
