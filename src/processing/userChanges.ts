import { listAppGradesByIds, saveAppGrades } from '../db/repositories/appGradeRepository';
import { loadAppState, saveAppState } from '../db/repositories/appStateRepository';
import { getDefaultGrade, type Grade } from '../domain/apps/appGrade';
import { goalValuesSchema, type Goals, type GoalValues } from '../domain/goals/goals';
import type { Settings } from '../domain/settings/settings';
import type { Clock } from '../services/Clock';
import type { TrackingServices } from '../services/Services';
import { suppressGoalNotices } from './outputs/suppressGoalNotices';
import { processInTransaction, type ProcessingOptions } from './processUsage';

function toGoals(values: GoalValues, clock: Clock): Goals {
  return { ...goalValuesSchema.parse(values), updatedAtMs: clock.getNowMs() };
}

export function updateSettings(
  services: TrackingServices,
  changes: Partial<Settings>,
): Promise<void> {
  return services.database.write(async (sql) => {
    const { settings } = await loadAppState(sql);
    await saveAppState(sql, { settings: { ...settings, ...changes } });
  });
}

/** Processes first, so that a day that has already ended closes under the old goals. */
export function saveGoals(services: TrackingServices, values: GoalValues): Promise<void> {
  return services.database.write(async (sql) => {
    await processInTransaction(sql, services);
    await saveAppState(sql, { goals: toGoals(values, services.clock) });
  });
}

/** Saves the first goals and imports Android's history. A restored onboarding date is kept. */
export function completeOnboarding(
  services: TrackingServices,
  values: GoalValues,
  options?: ProcessingOptions,
): Promise<void> {
  return services.database.write(async (sql) => {
    await saveAppState(sql, { goals: toGoals(values, services.clock) });
    const { settings } = await processInTransaction(sql, services, options);
    const onboardedAtMs = settings.onboardedAtMs ?? services.clock.getNowMs();
    await saveAppState(sql, { settings: { ...settings, onboarded: true, onboardedAtMs } });
    await suppressGoalNotices(sql);
  });
}

/** Applies `grade` from now on, which ends the app's running session. */
export function changeAppGrade(
  services: TrackingServices,
  packageId: string,
  grade: Grade,
): Promise<void> {
  return services.database.write(async (sql) => {
    const { tracking } = await processInTransaction(sql, services);
    const [app] = await listAppGradesByIds(sql, [packageId]);
    if (!app) throw new Error(`No app grade has packageId "${packageId}".`);
    if (app.grade === grade) return;

    const changedAtMs = services.clock.getNowMs();
    const isCustom = grade !== getDefaultGrade(app);
    await saveAppGrades(sql, [{ ...app, grade, isCustom, updatedAtMs: changedAtMs }]);
    if (!tracking) return;
    const change = { packageId, previousGrade: app.grade, changedAtMs };
    const gradeChanges = [...tracking.gradeChanges, change];
    await saveAppState(sql, { tracking: { ...tracking, gradeChanges } });
  });
}
