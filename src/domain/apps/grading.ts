import {
  getDefaultGrade,
  type AppGrade,
  type Grade,
  type InstalledApp,
  type PackagePresets,
} from './appGrade';

export const CATEGORY_GAME = 0;
const CATEGORY_VIDEO = 2;
export const CATEGORY_UNDEFINED = -1;

export interface GradingContext {
  presets: PackagePresets;
  launcherPackageIds: readonly string[];
  ownPackageId: string;
  nowMs: number;
}

/** A graded preset wins over the HOME intent, which Android's Settings app also answers. */
export function isSystemPackage(packageId: string, context: GradingContext): boolean {
  const preset = context.presets.get(packageId);
  return preset ? preset.packageClass === 'system' : context.launcherPackageIds.includes(packageId);
}

function getPresetGrade(app: InstalledApp, context: GradingContext): Grade | null {
  if (app.packageId === context.ownPackageId) return 'essential';
  const packageClass = context.presets.get(app.packageId)?.packageClass;
  if (packageClass && packageClass !== 'system') return packageClass;
  return app.category === CATEGORY_GAME || app.category === CATEGORY_VIDEO ? 'managed' : null;
}

/** Returns the row for `app` with its current label and preset. A custom grade is kept. */
export function gradeApp(app: InstalledApp, context: GradingContext, stored?: AppGrade): AppGrade {
  const presetGrade = getPresetGrade(app, context);
  const defaultGrade = getDefaultGrade({ presetGrade });
  const grade = stored?.isCustom ? stored.grade : defaultGrade;
  return {
    packageId: app.packageId,
    label: app.label,
    grade,
    isCustom: grade !== defaultGrade,
    presetGrade,
    updatedAtMs: stored?.grade === grade ? stored.updatedAtMs : context.nowMs,
  };
}
