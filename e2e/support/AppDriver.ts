import type { Locator, Page } from '@playwright/test';
import { formatPreviewUrl } from '../../dev/preview/formatPreviewUrl';
import type {} from '../../dev/preview/previewHandle';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import type { Language } from '../../src/domain/settings/settings';
import { i18n } from '../../src/i18n/i18n';
import { stripEmphasis } from '../../src/i18n/markup';
import type { PermissionName } from '../../src/services/Permissions';

/** A Thursday. Each scenario adds its own time of day. */
const DEFAULT_DATE = '2026-03-19';
const CONTROL_ROLES = ['button', 'link', 'radio', 'switch', 'tab', 'checkbox'] as const;

/** Matches `text` anywhere in a string, also where the app put word joiners or no-break spaces. */
function matchText(text: string): RegExp {
  const characters = [...text].map((character) => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'));
  return new RegExp(characters.join('\\u2060?').replaceAll(' ', '\\s'));
}

/** Drives the app, alone in its window, and the fake phone under it. */
export class AppDriver {
  /** The language of `translate`. */
  language: Language = 'en';

  constructor(readonly page: Page) {}

  /** Starts a new phone; by default the `five-weeks` scenario on `DEFAULT_DATE`. */
  async open(options: Partial<PreviewOptions> = {}): Promise<void> {
    this.language = options.language ?? 'en';
    await this.page.goto(
      formatPreviewUrl({ view: 'app', scenario: 'five-weeks', time: DEFAULT_DATE, ...options }),
    );
    await this.waitUntilMounted();
  }

  /** Restarts the app's process and keeps the phone's data. */
  async reload(): Promise<void> {
    await this.page.evaluate(() => window.preview!.save());
    await this.page.reload();
    await this.waitUntilMounted();
  }

  /** Returns the app's string for a `namespace:key`. */
  translate(key: string, values: Record<string, unknown> = {}): string {
    const text: string = i18n.t(key as never, { ...values, lng: this.language });
    if (!i18n.exists(key, values)) throw new Error(`No translation has the key "${key}".`);
    return stripEmphasis(text);
  }

  /** Finds the first visible text that contains `text`. */
  getText(text: string | RegExp): Locator {
    const pattern = typeof text === 'string' ? matchText(text) : text;
    return this.page.getByText(pattern).filter({ visible: true }).first();
  }

  /** Finds the control whose accessible name starts with `name`; a dialog's before the screen's. */
  getControl(name: string | RegExp): Locator {
    const pattern = typeof name === 'string' ? new RegExp(`^${matchText(name).source}`) : name;
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name: pattern }))
      .reduce((controls, roleControls) => controls.or(roleControls))
      .last();
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.getControl(name).click();
  }

  /** Taps in turn the controls named by each `namespace:key`. */
  async tapKeys(...keys: string[]): Promise<void> {
    for (const key of keys) await this.tap(this.translate(key));
  }

  runApp(packageId: string, minutes: number): Promise<void> {
    return this.page.evaluate((use) => window.preview!.phone.runApp(use.packageId, use.minutes), {
      packageId,
      minutes,
    });
  }

  turnScreenOff(minutes: number): Promise<void> {
    return this.page.evaluate(
      (offMinutes) => window.preview!.phone.turnScreenOff(offMinutes),
      minutes,
    );
  }

  setPermission(permission: PermissionName, isGranted: boolean): Promise<void> {
    return this.page.evaluate(
      (change) => window.preview!.phone.setPermission(change.permission, change.isGranted),
      { permission, isGranted },
    );
  }

  private async waitUntilMounted(): Promise<void> {
    await this.page.waitForFunction(
      () => window.preview && document.getElementById('root')?.hasChildNodes(),
      null,
      { timeout: 60_000 },
    );
  }
}
