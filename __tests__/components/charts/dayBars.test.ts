import { isMissingBar } from '../../../src/components/charts/barChartModel';
import { buildDayBars } from '../../../src/components/charts/dayBars';
import { listDates } from '../../../src/domain/calendar/localDate';

/** Returns the bars of 30 days that end with `lastValues` and have no value before them. */
function buildBars(lastValues: (number | null)[]) {
  const days = listDates('2026-03-01', 30).map((date, dayIndex) => ({
    date,
    value: lastValues[dayIndex - 30 + lastValues.length] ?? null,
    valueText: '',
    color: 'primary' as const,
  }));
  return buildDayBars(days, 'en');
}

describe('buildDayBars', () => {
  it('starts at the first day with a value', () => {
    expect(buildBars(Array(12).fill(0))).toHaveLength(12);
  });

  it('completes the first week with days that are not missing', () => {
    expect(buildBars([5]).map(isMissingBar)).toEqual(Array(7).fill(false));
  });

  it('marks a day after the first value as missing', () => {
    expect(buildBars([5, null, 5]).filter(isMissingBar)).toMatchObject([{ name: 'Sun 29 Mar' }]);
  });

  it('spaces four labels evenly', () => {
    const labels = buildBars([5]).flatMap(({ axisLabel }) => axisLabel ?? []);
    expect(labels).toEqual(['24 Mar', '26 Mar', '28 Mar', 'Today']);
  });
});
