import { listAppGradesByIds } from '../../src/db/repositories/appGradeRepository';
import { MINUTE_MS } from '../../src/domain/calendar/duration';
import { syncInstalledApps } from '../../src/processing/gradeApps';
import { changeAppGrade, updateSettings } from '../../src/processing/userChanges';
import { createTestPhone, MANAGED_APP, type TestPhone } from '../support/createTestPhone';

async function findGrade(phone: TestPhone, packageId: string) {
  return (await phone.services.database.read((sql) => listAppGradesByIds(sql, [packageId])))[0];
}

it.each([
  { category: 0, expectedGrade: 'managed' },
  { category: 2, expectedGrade: 'managed' },
  { category: 4, expectedGrade: 'neutral' },
])('grades an unlisted app of category $category as $expectedGrade', async (testCase) => {
  const phone = await createTestPhone();
  phone.services.appCatalog.apps.push({ packageId: 'app', label: 'App', ...testCase });
  phone.runApp('app', 5);
  await phone.processUsage();

  expect(await phone.listSessions()).toMatchObject([{ grade: testCase.expectedGrade }]);
});

it('grades Dorong itself as essential', async () => {
  const phone = await createTestPhone();
  phone.runApp(phone.services.deviceInfo.applicationId, 5);
  await phone.processUsage();

  expect(await phone.listSessions()).toMatchObject([{ grade: 'essential' }]);
});

it('records no session for an unlisted launcher', async () => {
  const phone = await createTestPhone();
  phone.services.appCatalog.launcherPackageIds.push('example.launcher');
  phone.runApp('example.launcher', 5);
  await phone.processUsage();

  expect(await phone.listSessions()).toEqual([]);
});

it("records Android's Settings app although it answers the HOME intent", async () => {
  const phone = await createTestPhone();
  phone.services.appCatalog.launcherPackageIds.push('com.android.settings');
  phone.runApp('com.android.settings', 5);
  await phone.processUsage();

  expect(await phone.listSessions()).toMatchObject([{ grade: 'essential' }]);
});

it('ends the running session at a grade change', async () => {
  const phone = await createTestPhone();
  phone.runApp(MANAGED_APP, 10.5);
  phone.resumeApp(MANAGED_APP);
  await changeAppGrade(phone.services, MANAGED_APP, 'neutral');
  for (let runCount = 0; runCount < 5; runCount += 1) {
    phone.advanceMinutes(1);
    await phone.processUsage();
  }

  const sessions = await phone.listSessions();
  expect(
    sessions.map(({ grade, startMs, endMs }) => [grade, (endMs - startMs) / MINUTE_MS]),
  ).toEqual([
    ['managed', 10.5],
    ['neutral', 5],
  ]);
});

it('keeps the grade of a session that is still provisional', async () => {
  const phone = await createTestPhone();
  phone.keepScreenOff(10);
  phone.runApp(MANAGED_APP, 0.5);
  phone.advanceMinutes(0.25);
  await changeAppGrade(phone.services, MANAGED_APP, 'essential');
  phone.advanceMinutes(5);
  await phone.processUsage();

  expect(await phone.listSessions()).toMatchObject([{ grade: 'managed' }]);
});

it('keeps a custom grade while it updates the label to a new language', async () => {
  const phone = await createTestPhone();
  phone.services.appCatalog.apps[0].koreanLabel = '틱톡';
  await syncInstalledApps(phone.services);
  await changeAppGrade(phone.services, MANAGED_APP, 'neutral');
  await updateSettings(phone.services, { language: 'ko' });
  await syncInstalledApps(phone.services);

  expect(await findGrade(phone, MANAGED_APP)).toMatchObject({
    label: '틱톡',
    grade: 'neutral',
    isCustom: true,
  });
});
