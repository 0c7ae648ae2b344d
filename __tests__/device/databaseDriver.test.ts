import { Directory, File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { databaseDriver } from '../../src/device/databaseDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const nativeConnection = { execAsync: jest.fn(), runAsync: jest.fn() };
let createdFiles: File[];

beforeEach(async () => {
  await databaseDriver.deleteFiles();
  jest.mocked(openDatabaseAsync).mockImplementation(async (fileName, _, directoryUri) => {
    new Directory(directoryUri).create({ intermediates: true });
    createdFiles = ['', '-wal', '-shm'].map((suffix) => new File(directoryUri, fileName + suffix));
    createdFiles.forEach((file) => file.create());
    return nativeConnection as never;
  });
});

it('finds the file only after it was opened', async () => {
  expect(await databaseDriver.hasFile()).toBe(false);
  await databaseDriver.open();
  expect(await databaseDriver.hasFile()).toBe(true);
});

it('deletes the database with its journals', async () => {
  await databaseDriver.open();
  await databaseDriver.deleteFiles();
  expect(createdFiles.map((file) => file.exists)).toEqual([false, false, false]);
});

it('binds the parameters of a statement', async () => {
  const connection = await databaseDriver.open();
  await connection.execute('DELETE FROM t WHERE id = ?', [7]);
  expect(nativeConnection.runAsync).toHaveBeenCalledWith('DELETE FROM t WHERE id = ?', [7]);
});

it('runs a statement without parameters in one native call', async () => {
  const connection = await databaseDriver.open();
  await connection.execute('COMMIT');
  expect(nativeConnection.execAsync).toHaveBeenCalledWith('COMMIT');
});
