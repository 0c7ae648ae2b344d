import moment from 'moment';
import type { DayStatus, DaySummary } from '../calendar/daySummary';
import { DAYS_PER_WEEK } from '../calendar/duration';
import { getWeekdayIndex, listDates, type LocalDate } from '../calendar/localDate';

export type DayMarkKind = DayStatus | 'noData';

export interface CalendarDay {
  date: LocalDate;
  /** Null before the first recorded day and after today. */
  mark: DayMarkKind | null;
  summary: DaySummary | null;
}

/** The dates that Dorong has been recording, inclusive. */
interface RecordedRange {
  firstDate: LocalDate;
  today: LocalDate;
}

function getMarkWithoutSummary(
  date: LocalDate,
  { firstDate, today }: RecordedRange,
): DayMarkKind | null {
  if (date === today) return 'open';
  return date > firstDate && date < today ? 'noData' : null;
}

/** Returns the month's weeks from Monday to Sunday, with null for the days of other months. */
export function buildCalendarWeeks(
  monthStart: LocalDate,
  summaries: readonly DaySummary[],
  range: RecordedRange,
): (CalendarDay | null)[][] {
  const days = listDates(monthStart, moment.utc(monthStart).daysInMonth()).map(
    (date): CalendarDay => {
      const summary = summaries.find((candidate) => candidate.date === date) ?? null;
      return { date, summary, mark: summary?.status ?? getMarkWithoutSummary(date, range) };
    },
  );
  const leadingCount = getWeekdayIndex(monthStart);
  const weekCount = Math.ceil((leadingCount + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (__, weekdayIndex) => days[weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCount] ?? null,
    ),
  );
}
