import { deleteAllData } from '../../src/backup/deleteAllData';
import { HOUR_MS } from '../../src/domain/calendar/duration';
import { refreshUsage } from '../../src/processing/refreshUsage';
import { createUsedPhone, exportBytes, importBytes } from '../support/backups';
import { createTestPhone, MANAGED_APP, NEUTRAL_APP } from '../support/createTestPhone';
import { dumpDatabase } from '../support/dumpDatabase';

/** Returns a phone on which every output shows something. */
async function createPublishingPhone() {
  const phone = await createTestPhone();
  const { services } = phone;
  services.widgetHost.widgets = [{ widgetId: 1, widthDp: 320, heightDp: 220 }];
  phone.unlockScreen();
  await phone.completeOnboarding({ managedMin: 5 });
  phone.runApp(MANAGED_APP, 30);
  await refreshUsage(services);
  await services.flagCache.saveFlags({ theme: 'dark', language: 'ko', onboarded: true });
  await services.documents.shareDocument('dorong.backup', new Uint8Array(1));
  return phone;
}

describe('deleting all data', () => {
  it('leaves only the instant of the deletion in the database', async () => {
    const { services } = await createUsedPhone();

    await deleteAllData(services);

    expect(Object.values(await dumpDatabase(services)).flat()).toEqual([
      { name: 'historyStartMs', json: services.clock.getNowMs() },
    ]);
  });

  it('replaces the key', async () => {
    const { services } = await createPublishingPhone();
    const { keyHex } = JSON.parse(services.keyStore.secret!);

    await deleteAllData(services);

    expect(services.keyStore.secret).not.toContain(keyHex);
  });

  it('clears the flags, the cached files, the notices and the service', async () => {
    const { services } = await createPublishingPhone();
    const listStoredItems = () => [
      services.flagCache.flags,
      services.documents.cachedDocuments[0],
      services.notifier.visibleNotices[0],
      services.statusService.notification,
      services.statusService.isRunning,
    ];
    expect(listStoredItems().every(Boolean)).toBe(true);

    await deleteAllData(services);

    expect(listStoredItems().filter(Boolean)).toEqual([]);
  });

  it('empties the widget', async () => {
    const { services } = await createPublishingPhone();
    const getWidgetText = () => JSON.stringify(services.widgetHost.representations.get(1));
    expect(getWidgetText()).toContain('TikTok');

    await deleteAllData(services);

    expect(getWidgetText()).not.toContain('TikTok');
  });

  it('still clears the rest when one part fails', async () => {
    const { services } = await createPublishingPhone();
    jest.spyOn(services.flagCache, 'clearFlags').mockRejectedValue(new Error('Injected.'));

    await expect(deleteAllData(services)).rejects.toThrow('Injected.');

    expect(services.documents.cachedDocuments).toEqual([]);
    expect(services.statusService.notification).toBeNull();
  });
});

describe('history that Android still holds does not return after a deletion', () => {
  async function createPhoneAfterDeletion() {
    const phone = await createPublishingPhone();
    phone.keepScreenOff(10);
    await deleteAllData(phone.services);
    phone.advanceMinutes(1);
    return phone;
  }

  async function listRecordedApps(phone: Awaited<ReturnType<typeof createPhoneAfterDeletion>>) {
    await phone.completeOnboarding();
    phone.advanceMinutes(1);
    phone.runApp(NEUTRAL_APP, 5);
    await phone.processUsage();
    return (await phone.listSessions()).map(({ packageId }) => packageId);
  }

  it('at the next onboarding', async () => {
    expect(await listRecordedApps(await createPhoneAfterDeletion())).toEqual([NEUTRAL_APP]);
  });

  it('after an erasure with an earlier historyStartMs', async () => {
    const phone = await createPhoneAfterDeletion();
    await phone.services.database.erase(0);

    expect(await listRecordedApps(phone)).toEqual([NEUTRAL_APP]);
  });

  it('through a backup that has never tracked', async () => {
    const oldPhone = await createTestPhone();
    const phone = await createPhoneAfterDeletion();
    await importBytes(phone.services, await exportBytes(oldPhone.services));

    expect(await listRecordedApps(phone)).toEqual([NEUTRAL_APP]);
  });

  it('through a backup whose last run precedes that history', async () => {
    const oldPhone = await createTestPhone({ startTime: '2027-01-04T08:00:00Z' });
    oldPhone.keepScreenOff(30);
    await oldPhone.completeOnboarding();
    const phone = await createPhoneAfterDeletion();
    await importBytes(phone.services, await exportBytes(oldPhone.services));

    expect(await listRecordedApps(phone)).toEqual([NEUTRAL_APP]);
  });
});

it('deletes the cached copy of a shared backup at the first run after an hour', async () => {
  const { services } = await createPublishingPhone();
  const countCopiesAfter = async (delayMs: number) => {
    services.clock.advanceTo(services.clock.getNowMs() + delayMs);
    await refreshUsage(services);
    return services.documents.cachedDocuments.length;
  };

  expect([await countCopiesAfter(HOUR_MS - 1), await countCopiesAfter(1)]).toEqual([1, 0]);
});
