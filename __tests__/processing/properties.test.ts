import * as fc from 'fast-check';
import { LAUNCHER_PACKAGE_ID } from '../../dev/scenarios/EventRecorder';
import { selectEntities } from '../../src/db/table';
import { TABLES } from '../../src/db/tables';
import { MINUTE_MS } from '../../src/domain/calendar/duration';
import { EventType } from '../../src/domain/usage/androidEvent';
import {
  createTestPhone,
  ESSENTIAL_APP,
  MANAGED_APP,
  NEUTRAL_APP,
  type TestPhone,
} from '../support/createTestPhone';

const START_TIME = '2027-01-04T20:00:00Z';
const PARAMETERS = { seed: 20270104, numRuns: 30 };

// Waits cluster at the parser's limits: 1 s, 5 s, 10 s and the minute boundary.
const waitArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(0, 500, 1000, 4000, 5000, 10_000, 55_000, 60_000) },
  { weight: 3, arbitrary: fc.integer({ min: 0, max: 3 * MINUTE_MS }) },
  { weight: 1, arbitrary: fc.integer({ min: 0, max: 400 * MINUTE_MS }) },
);

const stepArbitrary = fc.record({
  waitMs: waitArbitrary,
  eventType: fc.oneof(
    { weight: 3, arbitrary: fc.constant(EventType.ACTIVITY_RESUMED) },
    { weight: 1, arbitrary: fc.constant(EventType.SCREEN_INTERACTIVE) },
    {
      weight: 4,
      arbitrary: fc.constantFrom(
        ...Object.values(EventType).filter((type) => type !== EventType.DEVICE_STARTUP),
      ),
    },
  ),
  packageId: fc.constantFrom(MANAGED_APP, NEUTRAL_APP, ESSENTIAL_APP, LAUNCHER_PACKAGE_ID),
  className: fc.constantFrom('Main', 'Detail'),
  runsBeforeEvent: fc.boolean(),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 80 });

async function runSteps(steps, { runsOften = false } = {}) {
  const phone = await createTestPhone({ startTime: START_TIME });
  await phone.completeOnboarding();
  for (const { waitMs, eventType, packageId, className, runsBeforeEvent } of steps) {
    phone.advanceMinutes(waitMs / MINUTE_MS);
    if (runsOften && runsBeforeEvent) await phone.processUsage();
    phone.logEvent(eventType, packageId, className);
  }
  phone.advanceMinutes(3);
  await phone.processUsage();
  return phone;
}

async function loadResults(phone: TestPhone) {
  return {
    samples: await phone.listSamples(),
    sessions: await phone.listSessions(),
    events: await phone.services.database.read((sql) =>
      selectEntities(sql, TABLES.usageEvents, 'ORDER BY endMs, kind'),
    ),
    reading: await phone.loadReading(),
  };
}

it('gives the same results on any schedule of runs', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const frequentResults = await loadResults(await runSteps(steps, { runsOften: true }));
      expect(frequentResults).toEqual(await loadResults(await runSteps(steps)));
    }),
    PARAMETERS,
  );
});

it('keeps the index within 1 to 99', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const samples = await (await runSteps(steps)).listSamples();
      expect(samples.filter(({ value }) => value < 1 || value > 99)).toEqual([]);
    }),
    PARAMETERS,
  );
});

it('never lowers the index during essential use or rest', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, fc.nat(1500), async (steps, essentialMinutes) => {
      const phone = await runSteps(steps);
      phone.keepScreenOff(1);
      await phone.processUsage();
      const sampleCount = (await phone.listSamples()).length;
      phone.runApp(ESSENTIAL_APP, essentialMinutes);
      phone.keepScreenOff(120);
      await phone.processUsage();

      const values = (await phone.listSamples()).slice(sampleCount).map(({ value }) => value);
      expect(values).toEqual([...values].sort((first, second) => first - second));
    }),
    PARAMETERS,
  );
});

it('reports no total above the elapsed time', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const phone = await runSteps(steps, { runsOften: true });
      for (const day of await phone.listDays()) {
        const startMs = Math.max(day.startMs, Date.parse(START_TIME));
        const endMs = Math.min(day.endMs, phone.services.clock.getNowMs());
        expect(day.screenMin).toBeLessThanOrEqual(Math.round((endMs - startMs) / MINUTE_MS));
        expect(day.managedMin).toBeLessThanOrEqual(day.screenMin);
      }
    }),
    PARAMETERS,
  );
});

it('serialises runs that start together', async () => {
  const phone = await createTestPhone();
  phone.unlockScreen();
  phone.runApp(MANAGED_APP, 30);
  await Promise.all([phone.processUsage(), phone.processUsage(), phone.processUsage()]);

  expect(await phone.listDays()).toMatchObject([{ screenMin: 30, unlocks: 1 }]);
});
