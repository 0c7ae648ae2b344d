import { LARGE_WIDGET, SMALL_WIDGET } from '../../../dev/fakes/FakeWidgetHost';
import { runWidgetTask } from '../../../dev/outputs/runAndroidTasks';
import { createDatabase } from '../../../src/db/createDatabase';
import { publishStatus } from '../../../src/processing/outputs/publishStatus';
import { refreshUsage } from '../../../src/processing/refreshUsage';
import { handleBackgroundTask } from '../../../src/processing/taskHandlers';
import { createOutputPhone } from '../../support/createOutputPhone';
import { createTestPhone, MANAGED_APP } from '../../support/createTestPhone';
import { readWidget } from '../../support/readWidget';

const FAILURE = new Error('Native call failed.');

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

/** Returns a phone whose next run changes all four outputs. */
async function createPhoneWithDueOutputs() {
  const phone = await createOutputPhone({ managedMin: 5, edgeLightMin: 20 });
  await runWidgetTask(phone.services, SMALL_WIDGET);
  phone.resumeApp(MANAGED_APP);
  phone.advanceMinutes(20);
  return phone;
}

it.each([
  ['statusService', 'show'],
  ['edgeLight', 'showGlow'],
  ['notifier', 'postNotice'],
  ['widgetHost', 'drawWidget'],
] as const)(
  'stores the result and updates the other outputs when %s fails',
  async (name, method) => {
    const phone = await createPhoneWithDueOutputs();
    const { services } = phone;
    jest.spyOn(services[name] as any, method).mockRejectedValue(FAILURE);

    expect(await handleBackgroundTask(services)).toBe(true);
    expect((await phone.loadReading()).balanceIndex).toBe(75);
    expect({
      statusService: services.statusService.notification?.iconText === '75',
      edgeLight: services.edgeLight.glows.length === 1,
      notifier: services.notifier.postedNotices.length === 1,
      widgetHost: readWidget(phone).text.startsWith('75'),
    }).toEqual({
      statusService: true,
      edgeLight: true,
      notifier: true,
      widgetHost: true,
      [name]: false,
    });
  },
);

it('draws a widget at the next run after its drawing failed', async () => {
  const phone = await createPhoneWithDueOutputs();
  jest.spyOn(phone.services.widgetHost, 'drawWidget').mockRejectedValueOnce(FAILURE);
  await phone.runTask();
  await phone.runTask();
  expect(readWidget(phone).text).toBe('75 Building');
});

it('reports a failed run and draws the stored status', async () => {
  const phone = await createOutputPhone();
  phone.runApp(MANAGED_APP, 20);
  jest.spyOn(phone.services.usageSource, 'queryEvents').mockRejectedValue(FAILURE);

  await runWidgetTask(phone.services, SMALL_WIDGET);
  expect(readWidget(phone).text).toBe('80 Building');
  expect(await handleBackgroundTask(phone.services)).toBe(false);
  await expect(refreshUsage(phone.services)).rejects.toBe(FAILURE);
});

it('shows the error state in the cached language when the database does not open', async () => {
  const phone = await createPhoneWithDueOutputs();
  const { services } = phone;
  await services.flagCache.saveFlags({ theme: 'light', language: 'ko', onboarded: true });
  services.keyStore.isReachable = false;
  await handleBackgroundTask({ ...services, database: createDatabase(services) });

  expect(readWidget(phone).text).toBe('불러오기 실패');
  expect(services.statusService.notification).toMatchObject({
    title: '불러오기 실패',
    iconText: null,
  });
});

it('does not start the service when the database does not open', async () => {
  const { services } = await createTestPhone();
  services.keyStore.isReachable = false;
  await handleBackgroundTask(services);
  expect(services.statusService.shownNotifications).toEqual([]);
});

it('records and shows nothing before onboarding', async () => {
  const phone = await createTestPhone();
  phone.runApp(MANAGED_APP, 20);
  await handleBackgroundTask(phone.services);
  expect(await phone.listSessions()).toEqual([]);
  expect(phone.services.statusService.shownNotifications).toEqual([]);
});

it('clears every output after all data is deleted', async () => {
  const phone = await createPhoneWithDueOutputs();
  const { services } = phone;
  await phone.runTask();
  await services.database.erase(services.clock.getNowMs());
  await publishStatus(services);

  expect(services.statusService).toMatchObject({
    isRunning: false,
    notification: null,
    scheduledDelayMs: null,
  });
  expect(services.notifier.visibleNotices).toEqual([]);
  expect(readWidget(phone).text).toBe('Tap to set up');
});

it('ends on the newer data when an earlier publication is slow', async () => {
  const phone = await createPhoneWithDueOutputs();
  const { widgetHost } = phone.services;
  let newerRun: Promise<void> | undefined;
  jest.spyOn(widgetHost, 'listWidgets').mockImplementationOnce(async () => {
    phone.advanceMinutes(10);
    newerRun = phone.runTask();
    // The fakes settle in microtasks, so an unserialized run would finish here.
    await new Promise((resolve) => setTimeout(resolve));
    return widgetHost.widgets;
  });
  await phone.runTask();
  await newerRun;
  expect(readWidget(phone).text).toBe('71 Building');
});

it('needs at most 25 SQL statements for a routine run with every output active', async () => {
  const phone = await createOutputPhone({ managedMin: 5 });
  const { services } = phone;
  await runWidgetTask(services, LARGE_WIDGET);
  phone.resumeApp(MANAGED_APP);
  await phone.runTasksForMinutes(10);

  const connection = await services.database.read(async (sql) => sql);
  const spies = [jest.spyOn(connection, 'execute'), jest.spyOn(connection, 'selectRows')];
  await phone.runTasksForMinutes(1);
  const statements = spies.flatMap((spy) => spy.mock.calls.map(([statement]) => statement));

  expect(statements).toEqual(expect.arrayContaining(['BEGIN IMMEDIATE', 'COMMIT']));
  expect(statements.length).toBeLessThanOrEqual(25);
});
