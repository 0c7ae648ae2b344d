import {
  formatChange,
  formatDate,
  formatDateRange,
  formatDuration,
  formatRecentTime,
} from '../../src/i18n/formatters';

it.each([
  [9, '+9'],
  [-14, '−14'],
  [-0, '0'],
])('formats the change %d as %s', (change, expected) => {
  expect(formatChange(change)).toBe(expected);
});

it.each([
  [0, '0 min', '0분'],
  [120, '2 h', '2시간'],
  [72, '1 h 12 min', '1시간 12분'],
])('formats %d minutes as %s and %s', (minutes, english, korean) => {
  expect([formatDuration(minutes, 'en'), formatDuration(minutes, 'ko')]).toEqual([english, korean]);
});

it.each([
  ['weekdayShort', 'Sat 16 Jan', '1월 16일 (토)'],
  ['weekdayLong', 'Saturday 16 January', '1월 16일 토요일'],
  ['full', '16 January 2027', '2027년 1월 16일'],
] as const)('formats a date in the %s style', (style, english, korean) => {
  expect(formatDate('2027-01-16', style, 'en')).toBe(english);
  expect(formatDate('2027-01-16', style, 'ko')).toBe(korean);
});

it.each([
  ['2027-01-11', '2027-01-17', '11–17 January'],
  ['2026-12-28', '2027-01-03', '28 December – 3 January'],
])('formats the range from %s to %s', (firstDate, lastDate, expected) => {
  expect(formatDateRange(firstDate, lastDate, 'en')).toBe(expected);
});

it.each([
  ['2027-01-20T15:30Z', '00:30'],
  ['2027-01-20T13:35Z', 'Yesterday 22:35'],
  ['2027-01-16T13:35Z', '16 Jan 22:35'],
])('formats %s in the offset of the given time zone', (instant, expected) => {
  const seoul = { getUtcOffsetMinutes: () => 540 };
  expect(formatRecentTime(Date.parse(instant), Date.parse('2027-01-21T03:00Z'), seoul, 'en')).toBe(
    expected,
  );
});
