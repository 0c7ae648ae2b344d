import { DEFAULT_APP_STATE, type AppState } from '../../domain/appState';
import type { SqlConnection } from '../../services/Database';

export async function loadAppState(sql: SqlConnection): Promise<AppState> {
  const rows = await sql.selectRows<{ name: string; json: string }>(
    'SELECT name, json FROM app_state',
  );
  const storedFields = Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
  return { ...DEFAULT_APP_STATE, ...storedFields };
}

/** Replaces the fields that `changes` holds, of which there is at least one. */
export async function saveAppState(sql: SqlConnection, changes: Partial<AppState>): Promise<void> {
  const fields = Object.entries(changes);
  await sql.execute(
    `INSERT OR REPLACE INTO app_state (name, json) VALUES ${fields.map(() => '(?, ?)').join(',')}`,
    fields.flatMap(([name, value]) => [name, JSON.stringify(value)]),
  );
}
