import { deleteAllData } from '../../src/backup/deleteAllData';
import { restoreBackup } from '../../src/backup/importBackup';
import { publishRestoredData } from '../../src/backup/publishRestoredData';
import { createDatabase } from '../../src/db/createDatabase';
import { refreshUsage } from '../../src/processing/refreshUsage';
import { changeAppGrade } from '../../src/processing/userChanges';
import type { Services } from '../../src/services/Services';
import { exportBytes, openBytes } from '../support/backups';
import { createTestPhone, MANAGED_APP, NEUTRAL_APP } from '../support/createTestPhone';
import { dumpDatabase } from '../support/dumpDatabase';
import { interceptStatements } from '../support/interceptStatements';

type Action = (services: Services) => Promise<unknown>;

/** Returns a phone whose next run posts a goal notice and shows the edge light. */
async function createPhoneWithPendingRun(beforeStatement: () => void) {
  const phone = await createTestPhone();
  phone.unlockScreen();
  await phone.completeOnboarding({ managedMin: 5, edgeLightMin: 10 });
  phone.resumeApp(MANAGED_APP);
  phone.advanceMinutes(10);
  const driver = interceptStatements(phone.services.driver, beforeStatement);
  return { ...phone.services, database: createDatabase({ ...phone.services, driver }) };
}

/** Starts `action` at a statement of a background run. Returns null past the run's last one. */
async function runActionAtStatement(statementIndex: number, action: Action) {
  let statementCount = 0;
  let actionPromise: Promise<unknown> | undefined;
  const services = await createPhoneWithPendingRun(() => {
    if (statementCount++ === statementIndex) actionPromise = action(services);
  });
  await refreshUsage(services);
  if (!actionPromise) return null;
  await actionPromise;
  return services;
}

async function captureState(services: Awaited<ReturnType<typeof createPhoneWithPendingRun>>) {
  return {
    tables: await dumpDatabase(services),
    notification: services.statusService.notification,
    notices: services.notifier.visibleNotices,
  };
}

/** Expects every interleaving to end as the run followed by `action` does, or the reverse. */
async function expectSerialResult(action: Action) {
  const serialResults = [];
  for (const steps of [
    [refreshUsage, action],
    [action, refreshUsage],
  ]) {
    const services = await createPhoneWithPendingRun(() => {});
    for (const step of steps) await step(services);
    serialResults.push(await captureState(services));
  }

  let statementIndex = 0;
  for (
    let services;
    (services = await runActionAtStatement(statementIndex, action));
    statementIndex += 1
  ) {
    expect(serialResults).toContainEqual(await captureState(services));
  }
  expect(statementIndex).toBeGreaterThan(20);
}

describe('a background run ends in a serial result, at whichever statement it meets', () => {
  it('a deletion', () => expectSerialResult(deleteAllData));

  it('a regrade', () =>
    expectSerialResult(async (services) => {
      await changeAppGrade(services, MANAGED_APP, 'essential');
      await refreshUsage(services);
    }));

  it('an import', async () => {
    const oldPhone = await createTestPhone({ startTime: '2027-01-04T07:00:00Z' });
    oldPhone.runApp(NEUTRAL_APP, 20);
    await oldPhone.completeOnboarding();
    const contents = await openBytes(oldPhone.services, await exportBytes(oldPhone.services));

    await expectSerialResult(async (services) => {
      await restoreBackup(services, contents);
      await publishRestoredData(services);
    });
  });
});
