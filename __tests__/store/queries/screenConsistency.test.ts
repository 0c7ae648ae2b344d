import { buildScenario } from '../../../dev/scenarios/buildScenario';
import { SCENARIOS } from '../../../dev/scenarios/scenarios';
import { addDays } from '../../../src/domain/calendar/localDate';
import { averageByHour, averageDays, METRICS } from '../../../src/domain/statistics/metrics';
import { loadIndexDetail } from '../../../src/store/queries/indexDetail';
import { loadAppUsage } from '../../../src/store/queries/searchableApps';
import { loadAppTrend, loadStatistics } from '../../../src/store/queries/statistics';
import { loadReportDetail, loadReportList } from '../../../src/store/queries/weeklyReports';
import { createTestPhone } from '../../support/createTestPhone';

const NOW = '2026-03-19T16:20:00+09:00';
/** The weeks that lie inside the 30 days of Statistics. The last holds an access gap. */
const WEEK_STARTS = ['2026-02-23', '2026-03-02', '2026-03-09'];

const sumValues = (values: (number | null)[]) =>
  values.reduce((sum, value) => sum + (value ?? 0), 0);

let read, reading, statistics, appsWithTrends;

beforeAll(async () => {
  const phone = await createTestPhone({ startTime: NOW, timeZoneName: 'Asia/Seoul' });
  await buildScenario(phone.services, SCENARIOS['five-weeks'], Date.parse(NOW));
  read = (loader, ...parameters) =>
    phone.services.database.read((sql) => loader(sql, ...parameters));
  reading = await phone.loadReading();
  statistics = await read(loadStatistics);
  const apps = await read(loadAppUsage);
  appsWithTrends = await Promise.all(apps.map(({ packageId }) => read(loadAppTrend, packageId)));
});

function selectWeek(days, weekStart: string) {
  return days.filter(({ date }) => date >= weekStart && date <= addDays(weekStart, 6));
}

/** Each of `roundedValues` is off by at most a half, and so is `total`. */
function expectRoundedSum(roundedValues: number[], total: number) {
  const tolerance = (roundedValues.filter((value) => value > 0).length + 1) / 2;
  expect(total).toBeGreaterThan(0);
  expect(Math.abs(sumValues(roundedValues) - total)).toBeLessThanOrEqual(tolerance);
}

describe('on five weeks of data', () => {
  it('Index Detail ends at the index of Home', async () => {
    const { timeline } = await read(loadIndexDetail);
    expect(timeline.samples.at(-1).value).toBe(reading.balanceIndex);
  });

  it('the last day of Statistics is the today of Home', () => {
    const { date, minIndex, screenMin, managedMin, unlocks, checks } = reading.today;
    expect(checks).toBeGreaterThan(0);
    expect(statistics.days.at(-1).summary).toMatchObject({
      date,
      minIndex,
      screenMin,
      managedMin,
      unlocks,
      checks,
    });
  });

  it.each(['screenMin', 'managedMin', 'unlocks'])(
    'the hourly %s add up to the total of Home',
    (metric) => {
      expect(Math.round(sumValues(averageByHour(statistics.todayHours, metric)))).toBe(
        reading.today[metric],
      );
    },
  );

  it('the hourly history holds the unlocks of the closed days', () => {
    const closedDays = statistics.days.slice(0, -1);
    expect(sumValues(statistics.pastHours.map(({ unlocks }) => unlocks))).toBe(
      sumValues(closedDays.map(({ summary }) => summary.unlocks)),
    );
  });

  it('the app trends add up to the screen time of each day', () => {
    expect(statistics.days).toHaveLength(30);
    statistics.days.forEach(({ summary }, dayIndex) => {
      const minutes = appsWithTrends.map(({ trend }) => trend.days[dayIndex].minutes);
      expectRoundedSum(minutes, summary.screenMin);
    });
  });

  it('the trends of managed apps add up to the managed time of Home', () => {
    const managedApps = appsWithTrends.filter(({ app }) => app.grade === 'managed');
    expectRoundedSum(
      managedApps.map(({ trend }) => trend.todayMin),
      reading.today.managedMin,
    );
  });

  it('Statistics lists the three most used apps with their own trends', () => {
    expect(statistics.topApps).toHaveLength(3);
    expect(statistics.topApps).toEqual(expect.arrayContaining(appsWithTrends.slice(0, 3)));
  });

  it('Statistics links to the first report of the list', async () => {
    const { reports } = await read(loadReportList, 1);
    expect([statistics.latestReportWeekStart, reports[0].weekStart]).toEqual([
      '2026-03-09',
      '2026-03-09',
    ]);
  });

  describe.each(WEEK_STARTS)('the report of %s', (weekStart) => {
    it.each(METRICS)('has the %s of its days in Statistics', async (metric) => {
      const { report } = await read(loadReportDetail, weekStart);
      const days = selectWeek(statistics.days, weekStart).map(({ summary }) => summary);
      if (metric === 'avgIndex')
        expect(Math.round(report.avgIndex)).toBe(averageDays(days, metric));
      else expect(report[metric]).toBe(sumValues(days.map((day) => day[metric])));
    });

    it('has the top apps of the app trends', async () => {
      const { topApps } = await read(loadReportDetail, weekStart);
      const ranking = appsWithTrends
        .map(({ app, trend }) => ({
          app,
          values: selectWeek(trend.days, weekStart).map(({ minutes }) => minutes),
        }))
        .sort((first, second) => sumValues(second.values) - sumValues(first.values));
      expect(topApps.map(({ app }) => app)).toEqual(ranking.slice(0, 3).map(({ app }) => app));
      topApps.forEach(({ minutes }, rank) => expectRoundedSum(ranking[rank].values, minutes));
    });

    it('is compared with the report before it', async () => {
      const { report, previousWeek } = await read(loadReportDetail, weekStart);
      const { report: previousReport } = await read(loadReportDetail, addDays(weekStart, -7));
      expect(report.prevAvgIndex).toBe(previousReport.avgIndex);
      expect(previousReport).toMatchObject(previousWeek);
    });
  });
});
