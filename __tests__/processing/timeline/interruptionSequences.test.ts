import * as fc from 'fast-check';
import { restoreBackup } from '../../../src/backup/importBackup';
import { decodePayload, encodePayload } from '../../../src/backup/payload';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/calendar/duration';
import { syncInstalledApps } from '../../../src/processing/gradeApps';
import { changeAppGrade } from '../../../src/processing/userChanges';
import { createNewPhone } from '../../support/backups';
import { createTestPhone, MANAGED_APP, type TestPhone } from '../../support/createTestPhone';

/** Rejects when an import would refuse the phone's data. */
async function exportContents({ services }: TestPhone) {
  const nowMs = services.clock.getNowMs();
  return decodePayload(await services.database.read((sql) => encodePayload(sql, nowMs)));
}

const ACTIONS = {
  runApp: (phone, minutes) => phone.runApp(MANAGED_APP, minutes),
  keepScreenOff: (phone, minutes) => phone.keepScreenOff(minutes),
  processUsage: (phone) => phone.processUsage(),
  setTimeZone: (phone, timeZoneName) => phone.services.clock.setTimeZone(timeZoneName),
  setAccess: (phone, hasAccess) => phone.services.permissions.setGranted('usageAccess', hasAccess),
  changeGrade: (phone, grade) => changeAppGrade(phone.services, MANAGED_APP, grade),
  expireLog: ({ services }) => services.usageSource.dropEventsBefore(services.clock.getNowMs()),
  restoreBackup: async (phone) => restoreBackup(phone.services, await exportContents(phone)),
  async shiftClock(phone, deltaMs) {
    await phone.processUsage();
    phone.shiftClock(deltaMs);
    await phone.processUsage();
  },
};

const createStep = (action: keyof typeof ACTIONS, argument = fc.constant(null)) =>
  fc.record({ action: fc.constant(action), argument });

const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: createStep('runApp', fc.integer({ min: 1, max: 200 })) },
  { weight: 3, arbitrary: createStep('keepScreenOff', fc.integer({ min: 1, max: 1600 })) },
  { weight: 4, arbitrary: createStep('processUsage') },
  createStep(
    'setTimeZone',
    fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kolkata'),
  ),
  createStep('setAccess', fc.boolean()),
  createStep('changeGrade', fc.constantFrom('essential', 'neutral', 'managed')),
  createStep('expireLog'),
  createStep('restoreBackup'),
  createStep(
    'shiftClock',
    fc.oneof(
      fc.integer({ min: -50 * HOUR_MS, max: 50 * HOUR_MS }),
      fc.constantFrom(365 * DAY_MS, -365 * DAY_MS),
    ),
  ),
);

/** Checks `assertPhone` after each seeded mix of use, travel, gaps, restores and clock changes. */
function assertAfterSequences(
  assertPhone: (phone: TestPhone, elapsedMinutes: number) => Promise<void>,
) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 25 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const phone = await createTestPhone();
    const startUptimeMs = phone.services.clock.getUptime().elapsedMs;
    await syncInstalledApps(phone.services);
    phone.keepScreenOff(5);
    await phone.completeOnboarding();
    for (const { action, argument } of steps) await ACTIONS[action](phone, argument);
    await phone.processUsage();
    await assertPhone(
      phone,
      (phone.services.clock.getUptime().elapsedMs - startUptimeMs) / MINUTE_MS,
    );
  });
  return fc.assert(property, { seed: 11, numRuns: 20 });
}

it('always leaves data that can be exported and imported', () =>
  assertAfterSequences(async (phone) => {
    await expect(exportContents(phone)).resolves.toMatchObject({ state: await phone.loadState() });
  }));

it('always leaves a backup from which a new phone gets every closed day', () =>
  assertAfterSequences(async (phone) => {
    const newPhone = await createNewPhone(phone);

    await restoreBackup(newPhone.services, await exportContents(phone));

    expect(await newPhone.listClosedDays()).toEqual(
      expect.arrayContaining(await phone.listClosedDays()),
    );
  }));

it('never stores overlapping sessions', () =>
  assertAfterSequences(async (phone) => {
    const sessions = await phone.listSessions();
    expect(
      sessions.filter((session, index) => session.startMs < sessions[index - 1]?.endMs),
    ).toEqual([]);
  }));

it('never counts more minutes than have elapsed', () =>
  assertAfterSequences(async (phone, elapsedMinutes) => {
    const days = await phone.listDays();
    // A minute in which recording resumes has a sample although only part of it was recorded.
    const partialMinutes = 25;
    const sampleCount = days.reduce((sum, day) => sum + day.sampleCount, 0);
    expect(sampleCount).toBeLessThanOrEqual(elapsedMinutes + partialMinutes);
  }));
