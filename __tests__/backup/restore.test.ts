import { publishRestoredData } from '../../src/backup/publishRestoredData';
import { updateSettings } from '../../src/processing/userChanges';
import { createNewPhone, createUsedPhone, exportBytes, importBytes } from '../support/backups';
import { createTestPhone, ESSENTIAL_APP, MANAGED_APP } from '../support/createTestPhone';

it('keeps none of the rows that the phone had', async () => {
  const oldPhone = await createUsedPhone();
  const phone = await createTestPhone({ startTime: '2027-01-12T09:00:00Z' });
  phone.runApp(ESSENTIAL_APP, 10);
  await phone.completeOnboarding();

  await importBytes(phone.services, await exportBytes(oldPhone.services));

  expect(await phone.listSessions()).toEqual(await oldPhone.listSessions());
});

it('keeps an onboarded phone onboarded, with the restored onboarding date', async () => {
  const oldPhone = await createUsedPhone();
  const phone = await createNewPhone(oldPhone);
  await phone.completeOnboarding();

  await importBytes(phone.services, await exportBytes(oldPhone.services));

  expect((await phone.loadState()).settings).toEqual((await oldPhone.loadState()).settings);
});

it('counts no minute twice when a backup returns to the phone that made it', async () => {
  const phone = await createTestPhone();
  await phone.completeOnboarding();
  phone.turnScreenOn();
  phone.resumeApp(MANAGED_APP);
  phone.advanceMinutes(10);
  await phone.processUsage();
  const bytes = await exportBytes(phone.services);
  phone.advanceMinutes(20);

  await importBytes(phone.services, bytes);
  phone.advanceMinutes(5);
  await phone.processUsage();

  expect((await phone.loadReading()).today.managedMin).toBe(15);
});

it('closes the last day of an old backup and keeps its streak', async () => {
  const oldPhone = await createUsedPhone();
  const phone = await createTestPhone({ startTime: '2028-03-01T09:00:00Z' });

  await importBytes(phone.services, await exportBytes(oldPhone.services));

  expect((await phone.listDays()).map(({ date, closed }) => [date, closed])).toEqual([
    ['2027-01-09', true],
    ['2027-01-10', true],
    ['2027-01-11', true],
  ]);
  expect((await phone.loadState()).streak.totalGoalDays).toBe(
    (await oldPhone.loadState()).streak.totalGoalDays,
  );
});

it('tracks from now after a backup dated in the future', async () => {
  const oldPhone = await createUsedPhone();
  const phone = await createTestPhone({ startTime: '2026-06-01T09:00:00Z' });
  await phone.completeOnboarding();

  await importBytes(phone.services, await exportBytes(oldPhone.services));
  phone.advanceMinutes(1);
  phone.runApp(MANAGED_APP, 15);
  await phone.processUsage();

  expect((await phone.loadReading()).today).toMatchObject({ date: '2026-06-01', managedMin: 15 });
});

it('publishes in the restored language, and posts no notice for a restored limit', async () => {
  const oldPhone = await createUsedPhone();
  await updateSettings(oldPhone.services, { language: 'ko' });
  const { services, completeOnboarding } = await createNewPhone(oldPhone);
  services.widgetHost.widgets = [{ widgetId: 1, widthDp: 320, heightDp: 220 }];
  await completeOnboarding();

  await importBytes(services, await exportBytes(oldPhone.services));
  await publishRestoredData(services);

  expect(services.statusService.notification?.text).toMatch(/\p{Script=Hangul}/u);
  expect(JSON.stringify(services.widgetHost.representations.get(1))).toMatch(/\p{Script=Hangul}/u);
  expect(services.notifier.postedNotices).toEqual([]);
});
