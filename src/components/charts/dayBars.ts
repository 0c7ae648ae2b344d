import { DAYS_PER_WEEK } from '../../domain/calendar/duration';
import type { LocalDate } from '../../domain/calendar/localDate';
import type { Language } from '../../domain/settings/settings';
import { formatDate } from '../../i18n/formatters';
import { getTranslator } from '../../i18n/i18n';
import type { ChartBar } from './barChartModel';

/** The positions of the dates on the axis, from 0 at the first bar to 1 at today's. */
const LABEL_FRACTIONS = [0, 1 / 3, 2 / 3];

type DayValue = Pick<ChartBar, 'value' | 'valueText' | 'color'> & { date: LocalDate };

/**
 * Labels `days`, which are consecutive and end today. Days before the first value are not a gap:
 * they are left out, or left blank where they complete a week.
 */
export function buildDayBars(days: readonly DayValue[], language: Language): ChartBar[] {
  const today = getTranslator(language, 'charts')('today');
  const findFirstValueIndex = (values: readonly DayValue[]): number =>
    values.findIndex(({ value }) => value !== null);
  const shownDays = days.slice(-Math.max(DAYS_PER_WEEK, days.length - findFirstValueIndex(days)));
  const firstValueIndex = findFirstValueIndex(shownDays);
  const todayIndex = shownDays.length - 1;
  const labelIndexes = LABEL_FRACTIONS.map((fraction) => Math.round(fraction * todayIndex));

  return shownDays.map(({ date, ...bar }, dayIndex) =>
    dayIndex === todayIndex
      ? { ...bar, name: today, axisLabel: today }
      : {
          ...bar,
          isBlank: dayIndex < firstValueIndex,
          name: formatDate(date, 'weekdayShort', language),
          axisLabel: labelIndexes.includes(dayIndex)
            ? formatDate(date, 'short', language)
            : undefined,
        },
  );
}
