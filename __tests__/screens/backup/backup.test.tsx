import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_FILE_BYTE_COUNT, sealPayload } from '../../../src/backup/envelope';
import { createDatabase } from '../../../src/db/createDatabase';
import { LANGUAGES } from '../../../src/domain/settings/settings';
import { getTranslator } from '../../../src/i18n/i18n';
import { updateSettings } from '../../../src/processing/userChanges';
import { StorageError } from '../../../src/services/StorageError';
import {
  createNewPhone,
  createUsedPhone,
  editFile,
  exportBytes,
  PASSWORD,
  reduceKeyIterations,
} from '../../support/backups';
import {
  BACKUP_WAIT_OPTIONS,
  submitExportPasswords,
  submitImportPassword,
} from '../../support/backupSteps';
import type { TestPhone } from '../../support/createTestPhone';
import { dumpDatabase } from '../../support/dumpDatabase';
import { pressButton, renderApp, pressLongTaskButton } from '../../support/renderApp';

let oldPhone: TestPhone;
let backupBytes: Uint8Array;

beforeAll(async () => {
  oldPhone = await createUsedPhone();
  reduceKeyIterations(oldPhone.services);
  backupBytes = await exportBytes(oldPhone.services);
});

async function createPhone(bytes = backupBytes) {
  const phone = await createNewPhone(oldPhone);
  reduceKeyIterations(phone.services);
  phone.services.documents.documentToPick = { fileName: 'renamed.jpg', bytes };
  return phone;
}

async function openSettings(bytes?: Uint8Array) {
  const phone = await createPhone(bytes);
  await phone.completeOnboarding();
  await renderApp(phone);
  await pressButton('Settings');
  return phone;
}

async function pickFile() {
  await pressButton('Backup and restore');
  fireEvent.press(screen.getByRole('radio', { name: 'Import' }));
  await pressLongTaskButton('Choose a backup file');
}

async function openConfirmation() {
  await submitImportPassword();
  await screen.findByText('Replace all data?', {}, BACKUP_WAIT_OPTIONS);
}

describe('export', () => {
  async function startExport(password: string, confirmation: string) {
    const phone = await openSettings();
    await pressButton('Backup and restore');
    await submitExportPasswords(password, confirmation);
    return phone.services.documents;
  }

  it.each([
    ['test123', 'test123', 'Use at least 8 characters'],
    ['test1234', 'test1235', 'The passwords don’t match'],
  ])('refuses the passwords %s and %s', async (password, confirmation, expectedMessage) => {
    await startExport(password, confirmation);

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(screen.queryByText('Where should it go?')).toBeNull();
  });

  it('reports success after a finished write', async () => {
    const documents = await startExport(PASSWORD, PASSWORD);
    await pressButton('Save as a file');

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
    expect(documents.savedDocuments).toMatchObject([{ fileName: 'dorong-2027-01-11.backup' }]);
  });

  it('reports no success after a cancelled save', async () => {
    const documents = await startExport(PASSWORD, PASSWORD);
    documents.saveResult = 'cancelled';
    await pressButton('Save as a file');

    expect(screen.queryByText('Backup saved')).toBeNull();
    expect(screen.getByRole('button', { name: 'Save as a file' })).toBeEnabled();
  });

  it('reports a failed write', async () => {
    const documents = await startExport(PASSWORD, PASSWORD);
    documents.saveResult = new Error('ENOSPC');
    await pressButton('Save as a file');

    expect(screen.getByRole('alert', { name: /wasn’t saved/ })).toBeOnTheScreen();
    expect(screen.queryByText('Backup saved')).toBeNull();
  });

  it('shares the file without claiming that it was saved', async () => {
    const documents = await startExport(PASSWORD, PASSWORD);
    await pressButton('Share with an app');

    expect(documents.sharedDocuments).toHaveLength(1);
    expect(screen.queryByText('Backup saved')).toBeNull();
  });
});

