import type { TableRows } from '../db/repositories/backupRepository';
import type { AppState } from '../domain/appState';
import type { LocalDate } from '../domain/calendar/localDate';

/** Everything that a backup holds. */
export interface BackupContents {
  createdAtMs: number;
  state: AppState;
  tables: TableRows;
}

/** What the user sees before agreeing to a restore. */
export interface BackupSummary {
  createdAtMs: number;
  /** The dates that have data, oldest first. */
  dates: LocalDate[];
  totalGoalDays: number;
}

export function summarizeBackup({ createdAtMs, state, tables }: BackupContents): BackupSummary {
  const dates = tables.daySummaries.map(({ date }) => date).sort();
  return { createdAtMs, dates, totalGoalDays: state.streak.totalGoalDays };
}
