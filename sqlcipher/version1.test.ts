import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { loadAppState } from '../src/db/repositories/appStateRepository';
import { SqlCipherDriver } from './SqlCipherDriver';

const directory = mkdtempSync(path.join(tmpdir(), 'dorong-'));

afterAll(() => rmSync(directory, { recursive: true }));

it('opens the encrypted version 1 database with a version 1 key store entry', async () => {
  const driver = new SqlCipherDriver(path.join(directory, 'dorong.db'));
  copyFileSync(path.join(__dirname, '../__tests__/fixtures/version1.sqlcipher'), driver.filePath);
  const { database, keyStore } = createFakeServices({ driver, nowMs: 0 });
  keyStore.secret = `{"keyHex":"${'01'.repeat(32)}","historyStartMs":0}`;

  expect(await database.read(loadAppState)).toMatchObject({
    goals: { floor: 25 },
    streak: { totalGoalDays: 1 },
  });
});
