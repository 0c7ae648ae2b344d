import type { LocalDate } from '../../domain/calendar/localDate';
import type { GoalNotice } from '../../domain/goals/goals';
import type { SqlConnection } from '../../services/Database';
import { saveEntities, selectEntities } from '../table';
import { TABLES } from '../tables';

export function saveGoalNotices(sql: SqlConnection, notices: readonly GoalNotice[]): Promise<void> {
  return saveEntities(sql, TABLES.goalNotices, notices);
}

export function listRecordedNotices(sql: SqlConnection, date: LocalDate): Promise<GoalNotice[]> {
  return selectEntities(sql, TABLES.goalNotices, 'WHERE date = ?', [date]);
}
