import { FakeClock } from '../../../dev/fakes/FakeClock';
import {
  getDateStartMs,
  getMonthStart,
  getWeekStart,
} from '../../../src/domain/calendar/localDate';

it.each([
  ['an ordinary midnight', 'Asia/Seoul', '2027-01-04', '2027-01-03T15:00:00Z'],
  ['a quarter-hour offset', 'Asia/Kathmandu', '2027-01-04', '2027-01-03T18:15:00Z'],
  ['a skipped midnight', 'America/Santiago', '2024-09-08', '2024-09-08T04:00:00Z'],
  ['a midnight that falls back to 23:00', 'America/Santiago', '2024-04-07', '2024-04-07T04:00:00Z'],
  ['a repeated midnight', 'America/Havana', '2024-11-03', '2024-11-03T04:00:00Z'],
])('finds the start of a date with %s', (_name, timeZoneName, date, expectedTime) => {
  expect(getDateStartMs(date, new FakeClock(0, timeZoneName))).toBe(Date.parse(expectedTime));
});

it('puts Sunday in the week of the Monday before it', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});

describe('getMonthStart', () => {
  it('moves back across a year', () => {
    expect(getMonthStart('2027-01-31', -1)).toBe('2026-12-01');
  });

  it('does not skip a shorter month', () => {
    expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
  });
});
