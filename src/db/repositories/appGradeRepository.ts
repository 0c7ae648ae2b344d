import type { AppGrade } from '../../domain/apps/appGrade';
import type { SqlConnection } from '../../services/Database';
import { saveEntities, selectEntities } from '../table';
import { TABLES } from '../tables';

export function listAppGrades(sql: SqlConnection): Promise<AppGrade[]> {
  return selectEntities(sql, TABLES.appGrades, 'ORDER BY packageId');
}

/** Returns the rows that exist for `packageIds`. */
export async function listAppGradesByIds(
  sql: SqlConnection,
  packageIds: readonly string[],
): Promise<AppGrade[]> {
  if (packageIds.length === 0) return [];
  return selectEntities(
    sql,
    TABLES.appGrades,
    'WHERE packageId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(packageIds)],
  );
}

export function saveAppGrades(sql: SqlConnection, appGrades: readonly AppGrade[]): Promise<void> {
  return saveEntities(sql, TABLES.appGrades, appGrades);
}
