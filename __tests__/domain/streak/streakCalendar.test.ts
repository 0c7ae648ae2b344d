import { buildCalendarWeeks } from '../../../src/domain/streak/streakCalendar';

const RANGE = { firstDate: '2027-01-10', today: '2027-01-13' };

const listDayNumbers = (week) => week.map((day) => day && Number(day.date.slice(-2)));
const findMark = (weeks, date) => weeks.flat().find((day) => day?.date === date).mark;

describe('buildCalendarWeeks', () => {
  it('starts each week on Monday', () => {
    const [firstWeek] = buildCalendarWeeks('2027-01-01', [], RANGE);

    expect(listDayNumbers(firstWeek)).toEqual([null, null, null, null, 1, 2, 3]);
  });

  it('pads the last week of a leap February', () => {
    const lastWeek = buildCalendarWeeks('2028-02-01', [], RANGE).at(-1);

    expect(listDayNumbers(lastWeek)).toEqual([28, 29, null, null, null, null, null]);
  });

  it.each([
    ['2027-01-09', null],
    ['2027-01-10', 'shielded'],
    ['2027-01-11', 'noData'],
    ['2027-01-13', 'open'],
    ['2027-01-14', null],
  ])('marks %s as %s', (date, expectedMark) => {
    const weeks = buildCalendarWeeks(
      '2027-01-01',
      [{ date: '2027-01-10', status: 'shielded' }],
      RANGE,
    );

    expect(findMark(weeks, date)).toBe(expectedMark);
  });
});
