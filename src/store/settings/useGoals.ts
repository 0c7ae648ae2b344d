import { listAppGrades } from '../../db/repositories/appGradeRepository';
import type { GoalValues } from '../../domain/goals/goals';
import type { ProgressListener } from '../../domain/progress';
import { syncInstalledApps } from '../../processing/gradeApps';
import { previewEdgeLight } from '../../processing/outputs/previewEdgeLight';
import { completeOnboarding, saveGoals } from '../../processing/userChanges';
import type { SqlConnection } from '../../services/Database';
import { reloadAppStores, useAppStores } from '../appStores';
import { useDatabaseQuery, type Query } from '../queries/useDatabaseQuery';
import { useServices } from '../ServicesContext';

/** Each action rejects when it fails. After a save, processing continues in the background. */
interface GoalActions {
  saveGoals(values: GoalValues): Promise<void>;
  /** Also imports Android's history. */
  completeOnboarding(values: GoalValues, onProgress: ProgressListener): Promise<void>;
  previewEdgeLight(): Promise<void>;
}

export function useGoalActions(): GoalActions {
  const services = useServices();
  const stores = useAppStores();
  return {
    async saveGoals(values) {
      await saveGoals(services, values);
      void reloadAppStores(stores);
    },
    async completeOnboarding(values, onProgress) {
      await syncInstalledApps(services);
      await completeOnboarding(services, values, { onProgress });
      // Awaited, so that the import screen stays until Home replaces it.
      await reloadAppStores(stores);
    },
    previewEdgeLight: () => previewEdgeLight(services),
  };
}

async function countManagedApps(sql: SqlConnection): Promise<number> {
  return (await listAppGrades(sql)).filter((app) => app.grade === 'managed').length;
}

export function useManagedAppCount(): Query<number> {
  return useDatabaseQuery(countManagedApps);
}
