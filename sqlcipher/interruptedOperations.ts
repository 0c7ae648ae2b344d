import { VERSION_1_BACKUP, VERSION_1_PASSWORD } from '../__tests__/fixtures/version1';
import { importBytes } from '../__tests__/support/backups';
import { createFakeServices, type FakeDevice } from '../dev/fakes/createFakeServices';
import { buildScenario } from '../dev/scenarios/buildScenario';
import { generateUsageEvents } from '../dev/scenarios/generateUsageEvents';
import { createSampleApps } from '../dev/scenarios/sampleApps';
import { SCENARIOS } from '../dev/scenarios/scenarios';
import { processUsage } from '../src/processing/processUsage';
import type { DatabaseDriver } from '../src/services/Database';

const SATURDAY_MS = Date.parse('2027-01-16T23:00Z');
const TUESDAY_MS = Date.parse('2027-01-19T12:00Z');

/** Returns the same device in every process, three days after the run of `fillDatabase`. */
export function createDevice(driver: DatabaseDriver): FakeDevice {
  const device = createFakeServices({ driver, nowMs: TUESDAY_MS });
  device.keyStore.secret = JSON.stringify({ keyHex: '01'.repeat(32), historyStartMs: 0 });
  device.clock.uptime.bootCount += 1;
  return device;
}

export function fillDatabase(driver: DatabaseDriver): Promise<void> {
  const device = createDevice(driver);
  device.clock.uptime.bootCount -= 1;
  return buildScenario(device, SCENARIOS['first-day'], SATURDAY_MS);
}

/** Each is one transaction. */
export const OPERATIONS = {
  async catchUp(device: FakeDevice): Promise<void> {
    const usage = { seed: 1, firstDate: '2027-01-16', dayCount: 4, eventsPerDay: 900 };
    const apps = createSampleApps();
    device.usageSource.addEvents(generateUsageEvents({ ...usage, apps, timeZone: device.clock }));
    await processUsage(device);
  },
  import: (device: FakeDevice): Promise<void> =>
    importBytes(device, VERSION_1_BACKUP, VERSION_1_PASSWORD),
};
export type OperationName = keyof typeof OPERATIONS;
