import { createTestPhone, ESSENTIAL_APP, MANAGED_APP, MUSIC_APP } from '../support/createTestPhone';

/** Returns a phone whose index is 70 after a managed session and an hour of essential use. */
async function createPhoneAt70() {
  const phone = await createTestPhone();
  phone.runApp(MANAGED_APP, 32.5);
  phone.runApp(ESSENTIAL_APP, 60.5);
  await phone.completeOnboarding();
  expect((await phone.loadReading()).balanceIndex).toBe(70);
  return phone;
}

it('check 2: 30 minutes in a managed app lower the index by 9 and the reason names it', async () => {
  const phone = await createPhoneAt70();
  phone.runApp(MANAGED_APP, 30);
  await phone.processUsage();

  expect(await phone.loadReading()).toMatchObject({
    balanceIndex: 61,
    reason: { kind: 'use', appLabel: 'TikTok', minutes: 30, isContinuous: true, change: -9 },
  });
});

it('check 3: music with the screen off adds no screen time and raises the index by 17', async () => {
  const phone = await createPhoneAt70();
  const screenMinBefore = (await phone.loadReading()).today.screenMin;
  phone.resumeApp(MUSIC_APP);
  phone.keepScreenOff(60);
  await phone.processUsage();

  expect(await phone.loadReading()).toMatchObject({
    balanceIndex: 87,
    today: { screenMin: screenMinBefore },
  });
});

it('check 4: 40 minutes in an essential app do not lower the index', async () => {
  const phone = await createPhoneAt70();
  phone.runApp(ESSENTIAL_APP, 40);
  await phone.processUsage();

  const values = (await phone.listSamples()).slice(-40).map((sample) => sample.value);
  expect(values).toEqual(Array(40).fill(70));
});

it("check 9: reprocessing at 05:00 leaves yesterday's summary unchanged", async () => {
  const phone = await createPhoneAt70();
  phone.turnScreenOff();
  phone.advanceTo('2027-01-04T23:50:00Z');
  phone.unlockScreen();
  phone.runApp(MANAGED_APP, 11);
  await phone.processUsage();
  const [yesterday] = await phone.listDays();

  phone.turnScreenOff();
  phone.advanceTo('2027-01-05T05:00:00Z');
  await phone.processUsage();

  expect(yesterday).toMatchObject({ date: '2027-01-04', managedMin: 43, closed: true });
  expect((await phone.listDays())[0]).toEqual(yesterday);
});
