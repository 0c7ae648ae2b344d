import initSqlJs from 'sql.js';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { SqlJsDriver } from '../../dev/fakes/SqlJsDriver';
import { buildScenario } from '../../dev/scenarios/buildScenario';
import { generateUsageEvents } from '../../dev/scenarios/generateUsageEvents';
import { createSampleApps } from '../../dev/scenarios/sampleApps';
import { SCENARIOS, type ScenarioName } from '../../dev/scenarios/scenarios';
import { listClosedDays } from '../../src/db/repositories/daySummaryRepository';
import { getBand } from '../../src/domain/balance/balanceIndex';
import { loadStatus } from '../../src/processing/loadStatus';

describe('generateUsageEvents', () => {
  const options = {
    seed: 1,
    timeZone: new FakeClock(0, 'UTC'),
    firstDate: '2026-03-02',
    dayCount: 5,
    apps: createSampleApps(),
    eventsPerDay: 3000,
  };

  it('returns the same events for the same seed', () => {
    expect(generateUsageEvents(options)).toEqual(generateUsageEvents(options));
  });

  it('returns events in time order', () => {
    const timestamps = generateUsageEvents(options).map((event) => event.timestampMs);
    expect(timestamps).toEqual([...timestamps].sort((first, second) => first - second));
  });

  it('comes within 5% of eventsPerDay', () => {
    expect(generateUsageEvents(options).length / 15_000).toBeCloseTo(1, 1);
  });
});

describe('buildScenario', () => {
  async function buildDatabase(name: ScenarioName) {
    const nowMs = Date.parse(`2026-03-19T${SCENARIOS[name].timeOfDay}Z`);
    const device = createFakeServices({ driver: new SqlJsDriver(await initSqlJs()), nowMs });
    await buildScenario(device, SCENARIOS[name], nowMs);
    return device.database;
  }

  it('gives five-weeks two missed days and three shielded days', async () => {
    const database = await buildDatabase('five-weeks');
    const days = await database.read((sql) => listClosedDays(sql, '2026-02-13'));

    const otherStatuses = days.map((day) => day.status).filter((status) => status !== 'met');
    expect(otherStatuses).toEqual(['missed', 'missed', 'shielded', 'shielded', 'shielded']);
  });

  it('gives five-weeks daily averages that differ by at least 25 points', async () => {
    const database = await buildDatabase('five-weeks');
    const days = await database.read((sql) => listClosedDays(sql, '2026-02-13'));

    const averages = days.map((day) => day.avgIndex);
    expect(Math.max(...averages) - Math.min(...averages)).toBeGreaterThanOrEqual(25);
  });

  it.each([
    ['five-weeks', 'high'],
    ['drifting', 'mid'],
    ['heavy-evening', 'low'],
  ] as const)('ends %s in the %s band', async (name, expectedBand) => {
    const { reading } = await (await buildDatabase(name)).read(loadStatus);

    expect(getBand(reading!.balanceIndex)).toBe(expectedBand);
  });
});
