import {
  listAppGrades,
  listAppGradesByIds,
  saveAppGrades,
} from '../db/repositories/appGradeRepository';
import { loadAppState } from '../db/repositories/appStateRepository';
import type { AppGrade } from '../domain/apps/appGrade';
import {
  CATEGORY_UNDEFINED,
  gradeApp,
  isSystemPackage,
  type GradingContext,
} from '../domain/apps/grading';
import { getEffectiveLanguage, type Settings } from '../domain/settings/settings';
import type { SqlConnection } from '../services/Database';
import type { TrackingServices } from '../services/Services';

async function loadGradingContext(services: TrackingServices): Promise<GradingContext> {
  return {
    presets: services.packagePresets,
    launcherPackageIds: await services.appCatalog.listLauncherPackageIds(),
    ownPackageId: services.deviceInfo.applicationId,
    nowMs: services.clock.getNowMs(),
  };
}

/** Returns the rows of `packageIds`, adding the missing ones. System packages have no row. */
export async function ensureAppGrades(
  sql: SqlConnection,
  services: TrackingServices,
  settings: Settings,
  packageIds: readonly string[],
): Promise<AppGrade[]> {
  const { appCatalog, deviceInfo, packagePresets } = services;
  const candidateIds = packageIds.filter((id) => packagePresets.get(id)?.packageClass !== 'system');
  const storedGrades = await listAppGradesByIds(sql, candidateIds);
  const storedIds = new Set(storedGrades.map(({ packageId }) => packageId));
  const unknownIds = candidateIds.filter((packageId) => !storedIds.has(packageId));
  if (unknownIds.length === 0) return storedGrades;

  const context = await loadGradingContext(services);
  const language = getEffectiveLanguage(settings, deviceInfo.getLanguageCode());
  const newGrades: AppGrade[] = [];
  for (const packageId of unknownIds.filter((id) => !isSystemPackage(id, context))) {
    const label = packagePresets.get(packageId)?.label ?? packageId;
    const app = await appCatalog.findApp(packageId, language);
    newGrades.push(gradeApp(app ?? { packageId, label, category: CATEGORY_UNDEFINED }, context));
  }
  await saveAppGrades(sql, newGrades);
  return [...storedGrades, ...newGrades];
}

/**
 * Gives each installed app a row with its current preset and its label in the app's language.
 * Returns their package ids.
 */
export async function syncInstalledApps(services: TrackingServices): Promise<string[]> {
  const { appCatalog, database, deviceInfo } = services;
  const { settings } = await database.read(loadAppState);
  const language = getEffectiveLanguage(settings, deviceInfo.getLanguageCode());
  const context = await loadGradingContext(services);
  const apps = (await appCatalog.listInstalledApps(language)).filter(
    ({ packageId }) => !isSystemPackage(packageId, context),
  );

  await database.write(async (sql) => {
    const storedGrades = new Map((await listAppGrades(sql)).map((row) => [row.packageId, row]));
    await saveAppGrades(
      sql,
      apps.map((app) => gradeApp(app, context, storedGrades.get(app.packageId))),
    );
  });
  return apps.map(({ packageId }) => packageId);
}
