import { MINUTES_PER_HOUR } from '../domain/calendar/duration';
import {
  addDays,
  getWeekdayIndex,
  splitDate,
  toLocalDate,
  toLocalMoment,
  type LocalDate,
  type TimeZone,
} from '../domain/calendar/localDate';
import type { Language } from '../domain/settings/settings';
import { getTranslator } from './i18n';

const MINUS_SIGN = '−';

/**
 * In English: `short` "16 Jan", `weekdayShort` "Sat 16 Jan", `long` "16 January", `weekdayLong`
 * "Saturday 16 January", `full` "16 January 2027", `month` "January 2027".
 */
type DateStyle = 'short' | 'weekdayShort' | 'long' | 'weekdayLong' | 'full' | 'month';

/** Returns "+9", "−14" or "0". */
export function formatChange(change: number): string {
  if (change < 0) return `${MINUS_SIGN}${-change}`;
  return change > 0 ? `+${change}` : '0';
}

/** Returns "172 min". */
export function formatMinutes(minutes: number, language: Language): string {
  return getTranslator(language, 'formats')('duration.minutes', { minutes });
}

/** Returns "172 min", or "under 1 min" for a figure that was rounded to 0. */
export function formatRoundedMinutes(minutes: number, language: Language): string {
  return minutes === 0
    ? getTranslator(language, 'formats')('duration.underMinute')
    : formatMinutes(minutes, language);
}

/** Returns "48 min", "2 h" or "1 h 12 min". */
export function formatDuration(totalMinutes: number, language: Language): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return formatMinutes(minutes, language);
  const t = getTranslator(language, 'formats');
  return minutes === 0
    ? t('duration.hours', { hours })
    : t('duration.hoursMinutes', { hours, minutes });
}

/** Returns the local time as "21:40". */
export function formatTime(instantMs: number, timeZone: TimeZone): string {
  return toLocalMoment(instantMs, timeZone).format('HH:mm');
}

/** `weekdayIndex` is 0 for Monday. In English the widths give "M", "Mon" and "Monday". */
export function formatWeekday(
  weekdayIndex: number,
  width: 'narrow' | 'short' | 'long',
  language: Language,
): string {
  const names = getTranslator(language, 'formats')(`weekdays.${width}`, { returnObjects: true });
  return names[weekdayIndex] ?? '';
}

export function formatDate(date: LocalDate, style: DateStyle, language: Language): string {
  const t = getTranslator(language, 'formats');
  const { year, month, day } = splitDate(date);
  const width = style === 'short' || style === 'weekdayShort' ? 'short' : 'long';
  return t(`date.${style}`, {
    year,
    month: t(`months.${width}`, { returnObjects: true })[month - 1],
    day,
    weekday: formatWeekday(getWeekdayIndex(date), width, language),
  });
}

/** Returns "11–17 January" or "28 December – 3 January". */
export function formatDateRange(
  firstDate: LocalDate,
  lastDate: LocalDate,
  language: Language,
): string {
  const t = getTranslator(language, 'formats');
  const first = splitDate(firstDate);
  const last = splitDate(lastDate);
  if (first.year === last.year && first.month === last.month) {
    const month = t('months.long', { returnObjects: true })[first.month - 1];
    return t('range.sameMonth', { month, firstDay: first.day, lastDay: last.day });
  }
  return t('range.acrossMonths', {
    first: formatDate(firstDate, 'long', language),
    last: formatDate(lastDate, 'long', language),
  });
}

/** Returns "13:00" on the day of `nowMs`, "Yesterday 22:35" on the day before, or "16 Jan 22:35". */
export function formatRecentTime(
  instantMs: number,
  nowMs: number,
  timeZone: TimeZone,
  language: Language,
): string {
  const t = getTranslator(language, 'formats');
  const time = formatTime(instantMs, timeZone);
  const date = toLocalDate(instantMs, timeZone);
  const today = toLocalDate(nowMs, timeZone);
  if (date === today) return time;
  if (date === addDays(today, -1)) return t('time.yesterday', { time });
  return t('time.onDate', { date: formatDate(date, 'short', language), time });
}
