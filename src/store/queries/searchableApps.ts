import { listAppTotals } from '../../db/repositories/appDaySummaryRepository';
import { listAppGrades } from '../../db/repositories/appGradeRepository';
import { loadAppState } from '../../db/repositories/appStateRepository';
import type { AppGrade } from '../../domain/apps/appGrade';
import { createSearchKeys, type SearchKeys } from '../../domain/apps/appSearch';
import { roundToMinutes } from '../../domain/calendar/duration';
import type { LocalDate } from '../../domain/calendar/localDate';
import { getPeriodStart } from '../../domain/statistics/period';
import type { SqlConnection } from '../../services/Database';

interface SearchableApp extends AppGrade {
  searchKeys: SearchKeys;
}

export interface GradedApp extends SearchableApp {
  todayMs: number;
}

interface AppUsage extends SearchableApp {
  periodMin: number;
}

/** Returns every graded app with its use from `getFirstDate(today)` through today. */
async function listSearchableApps(
  sql: SqlConnection,
  getFirstDate: (today: LocalDate) => LocalDate,
): Promise<(SearchableApp & { durationMs: number })[]> {
  const today = (await loadAppState(sql)).tracking?.openDay.date;
  const totals = today ? await listAppTotals(sql, getFirstDate(today), today) : [];
  const durationsMs = new Map(totals.map((total) => [total.packageId, total.durationMs]));
  return (await listAppGrades(sql)).map((app) => ({
    ...app,
    durationMs: durationsMs.get(app.packageId) ?? 0,
    searchKeys: createSearchKeys(app.label),
  }));
}

/** Sorts `apps` in place: the most used first, and then by label. */
function sortByUse<App extends AppGrade>(apps: App[], getUse: (app: App) => number): App[] {
  const collator = new Intl.Collator();
  return apps.sort(
    (first, second) =>
      getUse(second) - getUse(first) || collator.compare(first.label, second.label),
  );
}

/** Returns every graded app, the most used today first. */
export async function loadGradedApps(sql: SqlConnection): Promise<GradedApp[]> {
  const apps = await listSearchableApps(sql, (today) => today);
  return sortByUse(
    apps.map(({ durationMs, ...app }) => ({ ...app, todayMs: durationMs })),
    (app) => app.todayMs,
  );
}

/** Returns every graded app, the most used of the period first. */
export async function loadAppUsage(sql: SqlConnection): Promise<AppUsage[]> {
  const apps = await listSearchableApps(sql, getPeriodStart);
  return sortByUse(
    apps.map(({ durationMs, ...app }) => ({ ...app, periodMin: roundToMinutes(durationMs) })),
    (app) => app.periodMin,
  );
}
