import { LARGE_WIDGET, SMALL_WIDGET } from '../../dev/fakes/FakeWidgetHost';
import { runWidgetTask } from '../../dev/outputs/runAndroidTasks';
import { createOutputPhone } from '../support/createOutputPhone';
import { MANAGED_APP } from '../support/createTestPhone';
import { readWidget } from '../support/readWidget';

it('check 6: the sixth unlock for a goal of 5 posts one notice and covers no app', async () => {
  const phone = await createOutputPhone({ unlocks: 5 });
  const { notifier, edgeLight } = phone.services;
  phone.repeatUnlock(5);
  await phone.runTask();
  expect(notifier.postedNotices).toEqual([]);

  phone.repeatUnlock(1);
  await phone.runTask();
  expect(notifier.postedNotices).toMatchObject([
    { title: 'Unlocks passed 5 today', text: 'Nothing is blocked. It’s your call.' },
  ]);

  phone.repeatUnlock(1);
  await phone.runTask();
  expect(notifier.postedNotices).toHaveLength(1);
  expect(edgeLight.glows).toEqual([]);
});

it('check 8: 10 minutes in a managed app light the edge red for 3 seconds', async () => {
  const phone = await createOutputPhone({ edgeLightMin: 10 });
  const { clock, edgeLight } = phone.services;
  const sessionStartMs = clock.getNowMs();
  phone.resumeApp(MANAGED_APP);
  // The service's minute ticks then miss the threshold by 20 s.
  phone.advanceMinutes(1 / 3);
  await phone.runTasksForMinutes(11);

  expect(phone.glowTimesMs).toEqual([sessionStartMs + 600_000]);
  const { color, fadeInMs, holdMs, fadeOutMs } = edgeLight.glows[0]!;
  expect([color, fadeInMs + holdMs + fadeOutMs]).toEqual(['#F05442', 3000]);
});

it('check 11: a small widget resized to large gains the sparkline and managed minutes, and links to Home', async () => {
  const phone = await createOutputPhone();
  phone.keepScreenOff(24 * 60);
  phone.runApp(MANAGED_APP, 48);
  await runWidgetTask(phone.services, SMALL_WIDGET);
  expect(readWidget(phone)).toMatchObject({ text: '83 Balanced', svgs: { length: 1 } });

  await runWidgetTask(phone.services, LARGE_WIDGET, 'WIDGET_RESIZED');
  const { rootProps, svgs, text } = readWidget(phone);
  expect(text).toBe(
    '83 Balanced TikTok 48 min in a row: −16 24 h ago Now Managed time 72 min left 48 /120',
  );
  expect(svgs[1]).toMatch(/<path d="M[\d. ]+(L[\d. ]+){5,}" fill="none" stroke="#14292C"/);
  expect(rootProps).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'dorong://home' },
  });
});
