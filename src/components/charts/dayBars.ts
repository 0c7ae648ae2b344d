import type { LocalDate } from '../../domain/calendar/localDate';
import type { Language } from '../../domain/settings/settings';
import { formatDate } from '../../i18n/formatters';
import { getTranslator } from '../../i18n/i18n';
import type { ChartBar } from './barChartModel';

const LABEL_INTERVAL_DAYS = 10;

/** Names the bar at `dayIndex` of `dayCount` consecutive dates that end today. */
export function formatDayLabels(
  date: LocalDate,
  dayIndex: number,
  dayCount: number,
  language: Language,
): Pick<ChartBar, 'name' | 'axisLabel'> {
  if (dayIndex === dayCount - 1) {
    const today = getTranslator(language, 'charts')('today');
    return { name: today, axisLabel: today };
  }
  const hasLabel = dayIndex % LABEL_INTERVAL_DAYS === 0;
  return {
    name: formatDate(date, 'weekdayShort', language),
    axisLabel: hasLabel ? formatDate(date, 'short', language) : undefined,
  };
}
