import type { SqlConnection, SqlOperation } from '../services/Database';

export async function runTransaction<Result>(
  sql: SqlConnection,
  operation: SqlOperation<Result>,
): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
