import type { InstalledApp } from '../../src/domain/apps/appGrade';
import type { Language } from '../../src/domain/settings/settings';
import type { AppCatalog } from '../../src/services/AppCatalog';

export interface FakeApp extends InstalledApp {
  /** Replaces `label` when the language is Korean. */
  koreanLabel?: string;
  iconUri?: string;
}

function toInstalledApp(app: FakeApp, language: Language): InstalledApp {
  const label = language === 'ko' ? (app.koreanLabel ?? app.label) : app.label;
  return { packageId: app.packageId, label, category: app.category };
}

export class FakeAppCatalog implements AppCatalog {
  apps: FakeApp[] = [];
  launcherPackageIds: string[] = [];

  async listInstalledApps(language: Language): Promise<InstalledApp[]> {
    return this.apps.map((app) => toInstalledApp(app, language));
  }

  async findApp(packageId: string, language: Language): Promise<InstalledApp | null> {
    const app = this.apps.find((candidate) => candidate.packageId === packageId);
    return app ? toInstalledApp(app, language) : null;
  }

  async listLauncherPackageIds(): Promise<string[]> {
    return [...this.launcherPackageIds];
  }

  async getIconUri(packageId: string): Promise<string | null> {
    return this.apps.find((app) => app.packageId === packageId)?.iconUri ?? null;
  }
}
