import { screen } from '@testing-library/react-native';
import { createDatabase } from '../../../src/db/createDatabase';
import { loadAppState } from '../../../src/db/repositories/appStateRepository';
import { StorageError } from '../../../src/services/StorageError';
import { createTestPhone } from '../../support/createTestPhone';
import { pressButton, renderApp } from '../../support/renderApp';

/** Returns an onboarded phone in a new process, whose database is not open yet. */
async function createRestartedPhone() {
  const phone = await createTestPhone();
  phone.keepScreenOff(10);
  await phone.completeOnboarding();
  phone.services.database = createDatabase(phone.services);
  return phone;
}

it.each([
  ['keyStoreUnavailable', 'Dorong can’t reach its key', false],
  ['encryptionUnavailable', 'This build can’t encrypt', false],
  ['keyLost', 'The key to your history is gone', true],
  ['corrupt', 'Your history can’t be read', true],
  ['diskFull', 'Your phone is out of space', false],
  ['newerVersion', 'Dorong needs an update', false],
] as const)(
  'explains %s, and offers erasing only for lost data',
  async (failure, title, canErase) => {
    const phone = await createTestPhone();
    jest
      .spyOn(phone.services.database, 'read')
      .mockRejectedValue(new StorageError(failure, 'Failed.'));

    await renderApp(phone);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Erase and start over' }) !== null).toBe(canErase);
  },
);

it('opens Home on Retry once the key store answers', async () => {
  const phone = await createRestartedPhone();
  phone.services.keyStore.isReachable = false;
  await renderApp(phone);
  phone.services.keyStore.isReachable = true;

  await pressButton('Retry');

  expect(screen.getByText('Today’s goals')).toBeOnTheScreen();
});

it('shows a failure in the cached language', async () => {
  const phone = await createRestartedPhone();
  await phone.services.flagCache.saveFlags({ theme: 'dark', language: 'ko', onboarded: true });
  phone.services.keyStore.isReachable = false;

  await renderApp(phone);

  expect(screen.getByRole('button', { name: '다시 시도' })).toBeOnTheScreen();
});

it('caches the flags for the next start', async () => {
  const phone = await createRestartedPhone();

  await renderApp(phone);

  expect(await phone.services.flagCache.loadFlags()).toEqual({
    theme: 'system',
    language: null,
    onboarded: true,
  });
});

describe('after the key is lost', () => {
  async function openEraseDialog() {
    const phone = await createRestartedPhone();
    phone.services.keyStore.secret = null;
    const deleteFiles = jest.spyOn(phone.services.driver, 'deleteFiles');
    await renderApp(phone);
    await pressButton('Erase and start over');
    return { phone, deleteFiles };
  }

  it('erases nothing without confirmation', async () => {
    const { deleteFiles } = await openEraseDialog();

    await pressButton('Cancel');

    expect(deleteFiles).not.toHaveBeenCalled();
  });

  it('starts onboarding after confirmation', async () => {
    await openEraseDialog();

    await pressButton('Erase everything');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it('imports no usage from before the erasure', async () => {
    const { phone } = await openEraseDialog();

    await pressButton('Erase everything');

    const { clock, database } = phone.services;
    expect((await database.read(loadAppState)).historyStartMs).toBe(clock.getNowMs());
  });

  it('clears the flags and the cached files', async () => {
    const { phone } = await openEraseDialog();
    const { documents, flagCache } = phone.services;
    await flagCache.saveFlags({ theme: 'dark', language: 'en', onboarded: true });
    const deleteCachedDocuments = jest.spyOn(documents, 'deleteCachedDocuments');

    await pressButton('Erase everything');

    expect(await flagCache.loadFlags()).toBeNull();
    expect(deleteCachedDocuments).toHaveBeenCalledWith(0);
  });
});

it('recovers from a render error', async () => {
  const phone = await createRestartedPhone();
  phone.services.permissions.setGranted('usageAccess', false);
  jest.spyOn(console, 'warn').mockImplementation();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getNowMs = jest.spyOn(phone.services.clock, 'getNowMs').mockImplementation(() => {
    throw new Error('Failed.');
  });
  await renderApp(phone);
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  getNowMs.mockRestore();
  consoleError.mockRestore();

  await pressButton('Start again');

  expect(screen.getByText('Usage access is off')).toBeOnTheScreen();
});
