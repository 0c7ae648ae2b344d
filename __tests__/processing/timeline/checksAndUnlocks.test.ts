import { LAUNCHER_PACKAGE_ID } from '../../../dev/scenarios/EventRecorder';
import { EventType } from '../../../src/domain/usage/androidEvent';
import { NEUTRAL_APP } from '../../support/createTestPhone';
import { createPhoneWithScreenOn } from '../../support/sessions';

describe('checks and unlocks', () => {
  it.each([
    { seconds: 59, expectedChecks: 1 },
    { seconds: 60, expectedChecks: 0 },
  ])('counts $expectedChecks checks for $seconds seconds', async ({ seconds, expectedChecks }) => {
    const phone = await createPhoneWithScreenOn();
    phone.runApp(NEUTRAL_APP, seconds / 60);
    phone.advanceMinutes(5);
    await phone.processUsage();

    expect((await phone.loadReading()).today.checks).toBe(expectedChecks);
  });

  it('does not count a running session as a check', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.advanceMinutes(5);
    phone.resumeApp(NEUTRAL_APP);
    phone.advanceMinutes(0.5);
    await phone.processUsage();

    expect(await phone.listSessions()).toMatchObject([{ isCheck: false }]);
  });

  it('counts three unlocks once, however often it processes', async () => {
    const phone = await createPhoneWithScreenOn();
    for (let unlockCount = 0; unlockCount < 3; unlockCount += 1) {
      phone.keepScreenOff(1);
      phone.unlockScreen();
    }
    for (let runCount = 0; runCount < 3; runCount += 1) {
      phone.advanceMinutes(1);
      await phone.processUsage();
    }

    expect((await phone.loadReading()).today.unlocks).toBe(3);
  });

  it('counts no unlock for an app shown over the lock screen', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.keepScreenOff(1);
    phone.runApp(NEUTRAL_APP, 2);
    phone.keepScreenOff(1);
    await phone.processUsage();

    expect((await phone.loadReading()).today.unlocks).toBe(0);
  });

  it('counts a screen-on period with a session as an unlock without a lock screen', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.runApp(NEUTRAL_APP, 2);
    phone.logEvent(EventType.SCREEN_NON_INTERACTIVE);
    phone.advanceMinutes(1);
    phone.runApp(LAUNCHER_PACKAGE_ID, 1);
    phone.logEvent(EventType.SCREEN_NON_INTERACTIVE);
    phone.advanceMinutes(1);
    await phone.processUsage();

    expect((await phone.loadReading()).today.unlocks).toBe(1);
  });
});
