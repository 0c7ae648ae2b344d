import type { DaySummary } from '../calendar/daySummary';
import { addDays, type LocalDate } from '../calendar/localDate';

/** Statistics cover this many dates, of which today is the last. */
export const PERIOD_DAY_COUNT = 30;

export interface PeriodDay {
  date: LocalDate;
  /** Null for a date without data. */
  summary: DaySummary | null;
}

export function getPeriodStart(today: LocalDate): LocalDate {
  return addDays(today, 1 - PERIOD_DAY_COUNT);
}

/** Pairs each of `dates` with its summary. */
export function alignSummaries(
  dates: readonly LocalDate[],
  summaries: readonly DaySummary[],
): PeriodDay[] {
  const summariesByDate = new Map(summaries.map((summary) => [summary.date, summary]));
  return dates.map((date) => ({ date, summary: summariesByDate.get(date) ?? null }));
}

/** Returns the days that averages use: an open day is incomplete and would lower them. */
export function listClosedSummaries(days: readonly PeriodDay[]): DaySummary[] {
  return days.flatMap(({ summary }) => (summary?.closed ? summary : []));
}

/** Returns the number of dates from the first that has data through the last of `days`. */
export function countCoveredDays(days: readonly PeriodDay[]): number {
  const firstIndex = days.findIndex(({ summary }) => summary !== null);
  return firstIndex === -1 ? 0 : days.length - firstIndex;
}

/** Returns the number of dates that an average spans: today is left out until the period is full. */
export function countAveragedDays(days: readonly PeriodDay[]): number {
  const coveredDayCount = countCoveredDays(days);
  return coveredDayCount === PERIOD_DAY_COUNT ? PERIOD_DAY_COUNT : coveredDayCount - 1;
}
