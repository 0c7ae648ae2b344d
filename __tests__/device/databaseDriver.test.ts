import { Directory, File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { databaseDriver } from '../../src/device/databaseDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const nativeStatement = {
  executeAsync: jest.fn(async () => ({ getAllAsync: async () => [{ id: 7 }] })),
  finalizeAsync: jest.fn(async () => {}),
};
const nativeConnection = {
  prepareAsync: jest.fn(async () => nativeStatement),
  closeAsync: jest.fn(),
};
let createdFiles: File[];

beforeEach(async () => {
  jest.clearAllMocks();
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

it('binds the parameters of a statement and returns its rows', async () => {
  const connection = await databaseDriver.open();
  expect(await connection.selectRows('SELECT id FROM t WHERE id = ?', [7])).toEqual([{ id: 7 }]);
  expect(nativeStatement.executeAsync).toHaveBeenCalledWith([7]);
});

it('prepares a repeated statement once', async () => {
  const connection = await databaseDriver.open();
  await connection.execute('COMMIT');
  await connection.execute('COMMIT');
  expect(nativeConnection.prepareAsync.mock.calls).toEqual([['COMMIT']]);
  expect(nativeStatement.executeAsync).toHaveBeenCalledTimes(2);
});

it('closes the connection even when a statement fails to finalize', async () => {
  const connection = await databaseDriver.open();
  await connection.execute('COMMIT');
  nativeStatement.finalizeAsync.mockRejectedValueOnce(new Error('disk I/O error'));
  await connection.close();
  expect(nativeConnection.closeAsync).toHaveBeenCalledTimes(1);
});
