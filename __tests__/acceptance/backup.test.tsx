import { screen } from '@testing-library/react-native';
import { syncInstalledApps } from '../../src/processing/gradeApps';
import { createNewPhone, createUsedPhone } from '../support/backups';
import {
  BACKUP_WAIT_OPTIONS,
  submitExportPasswords,
  submitImportPassword,
} from '../support/backupSteps';
import { dumpDatabase, dumpTables } from '../support/dumpDatabase';
import { pressButton, renderApp, pressLongTaskButton } from '../support/renderApp';

it('check 10: a wrong password leaves a reinstalled app empty, and the right one restores every table', async () => {
  const oldPhone = await createUsedPhone();
  await syncInstalledApps(oldPhone.services);
  await renderApp(oldPhone);
  await pressButton('Settings');
  await pressButton('Backup and restore');
  await submitExportPasswords('test1234');
  await screen.findByText('Where should it go?', {}, BACKUP_WAIT_OPTIONS);
  await pressButton('Save as a file');
  screen.unmount();
  const oldTables = await dumpTables(oldPhone);
  expect(Object.values(oldTables).map((rows) => rows.length)).not.toContain(0);

  const newPhone = await createNewPhone(oldPhone);
  newPhone.services.documents.documentToPick = oldPhone.services.documents.savedDocuments[0]!;
  const emptyDump = await dumpDatabase(newPhone.services);
  await renderApp(newPhone);
  await pressButton('Restore from a backup');
  await pressLongTaskButton('Choose a backup file');
  await submitImportPassword('wrong');

  expect(await screen.findByText('Password incorrect', {}, BACKUP_WAIT_OPTIONS)).toBeOnTheScreen();
  expect(await dumpDatabase(newPhone.services)).toEqual(emptyDump);

  await submitImportPassword('test1234');
  await screen.findByText('Replace all data?', {}, BACKUP_WAIT_OPTIONS);
  await pressButton('Replace all data');
  await screen.findByRole('heading', { name: 'Allow usage access' }, BACKUP_WAIT_OPTIONS);

  const nowMs = newPhone.services.clock.getNowMs();
  expect(await dumpTables(newPhone)).toEqual({
    ...oldTables,
    gaps: [...oldTables.gaps!, { startMs: nowMs, endMs: nowMs, cause: 'restore' }],
  });
  const oldState = await oldPhone.loadState();
  expect(await newPhone.loadState()).toEqual({
    ...oldState,
    settings: { ...oldState.settings, onboarded: false },
    tracking: { ...oldState.tracking, checkpointMs: nowMs, parser: null, uptime: null },
  });
});
