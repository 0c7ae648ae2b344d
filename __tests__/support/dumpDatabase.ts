import type { Database } from '../../src/services/Database';

type DatabaseDump = Record<string, Record<string, unknown>[]>;

/**
 * Returns every row of every table that SQLite lists, independently of the app's table definitions.
 * Surrogate ids are left out; the order that they give is kept.
 */
export function dumpDatabase({ database }: { database: Pick<Database, 'read'> }) {
  return database.read(async (sql) => {
    const tables = await sql.selectRows<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    const dump: DatabaseDump = {};
    for (const { name } of tables) {
      const rows = await sql.selectRows<DatabaseDump[string][number]>(`SELECT * FROM ${name}`);
      dump[name] = rows.map(({ id, ...row }) =>
        name === 'app_state' ? { ...row, json: JSON.parse(row.json as string) } : row,
      );
    }
    return dump;
  });
}

/** As `dumpDatabase`, without `app_state`, which a restore merges with the phone's own. */
export async function dumpTables({ services }: { services: { database: Database } }) {
  const { app_state: _state, ...tables } = await dumpDatabase(services);
  return tables;
}
