import { getWeekEnd, type LocalDate } from '../domain/calendar/localDate';
import type { Language } from '../domain/settings/settings';
import { formatDateRange } from './formatters';

/** Returns "11–17 January" for the week from the Monday `weekStart`. */
export function formatWeek(weekStart: LocalDate, language: Language): string {
  return formatDateRange(weekStart, getWeekEnd(weekStart), language);
}
