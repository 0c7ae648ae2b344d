import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { listAppTotals } from '../db/repositories/appDaySummaryRepository';
import { listAppGrades } from '../db/repositories/appGradeRepository';
import { loadAppState } from '../db/repositories/appStateRepository';
import type { AppGrade, Grade } from '../domain/apps/appGrade';
import { createSearchKeys, type SearchKeys } from '../domain/apps/appSearch';
import { changeAppGrade } from '../processing/userChanges';
import { syncInstalledApps } from '../processing/gradeApps';
import type { SqlConnection } from '../services/Database';
import { useServices } from './ServicesContext';

export interface GradedApp extends AppGrade {
  todayMs: number;
  searchKeys: SearchKeys;
}

/** Returns every known app, most used today first and then by label. */
export async function loadGradedApps(sql: SqlConnection): Promise<GradedApp[]> {
  const today = (await loadAppState(sql)).tracking?.openDay.date;
  const totals = today ? await listAppTotals(sql, today, today) : [];
  const durationsMs = new Map(totals.map((total) => [total.packageId, total.durationMs]));
  const collator = new Intl.Collator();
  return (await listAppGrades(sql))
    .map((app) => ({
      ...app,
      todayMs: durationsMs.get(app.packageId) ?? 0,
      searchKeys: createSearchKeys(app.label),
    }))
    .sort(
      (first, second) =>
        second.todayMs - first.todayMs || collator.compare(first.label, second.label),
    );
}

export function useChangeAppGrade(): (packageId: string, grade: Grade) => Promise<void> {
  const services = useServices();
  return (packageId, grade) => changeAppGrade(services, packageId, grade);
}

/** Adds newly installed apps each time the screen gains focus or the app returns to the foreground. */
export function useInstalledAppSync(): { hasFailed: boolean } {
  const services = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const syncApps = (): void => {
        syncInstalledApps(services).then(
          () => setHasFailed(false),
          () => setHasFailed(true),
        );
      };
      syncApps();
      return services.appLifecycle.onForegroundChange((isForeground) => {
        if (isForeground) syncApps();
      });
    }, [services]),
  );
  return { hasFailed };
}
