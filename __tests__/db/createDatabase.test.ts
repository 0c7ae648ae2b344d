import { createDatabase } from '../../src/db/createDatabase';
import { loadAppState, saveAppState } from '../../src/db/repositories/appStateRepository';
import { createTestPhone } from '../support/createTestPhone';

const createServices = async () => (await createTestPhone()).services;

/** Returns services whose database holds `historyStartMs: 7`. */
async function createServicesWithData() {
  const services = await createServices();
  await services.database.write((sql) => saveAppState(sql, { historyStartMs: 7 }));
  return services;
}

const readAfterRestart = (services) => createDatabase(services).read(loadAppState);

it('reopens the database with the stored key', async () => {
  expect(await readAfterRestart(await createServicesWithData())).toMatchObject({
    historyStartMs: 7,
  });
});

it('creates no file while the key store is unreachable', async () => {
  const { database, driver, keyStore } = await createServices();
  keyStore.isReachable = false;

  await expect(database.read(loadAppState)).rejects.toMatchObject({
    failure: 'keyStoreUnavailable',
  });
  expect(await driver.hasFile()).toBe(false);
});

it('opens on a retry once the key store is back', async () => {
  const { database, keyStore } = await createServices();
  keyStore.isReachable = false;
  await database.read(loadAppState).catch(() => undefined);
  keyStore.isReachable = true;

  expect(await database.read(loadAppState)).toMatchObject({ tracking: null });
});

it('creates no table in a build without SQLCipher', async () => {
  const { database, driver } = await createServices();
  driver.cipherVersion = null;

  await expect(database.read(loadAppState)).rejects.toMatchObject({
    failure: 'encryptionUnavailable',
  });
  expect(Buffer.from(driver.exportBytes()).includes('CREATE TABLE')).toBe(false);
});

it('generates no key over an existing database', async () => {
  const services = await createServicesWithData();
  services.keyStore.secret = null;

  await expect(readAfterRestart(services)).rejects.toMatchObject({ failure: 'keyLost' });
  expect(services.keyStore.secret).toBeNull();
});

it('refuses a database from a newer release', async () => {
  const services = await createServices();
  await services.database.write((sql) => sql.execute('PRAGMA user_version = 999'));

  await expect(readAfterRestart(services)).rejects.toMatchObject({ failure: 'newerVersion' });
});

it('opens a new connection after it finds a corrupt page', async () => {
  const { database } = await createServicesWithData();
  const getConnection = () => database.read(async (sql) => sql);
  const firstConnection = await getConnection();

  const failingRead = database.read(() =>
    Promise.reject(new Error('database disk image is malformed')),
  );

  await expect(failingRead).rejects.toMatchObject({ failure: 'corrupt' });
  expect(await getConnection()).not.toBe(firstConnection);
});

it('rolls back a failed write and notifies no listener', async () => {
  const { database } = await createServicesWithData();
  const listener = jest.fn();
  database.onChange(listener);

  const failingWrite = database.write(async (sql) => {
    await saveAppState(sql, { historyStartMs: 8 });
    throw new Error('Injected failure.');
  });

  await expect(failingWrite).rejects.toThrow('Injected failure.');
  expect(await database.read(loadAppState)).toMatchObject({ historyStartMs: 7 });
  expect(listener).not.toHaveBeenCalled();
});

it('replaces the key when it erases', async () => {
  const { database, keyStore } = await createServicesWithData();
  const { keyHex } = JSON.parse(keyStore.secret);
  await database.erase(9);

  expect(keyStore.secret).not.toContain(keyHex);
});

it('keeps the history start when erasing stops after the deletion', async () => {
  const services = await createServicesWithData();
  jest.spyOn(services.cryptography, 'getRandomBytes').mockRejectedValueOnce(new Error('Injected.'));
  await expect(services.database.erase(9)).rejects.toThrow('Injected.');

  expect(await readAfterRestart(services)).toMatchObject({ historyStartMs: 9 });
});
