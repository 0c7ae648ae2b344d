import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseDriver, SqlValue } from '../services/Database';

const FILE_NAME = 'dorong.db';

/** Holds only the database and its journals. */
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'database');
}

export const databaseDriver: DatabaseDriver = {
  hasFile: async () => new File(getDatabaseDirectory(), FILE_NAME).exists,

  async open() {
    const connection = await openDatabaseAsync(
      FILE_NAME,
      { useNewConnection: true },
      getDatabaseDirectory().uri,
    );
    return {
      async execute(statement, parameters = []) {
        // execAsync is one native call; runAsync is three.
        if (parameters.length === 0) await connection.execAsync(statement);
        else await connection.runAsync(statement, parameters);
      },
      selectRows: <Row>(statement: string, parameters: SqlValue[] = []) =>
        connection.getAllAsync<Row>(statement, parameters),
      close: () => connection.closeAsync(),
    };
  },

  // expo-sqlite's deleteDatabaseAsync would leave the journals behind.
  async deleteFiles() {
    const directory = getDatabaseDirectory();
    if (directory.exists) directory.delete();
  },
};
