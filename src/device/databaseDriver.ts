import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createStatementCache, type PreparedStatement } from '../db/statementCache';
import type { DatabaseDriver } from '../services/Database';

const FILE_NAME = 'dorong.db';

/** Holds only the database and its journals. */
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'database');
}

async function prepareStatement(
  connection: SQLiteDatabase,
  statement: string,
): Promise<PreparedStatement> {
  const prepared = await connection.prepareAsync(statement);
  return {
    selectAll: async (parameters) => (await prepared.executeAsync(parameters)).getAllAsync(),
    finalize: () => prepared.finalizeAsync(),
  };
}

export const databaseDriver: DatabaseDriver = {
  hasFile: async () => new File(getDatabaseDirectory(), FILE_NAME).exists,

  async open() {
    const connection = await openDatabaseAsync(
      FILE_NAME,
      { useNewConnection: true },
      getDatabaseDirectory().uri,
    );
    const { selectRows, finalizeAll } = createStatementCache((statement) =>
      prepareStatement(connection, statement),
    );
    return {
      execute: async (statement, parameters) => void (await selectRows(statement, parameters)),
      selectRows,
      close: () => finalizeAll().then(() => connection.closeAsync()),
    };
  },

  // expo-sqlite's deleteDatabaseAsync would leave the journals behind.
  async deleteFiles() {
    const directory = getDatabaseDirectory();
    if (directory.exists) directory.delete();
  },
};
