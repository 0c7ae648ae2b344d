import moment, { type Moment } from 'moment';
import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from './duration';

const DATE_FORMAT = 'YYYY-MM-DD';

/** A calendar date as `YYYY-MM-DD`. Dates in this format sort as strings. */
export type LocalDate = string;
export const localDateSchema = z.iso.date();

/** The device's time zone. Hermes caches its own, so offsets never come from `Date`. */
export interface TimeZone {
  /** Minutes to add to UTC to get the local time at `instantMs`. */
  getUtcOffsetMinutes(instantMs: number): number;
}

/** Returns a moment in UTC mode whose fields read as the local time at `instantMs`. */
export function toLocalMoment(instantMs: number, timeZone: TimeZone): Moment {
  return moment.utc(instantMs + timeZone.getUtcOffsetMinutes(instantMs) * MINUTE_MS);
}

export function toLocalDate(instantMs: number, timeZone: TimeZone): LocalDate {
  return toLocalMoment(instantMs, timeZone).format(DATE_FORMAT);
}

/** `month` is 1 for January. */
export function splitDate(date: LocalDate): { year: number; month: number; day: number } {
  const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
  return { year, month, day };
}

/** Passes fields, because moment's parser of ISO strings costs several times as much. */
function toUtcMidnight(date: LocalDate): Moment {
  const { year, month, day } = splitDate(date);
  return moment.utc([year, month - 1, day]);
}

/** Returns the first instant of a date, also where daylight saving skips or repeats midnight. */
function findLocalMidnightMs(utcMidnightMs: number, timeZone: TimeZone): number {
  const getOffsetMs = (instantMs: number): number =>
    timeZone.getUtcOffsetMinutes(instantMs) * MINUTE_MS;
  const candidatesMs = [utcMidnightMs - DAY_MS, utcMidnightMs + DAY_MS]
    .map((instantMs) => utcMidnightMs - getOffsetMs(instantMs))
    .filter((candidateMs) => candidateMs + getOffsetMs(candidateMs) >= utcMidnightMs);
  return Math.min(...candidatesMs);
}

export function getDateStartMs(date: LocalDate, timeZone: TimeZone): number {
  return findLocalMidnightMs(toUtcMidnight(date).valueOf(), timeZone);
}

/** Returns the first instant of the date after `date`. */
export function getDateEndMs(date: LocalDate, timeZone: TimeZone): number {
  return findLocalMidnightMs(toUtcMidnight(date).valueOf() + DAY_MS, timeZone);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toUtcMidnight(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns `dayCount` consecutive dates from `firstDate`. */
export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(firstDate, dayIndex));
}

/** Returns the Monday of the week that holds `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toUtcMidnight(date).startOf('isoWeek').format(DATE_FORMAT);
}

/** Returns the Sunday of the week that holds `date`. */
export function getWeekEnd(date: LocalDate): LocalDate {
  return toUtcMidnight(date).endOf('isoWeek').format(DATE_FORMAT);
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return toUtcMidnight(date).isoWeekday() - 1;
}

/** Returns the first date of the month that is `monthOffset` months from the one holding `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return toUtcMidnight(date).startOf('month').add(monthOffset, 'months').format(DATE_FORMAT);
}
