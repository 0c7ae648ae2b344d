import { LARGE_WIDGET, MEDIUM_WIDGET, SMALL_WIDGET } from '../../../dev/fakes/FakeWidgetHost';
import { runWidgetTask } from '../../../dev/outputs/runAndroidTasks';
import { loadSparkline } from '../../../src/db/repositories/sampleRepository';
import { EventType } from '../../../src/domain/usage/androidEvent';
import { updateSettings } from '../../../src/processing/userChanges';
import { PALETTES } from '../../../src/theme/colors';
import { createOutputPhone } from '../../support/createOutputPhone';
import { createTestPhone, ESSENTIAL_APP, MANAGED_APP } from '../../support/createTestPhone';
import { readWidget } from '../../support/readWidget';

async function createPhoneWithWidget(widget = MEDIUM_WIDGET, goals = {}, appLabel = 'TikTok') {
  const phone = await createOutputPhone(goals);
  phone.services.appCatalog.apps[0]!.label = appLabel;
  phone.keepScreenOff(24 * 60);
  phone.runApp(MANAGED_APP, 48);
  await runWidgetTask(phone.services, widget);
  return phone;
}

describe('content', () => {
  it('adds the reason at the medium size', async () => {
    expect(readWidget(await createPhoneWithWidget()).text).toBe(
      '83 Balanced TikTok 48 min in a row: −16',
    );
  });

  it('draws the small layout for a reported size of 0 × 0', async () => {
    const phone = await createPhoneWithWidget({ widgetId: 1, widthDp: 0, heightDp: 0 });
    expect(readWidget(phone)).toEqual(readWidget(await createPhoneWithWidget(SMALL_WIDGET)));
  });

  it('describes everything it shows in its accessibility label', async () => {
    expect(readWidget(await createPhoneWithWidget(LARGE_WIDGET)).rootProps.accessibilityLabel).toBe(
      'Dorong index 83, Balanced\nTikTok 48 min in a row: −16\nManaged time: 48 / 120 min',
    );
  });

  it('says that the limit is reached instead of "0 min left"', async () => {
    const phone = await createOutputPhone({ managedMin: 0 });
    await runWidgetTask(phone.services, LARGE_WIDGET);
    expect(readWidget(phone).text).toContain('At your limit');
  });

  it('draws a passed limit of 0 minutes', async () => {
    const { text, svgs } = readWidget(await createPhoneWithWidget(LARGE_WIDGET, { managedMin: 0 }));
    expect(text).toContain('48 min over');
    expect(svgs.join()).not.toMatch(/NaN|Infinity/);
  });

  it('keeps an app label that looks like markup as text', async () => {
    const label = '<em>&</svg>';
    const { text } = readWidget(await createPhoneWithWidget(LARGE_WIDGET, {}, label));
    expect(text.replace(/\u2060/g, '')).toContain(label);
  });

  it('follows the app’s language', async () => {
    const phone = await createPhoneWithWidget();
    await updateSettings(phone.services, { language: 'ko' });
    await phone.runTask();
    expect(readWidget(phone).text).toBe('83 균형 잡힘 TikTok 48분 연속 사용: −16');
  });

  it('gives the launcher both drawings for the system theme', async () => {
    const { services } = await createPhoneWithWidget();
    expect(Object.keys(services.widgetHost.representations.get(1)!)).toEqual(['light', 'dark']);
  });

  it('follows a fixed theme', async () => {
    const phone = await createPhoneWithWidget();
    await updateSettings(phone.services, { theme: 'dark' });
    await phone.runTask();
    expect(readWidget(phone).rootProps.backgroundColor).toBe(PALETTES.dark.surface);
  });

  it('reads the sparkline oldest first, with null before the first sample', async () => {
    const phone = await createOutputPhone();
    phone.runApp(MANAGED_APP, 16);
    await phone.runTask();
    const { clock, database } = phone.services;
    const sparkline = await database.read((sql) => loadSparkline(sql, clock.getNowMs()));
    expect(sparkline).toEqual([...Array(284).fill(null), 80, 79, 77, 76]);
  });
});

describe('states', () => {
  it('asks for set-up before onboarding', async () => {
    const phone = await createTestPhone();
    await runWidgetTask(phone.services, SMALL_WIDGET);
    expect(readWidget(phone).text).toBe('Tap to set up');
  });

  it('says that the index is building', async () => {
    const phone = await createOutputPhone();
    phone.keepScreenOff(6 * 60);
    await runWidgetTask(phone.services, MEDIUM_WIDGET);
    expect(readWidget(phone).text).toContain('99 Building · 6 h of data');
  });

  it('shows no index while usage access is off', async () => {
    const phone = await createPhoneWithWidget(LARGE_WIDGET);
    phone.services.permissions.setGranted('usageAccess', false);
    await phone.runTask();
    expect(readWidget(phone).text).toBe('Paused Usage access is off. Tap to turn it on.');
  });
});

describe('redrawing', () => {
  it('draws nothing while the content stays the same', async () => {
    const phone = await createPhoneWithWidget(SMALL_WIDGET);
    phone.resumeApp(ESSENTIAL_APP);
    await phone.runTasksForMinutes(10);
    expect(phone.services.widgetHost.drawCount).toBe(1);
  });

  it('draws unchanged content when the launcher asks', async () => {
    const { services } = await createPhoneWithWidget();
    await runWidgetTask(services, MEDIUM_WIDGET, 'WIDGET_UPDATE');
    expect(services.widgetHost.drawCount).toBe(2);
  });

  it('matches Home after each run that follows a reboot, without the app being opened', async () => {
    const phone = await createPhoneWithWidget(SMALL_WIDGET);
    phone.logEvent(EventType.DEVICE_SHUTDOWN);
    phone.advanceMinutes(2);
    phone.services.clock.uptime = { bootCount: 2, elapsedMs: 0 };
    phone.logEvent(EventType.DEVICE_STARTUP);
    phone.resumeApp(MANAGED_APP);

    for (const expectedIndex of [81, 78, 74]) {
      phone.advanceMinutes(10);
      await phone.runTaskAfterRestart();
      expect((await phone.loadReading()).balanceIndex).toBe(expectedIndex);
      expect(readWidget(phone).text).toBe(`${expectedIndex} Balanced`);
    }
  });
});
