import { readFile } from 'node:fs/promises';
import type { AppDriver } from './AppDriver';

export const BACKUP_PASSWORD = 'test1234';

export function fillField(app: AppDriver, labelKey: string, text: string): Promise<void> {
  return app.page.getByRole('textbox', { name: app.translate(labelKey), exact: true }).fill(text);
}

export async function fillNewPassword(app: AppDriver): Promise<void> {
  await app.tapKeys('settings:title', 'backup:title');
  await fillField(app, 'backup:password.label', BACKUP_PASSWORD);
  await fillField(app, 'backup:password.again', BACKUP_PASSWORD);
}

/** Leads from Home through an export, and returns the saved file. */
export async function exportBackup(app: AppDriver): Promise<Buffer> {
  await fillNewPassword(app);
  await app.tapKeys('backup:export.action');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapKeys('backup:destination.save'),
  ]);
  return readFile(await download.path());
}

export async function chooseFile(app: AppDriver, name: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapKeys('backup:import.choose'),
  ]);
  await chooser.setFiles({ name, mimeType: 'image/jpeg', buffer });
}

export async function submitPassword(app: AppDriver, password: string): Promise<void> {
  await fillField(app, 'backup:password.label', password);
  await app.tapKeys('backup:import.action');
}
