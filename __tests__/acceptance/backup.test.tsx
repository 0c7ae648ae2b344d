import { fireEvent, screen } from '@testing-library/react-native';
import { syncInstalledApps } from '../../src/processing/gradeApps';
import { createNewPhone, createUsedPhone } from '../support/backups';
import { dumpDatabase } from '../support/dumpDatabase';
import { pressButton, renderApp, startTask } from '../support/renderApp';

const KEY_DERIVATION = { timeout: 30_000 };

async function submitPassword(password: string) {
  fireEvent.changeText(await screen.findByLabelText('Password'), password);
  await startTask('Import backup');
}

it('check 10: a wrong password leaves a reinstalled app empty, and the right one restores every table', async () => {
  const oldPhone = await createUsedPhone();
  await syncInstalledApps(oldPhone.services);
  await renderApp(oldPhone);
  await pressButton('Settings');
  await pressButton('Backup and restore');
  fireEvent.changeText(screen.getByLabelText('Password'), 'test1234');
  fireEvent.changeText(screen.getByLabelText('Password again'), 'test1234');
  await startTask('Export backup');
  await screen.findByText('Where should it go?', {}, KEY_DERIVATION);
  await pressButton('Save as a file');
  screen.unmount();
  const { app_state: _oldState, ...oldTables } = await dumpDatabase(oldPhone.services);
  expect(Object.values(oldTables).map((rows) => rows.length)).not.toContain(0);

  const newPhone = await createNewPhone(oldPhone);
  newPhone.services.documents.documentToPick = oldPhone.services.documents.savedDocuments[0]!;
  const emptyDump = await dumpDatabase(newPhone.services);
  await renderApp(newPhone);
  await pressButton('Restore from a backup');
  await startTask('Choose a backup file');
  await submitPassword('wrong');

  expect(await screen.findByText('Password incorrect', {}, KEY_DERIVATION)).toBeOnTheScreen();
  expect(await dumpDatabase(newPhone.services)).toEqual(emptyDump);

  await submitPassword('test1234');
  await screen.findByText('Replace all data?', {}, KEY_DERIVATION);
  await pressButton('Replace all data');
  await screen.findByRole('heading', { name: 'Allow usage access' }, KEY_DERIVATION);

  const nowMs = newPhone.services.clock.getNowMs();
  const { app_state: _newState, ...newTables } = await dumpDatabase(newPhone.services);
  expect(newTables).toEqual({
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
