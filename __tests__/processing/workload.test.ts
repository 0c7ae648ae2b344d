import { generateUsageEvents } from '../../dev/scenarios/generateUsageEvents';
import { createSampleApps } from '../../dev/scenarios/sampleApps';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/calendar/duration';
import { countEventsThrough } from '../../src/domain/usage/syntheticEvents';
import { processUsage } from '../../src/processing/processUsage';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { dumpDatabase } from '../support/dumpDatabase';

const START_DATE = '2027-01-04';
const START_MS = Date.parse(START_DATE);

/** Returns a phone, onboarded at midnight, whose log already holds the coming days. */
async function createGeneratedPhone(dayCount: number, eventsPerDay: number) {
  const phone = await createTestPhone({ startTime: START_DATE });
  const { clock: timeZone, usageSource } = phone.services;
  const options = { seed: 1, timeZone, firstDate: START_DATE, apps: createSampleApps() };
  usageSource.addEvents(generateUsageEvents({ ...options, dayCount, eventsPerDay }));
  await phone.completeOnboarding();
  return phone;
}

async function processEvery({ services }: TestPhone, stepMs: number, endMs: number) {
  for (let runMs = services.clock.getNowMs() + stepMs; runMs <= endMs; runMs += stepMs) {
    services.clock.advanceTo(runMs);
    await processUsage(services);
  }
}

/** Returns the number of events of each later query. */
function recordQuerySizes({ services: { usageSource } }: TestPhone) {
  const queryEvents = usageSource.queryEvents.bind(usageSource);
  const eventCounts: number[] = [];
  jest.spyOn(usageSource, 'queryEvents').mockImplementation(async (fromMs, toMs) => {
    const events = await queryEvents(fromMs, toMs);
    eventCounts.push(events!.length);
    return events;
  });
  return eventCounts;
}

it('reads at most a twentieth of the events that reading from midnight at each run would', async () => {
  const phone = await createGeneratedPhone(1, 2000);
  const eventCounts = recordQuerySizes(phone);

  // The sparsest schedule, and so the least favourable one.
  await processEvery(phone, 15 * MINUTE_MS, START_MS + DAY_MS);

  const { events } = phone.services.usageSource;
  const sinceMidnightCount = eventCounts
    .map((_, runIndex) => countEventsThrough(events, START_MS + (runIndex + 1) * 15 * MINUTE_MS))
    .reduce((sum, count) => sum + count);
  expect(eventCounts.reduce((sum, count) => sum + count)).toBeLessThan(sinceMidnightCount / 20);
});

describe('a catch-up at 20,000 events a day', () => {
  it('receives about a day of events from each query', async () => {
    const phone = await createGeneratedPhone(4, 20_000);
    const eventCounts = recordQuerySizes(phone);

    await processEvery(phone, 4 * DAY_MS, START_MS + 4 * DAY_MS);

    expect(Math.max(...eventCounts)).toBeLessThan(21_000);
  });

  it('changes nothing when a later query fails', async () => {
    const phone = await createGeneratedPhone(2, 20_000);
    const initialDump = await dumpDatabase(phone.services);
    jest
      .spyOn(phone.services.usageSource, 'queryEvents')
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce(null);

    await processEvery(phone, 2 * DAY_MS, START_MS + 2 * DAY_MS);

    expect(await dumpDatabase(phone.services)).toEqual(initialDump);
  });

  it('reports progress several times a day', async () => {
    const { services } = await createGeneratedPhone(1, 20_000);
    const onProgress = jest.fn();

    services.clock.advanceTo(START_MS + DAY_MS);
    await processUsage(services, { onProgress });

    expect(onProgress.mock.calls.length).toBeGreaterThanOrEqual(3);
  });

  it('gives the result of hourly runs', async () => {
    const hourlyPhone = await createGeneratedPhone(2, 20_000);
    const latePhone = await createGeneratedPhone(2, 20_000);

    await processEvery(hourlyPhone, HOUR_MS, START_MS + 2 * DAY_MS);
    await processEvery(latePhone, 2 * DAY_MS, START_MS + 2 * DAY_MS);

    expect(await latePhone.listSamples()).toEqual(await hourlyPhone.listSamples());
    expect(await latePhone.listSessions()).toEqual(await hourlyPhone.listSessions());
    expect(await latePhone.listDays()).toEqual(await hourlyPhone.listDays());
  });
});
