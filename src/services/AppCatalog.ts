import type { InstalledApp } from '../domain/apps/appGrade';
import type { Language } from '../domain/settings/settings';

/** The apps on the device. Labels are in `language` where the app offers it. */
export interface AppCatalog {
  /** Returns each package that has a launcher icon, once. */
  listInstalledApps(language: Language): Promise<InstalledApp[]>;
  /** Returns null when `packageId` is not installed or not visible to Dorong. */
  findApp(packageId: string, language: Language): Promise<InstalledApp | null>;
  /** Returns the packages that answer the HOME intent. */
  listLauncherPackageIds(): Promise<string[]>;
  /** Returns the icon as a PNG data URI; null when `packageId` is not installed. */
  getIconUri(packageId: string, sizePx: number): Promise<string | null>;
}
