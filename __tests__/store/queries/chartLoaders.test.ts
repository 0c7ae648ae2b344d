import { saveWeeklyReport } from '../../../src/db/repositories/weeklyReportRepository';
import { addDays } from '../../../src/domain/calendar/localDate';
import { loadIndexDetail } from '../../../src/store/queries/indexDetail';
import { loadAppUsage } from '../../../src/store/queries/searchableApps';
import { loadAppTrend, loadStatistics } from '../../../src/store/queries/statistics';
import {
  loadReportDetail,
  loadReportList,
  REPORT_PAGE_SIZE,
} from '../../../src/store/queries/weeklyReports';
import { createTestPhone, MANAGED_APP } from '../../support/createTestPhone';

const WEEK_START = '2027-01-04';

async function createPhoneWithReport() {
  const phone = await createTestPhone();
  phone.runApp(MANAGED_APP, 30);
  await phone.completeOnboarding();
  phone.keepScreenOff(7 * 1440);
  await phone.processUsage();
  return phone;
}

describe('the chart loaders', () => {
  it.each([loadIndexDetail, loadStatistics, loadAppTrend])(
    '%p returns null before the first run',
    async (loader) => {
      const phone = await createTestPhone();
      expect(await phone.services.database.read(loader)).toBeNull();
    },
  );

  it.each([
    ['loadIndexDetail', loadIndexDetail],
    ['loadStatistics', loadStatistics],
    ['loadAppTrend', loadAppTrend],
    ['loadAppUsage', loadAppUsage],
    ['loadReportDetail', (sql) => loadReportDetail(sql, WEEK_START)],
  ])('%s scans no table that is kept indefinitely', async (_name, loader) => {
    const phone = await createPhoneWithReport();
    const planSteps: string[] = [];
    await phone.services.database.read((sql) =>
      loader({
        async selectRows(statement, parameters) {
          // A LIMIT in primary-key order ends its scan early.
          if (!statement.endsWith('LIMIT ?')) {
            const plan = await sql.selectRows(`EXPLAIN QUERY PLAN ${statement}`, parameters);
            planSteps.push(...plan.map(({ detail }) => detail));
          }
          return sql.selectRows(statement, parameters);
        },
      }),
    );
    expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH/));
    expect(planSteps.filter((step) => /^SCAN \w+_(summaries|reports)/.test(step))).toEqual([]);
  });

  it('loadReportList returns whole pages, newest first', async () => {
    const { database } = (await createPhoneWithReport()).services;
    const { report } = await database.read((sql) => loadReportDetail(sql, WEEK_START));
    await database.write(async (sql) => {
      for (let weeksAgo = 1; weeksAgo <= REPORT_PAGE_SIZE; weeksAgo += 1) {
        await saveWeeklyReport(sql, { ...report, weekStart: addDays(WEEK_START, -7 * weeksAgo) });
      }
    });

    const firstPage = await database.read((sql) => loadReportList(sql, 1));
    const bothPages = await database.read((sql) => loadReportList(sql, 2));

    expect(firstPage.reports[0].weekStart).toBe(WEEK_START);
    expect([firstPage.reports.length, firstPage.hasMore]).toEqual([REPORT_PAGE_SIZE, true]);
    expect([bothPages.reports.length, bothPages.hasMore]).toEqual([REPORT_PAGE_SIZE + 1, false]);
  });
});
