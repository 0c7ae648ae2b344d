import { EventType } from '../../../src/domain/usage/androidEvent';
import { MANAGED_APP, NEUTRAL_APP, type TestPhone } from '../../support/createTestPhone';
import { createPhoneWithScreenOn, listSessionMinutes } from '../../support/sessions';

async function listScreenMinutes(phone: TestPhone) {
  return (await phone.listDays()).map((day) => day.screenMin);
}

describe('midnight and power', () => {
  it('splits the minutes of one session at midnight', async () => {
    const phone = await createPhoneWithScreenOn('2027-01-04T23:40:00Z');
    phone.runApp(MANAGED_APP, 30);
    await phone.processUsage();

    expect(await listScreenMinutes(phone)).toEqual([20, 10]);
    expect(await phone.loadReading()).toMatchObject({ balanceIndex: 71 });
  });

  it('counts a check on the day on which it ends', async () => {
    const phone = await createPhoneWithScreenOn('2027-01-04T23:59:00Z');
    phone.advanceMinutes(0.75);
    phone.runApp(NEUTRAL_APP, 0.5);
    phone.advanceMinutes(5);
    await phone.processUsage();

    expect((await phone.listDays()).map((day) => day.checks)).toEqual([0, 1]);
  });

  it('keeps the total of an app that was never paused', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.resumeApp(MANAGED_APP);
    phone.advanceMinutes(5);
    phone.keepScreenOff(1);
    await phone.processUsage();
    expect(await listScreenMinutes(phone)).toEqual([5]);

    phone.advanceTo('2027-01-05T05:00:00Z');
    await phone.processUsage();
    expect(await listScreenMinutes(phone)).toEqual([5, 0]);
  });

  it('counts the night after a shutdown as rest', async () => {
    const phone = await createPhoneWithScreenOn('2027-01-04T20:00:00Z');
    phone.resumeApp(MANAGED_APP);
    phone.advanceMinutes(10);
    phone.logEvent(EventType.DEVICE_SHUTDOWN);
    phone.advanceTo('2027-01-05T07:00:00Z');
    phone.logEvent(EventType.DEVICE_STARTUP);
    await phone.processUsage();

    expect(await listSessionMinutes(phone)).toEqual([10]);
    expect((await phone.loadReading()).balanceIndex).toBe(99);
  });

  it('ends a session at the last run before a power loss', async () => {
    const phone = await createPhoneWithScreenOn('2027-01-04T20:00:00Z');
    phone.resumeApp(MANAGED_APP);
    phone.advanceMinutes(10);
    await phone.processUsage();
    phone.advanceTo('2027-01-05T06:59:58Z');
    phone.turnScreenOn();
    phone.advanceTo('2027-01-05T07:00:00Z');
    phone.logEvent(EventType.DEVICE_STARTUP);
    phone.advanceMinutes(1);
    await phone.processUsage();

    expect(await listSessionMinutes(phone)).toEqual([10]);
  });

  it('does not revive the session when it derives a quick reboot again', async () => {
    const phone = await createPhoneWithScreenOn();
    phone.resumeApp(MANAGED_APP);
    phone.advanceMinutes(10);
    await phone.processUsage();
    phone.advanceMinutes(0.5);
    phone.logEvent(EventType.DEVICE_STARTUP);
    for (const minutes of [0.25, 1, 30]) {
      phone.advanceMinutes(minutes);
      await phone.processUsage();
    }

    expect((await phone.loadReading()).today.screenMin).toBeLessThanOrEqual(10);
  });
});
