import {
  createTestPhone,
  ESSENTIAL_APP,
  MANAGED_APP,
  NEUTRAL_APP,
  type TestPhone,
} from '../support/createTestPhone';

async function loadReadingAfter(script: (phone: TestPhone) => void) {
  const phone = await createTestPhone();
  script(phone);
  await phone.processUsage();
  return phone.loadReading();
}

it('names rest when it outweighs use', async () => {
  const { reason, hourChange } = await loadReadingAfter((phone) => {
    phone.runApp(MANAGED_APP, 75);
    phone.keepScreenOff(45);
  });

  expect(reason).toEqual({ kind: 'rest', minutes: 45, isContinuous: true, change: 11 });
  expect(hourChange).toBe(5);
});

it('names a managed session of half the hour although rest added more', async () => {
  const { reason } = await loadReadingAfter((phone) => {
    phone.runApp(MANAGED_APP, 150.3);
    phone.keepScreenOff(90);
    phone.runApp(MANAGED_APP, 30);
  });

  expect(reason).toMatchObject({ kind: 'use', appLabel: 'TikTok', minutes: 30, change: -9 });
});

it('gives the whole length of a session and its change over the last hour', async () => {
  const { reason } = await loadReadingAfter((phone) => phone.runApp(MANAGED_APP, 73));

  expect(reason).toMatchObject({ minutes: 73, isContinuous: true, change: -23 });
});

it('sums several sessions of one app without calling them continuous', async () => {
  const { reason } = await loadReadingAfter((phone) => {
    phone.runApp(MANAGED_APP, 12);
    phone.runApp(NEUTRAL_APP, 10);
    phone.runApp(MANAGED_APP, 12);
  });

  expect(reason).toMatchObject({
    appLabel: 'TikTok',
    minutes: 24,
    isContinuous: false,
    change: -6,
  });
});

it('does not credit rest that was clamped at 99', async () => {
  const { reason } = await loadReadingAfter((phone) => {
    phone.keepScreenOff(300);
    phone.runApp(NEUTRAL_APP, 10);
  });

  expect(reason).toMatchObject({ kind: 'use', appLabel: 'Chrome', change: -1 });
});

it("gives today's longest rest at 99", async () => {
  const { reason, recovery } = await loadReadingAfter((phone) => {
    phone.keepScreenOff(200);
    phone.runApp(NEUTRAL_APP, 5);
    phone.keepScreenOff(30);
  });

  expect(reason).toEqual({ kind: 'fullyRested', longestRestMin: 200 });
  expect(recovery).toBeNull();
});

it("counts today's longest rest from midnight", async () => {
  const { reason } = await loadReadingAfter((phone) => phone.keepScreenOff(22 * 60));

  expect(reason).toEqual({ kind: 'fullyRested', longestRestMin: 7 * 60 });
});

it.each([100, 101, 102, 103, 104])(
  "gives the hour's change for its only cause, a rest after %i minutes of use",
  async (useMinutes) => {
    const { reason, hourChange } = await loadReadingAfter((phone) => {
      phone.runApp(MANAGED_APP, useMinutes);
      phone.keepScreenOff(60);
    });

    expect(reason).toMatchObject({ kind: 'rest', change: hourChange });
  },
);

it('is steady exactly while a short session leaves the index unchanged', async () => {
  const phone = await createTestPhone();
  phone.runApp(MANAGED_APP, 1);
  phone.runApp(ESSENTIAL_APP, 61);
  phone.resumeApp(NEUTRAL_APP);

  for (let minuteCount = 1; minuteCount <= 15; minuteCount += 1) {
    phone.advanceMinutes(1);
    await phone.processUsage();
    const { reason, hourChange } = await phone.loadReading();
    expect(reason).toMatchObject(hourChange === 0 ? { kind: 'steady' } : { change: hourChange });
  }
});

it('explains a rise that comes from use leaving the window', async () => {
  const { reason, hourChange } = await loadReadingAfter((phone) => {
    phone.runApp(MANAGED_APP, 30);
    phone.runApp(ESSENTIAL_APP, 24 * 60);
  });

  expect(hourChange).toBe(9);
  expect(reason).toEqual({ kind: 'windowShift', change: 9 });
});

it('claims no steadiness before the first completed minute', async () => {
  const { reason } = await loadReadingAfter((phone) => phone.turnScreenOn());

  expect(reason).toEqual({ kind: 'noData' });
});

it('gives no figure at 1', async () => {
  const { reason } = await loadReadingAfter((phone) => phone.runApp(MANAGED_APP, 300));

  expect(reason).toEqual({ kind: 'atMinimum', appLabel: 'TikTok' });
});

it('gives no figure when the change rounds to zero', async () => {
  const { reason } = await loadReadingAfter((phone) => {
    phone.runApp(ESSENTIAL_APP, 50);
    phone.runApp(NEUTRAL_APP, 2);
  });

  expect(reason).toEqual({ kind: 'steady' });
});

it('counts the running rest in the recovery estimate', async () => {
  const { recovery } = await loadReadingAfter((phone) => phone.keepScreenOff(30));

  expect(recovery).toEqual({ minutes: 29, targetIndex: 96 });
});