describe('import', () => {
  const setHeaderField = (offset: number) =>
    editFile(oldPhone.services, backupBytes, (view) => view.setUint32(offset, 2));

  it.each<[RegExp, () => Uint8Array | Promise<Uint8Array>]>([
    [/damaged or incomplete/, () => backupBytes.slice(0, -1)],
    [/isn’t a Dorong backup/, () => new TextEncoder().encode('%PDF-1.7')],
    [/newer version of Dorong/, () => setHeaderField(8)],
    [/protection settings/, () => setHeaderField(12)],
    [/over 64 MB/, () => new Uint8Array(MAX_FILE_BYTE_COUNT + 1)],
  ])('says %s before it asks for the password', async (expectedMessage, createBytes) => {
    await openSettings(await createBytes());
    await pickFile();

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).toBeNull();
  });

  it.each(LANGUAGES)('has a message of its own for each failure in %s', (language) => {
    const t = getTranslator(language, 'backup');
    const messages = Object.values(t('import.failure', { returnObjects: true }));

    expect(new Set(messages).size).toBe(messages.length);
  });

  it('reports values out of range before the confirmation', async () => {
    const payload = new TextEncoder().encode('{"createdAtMs":-1}');
    await openSettings(await sealPayload(oldPhone.services.cryptography, PASSWORD, payload));
    await pickFile();
    await submitImportPassword();

    expect(await screen.findByRole('alert', { name: /out of range/ })).toBeOnTheScreen();
    expect(screen.getByText('Nothing on this phone was changed.')).toBeOnTheScreen();
  });

  it('shows the date and extent of the backup', async () => {
    await openSettings();
    await pickFile();
    await openConfirmation();

    expect(screen.getByText('Made 11 January 2027, 10:00')).toBeOnTheScreen();
    expect(screen.getByText('3 days of history, from 9 January 2027')).toBeOnTheScreen();
  });

  it('changes nothing when the confirmation is cancelled', async () => {
    const { services } = await openSettings();
    const initialDump = await dumpDatabase(services);
    await pickFile();
    await openConfirmation();
    await pressButton('Cancel');

    expect(await dumpDatabase(services)).toEqual(initialDump);
  });

  it('returns to Home in the restored language, and caches the restored flags', async () => {
    const koreanPhone = await createUsedPhone();
    reduceKeyIterations(koreanPhone.services);
    await updateSettings(koreanPhone.services, { language: 'ko' });
    const { services } = await openSettings(await exportBytes(koreanPhone.services));
    await pickFile();
    await openConfirmation();
    await pressButton('Replace all data');

    expect(
      await screen.findByRole('button', { name: '설정' }, BACKUP_WAIT_OPTIONS),
    ).toBeOnTheScreen();
    expect(services.flagCache.flags).toEqual({ theme: 'dark', language: 'ko', onboarded: true });
  });

  it('continues onboarding with the restored goals', async () => {
    const phone = await createPhone();
    await renderApp(phone);
    await pressButton('Restore from a backup');
    await pressLongTaskButton('Choose a backup file');
    await openConfirmation();
    await pressButton('Replace all data');
    await screen.findByRole('heading', { name: 'Allow usage access' }, BACKUP_WAIT_OPTIONS);
    for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await pressButton('Continue');
    await pressButton('Start with these goals');

    const { goals, settings } = await phone.loadState();
    expect(goals).toMatchObject({ floor: 25, unlocks: 1 });
    expect(settings).toEqual((await oldPhone.loadState()).settings);
  });
});

it.each([
  ['corrupt', 1],
  ['diskFull', 1],
  ['keyStoreUnavailable', 0],
  ['newerVersion', 0],
] as const)('after the storage failure %s, shows %d restore buttons', async (failure, count) => {
  const phone = await createPhone();
  jest
    .spyOn(phone.services.driver, 'open')
    .mockRejectedValue(new StorageError(failure, 'Injected.'));
  await renderApp(phone);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Restore from a backup' })).toHaveLength(count);
});

describe('a restore over a database whose key is lost', () => {
  async function openRestore() {
    const phone = await createPhone();
    await phone.completeOnboarding();
    const { services } = phone;
    services.keyStore.secret = null;
    services.database = createDatabase(services);
    const deleteFiles = jest.spyOn(services.driver, 'deleteFiles');
    await renderApp(phone);
    await pressButton('Restore from a backup');
    await pressLongTaskButton('Choose a backup file');
    await openConfirmation();
    return { services, deleteFiles };
  }

  it('erases nothing before the confirmation', async () => {
    const { deleteFiles } = await openRestore();
    await pressButton('Cancel');

    expect(deleteFiles).not.toHaveBeenCalled();
  });

  it('replaces the database and continues with the permission steps', async () => {
    const { services } = await openRestore();
    await pressButton('Replace all data');

    await screen.findByRole('heading', { name: 'Allow usage access' }, BACKUP_WAIT_OPTIONS);
    expect((await dumpDatabase(services)).sessions).toEqual(
      (await dumpDatabase(oldPhone.services)).sessions,
    );
  });

  it('explains a failure after the erasure, and leads back to onboarding', async () => {
    const { services } = await openRestore();
    jest.spyOn(services.database, 'write').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressButton('Replace all data');

    expect(await screen.findByRole('alert', { name: /couldn’t be restored/ })).toBeOnTheScreen();
    expect(screen.queryByText('Nothing on this phone was changed.')).toBeNull();
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});
