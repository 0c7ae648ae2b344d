import type { GoalNotice } from '../../domain/goals/goals';
import type { SqlConnection } from '../../services/Database';
import { saveEntities } from '../table';
import { TABLES } from '../tables';

export function saveGoalNotices(sql: SqlConnection, notices: readonly GoalNotice[]): Promise<void> {
  return saveEntities(sql, TABLES.goalNotices, notices);
}
