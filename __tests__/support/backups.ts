import { createBackupFile } from '../../src/backup/exportBackup';
import { openBackup, readBackupFile, restoreBackup } from '../../src/backup/importBackup';
import { changeAppGrade, updateSettings } from '../../src/processing/userChanges';
import type { Services } from '../../src/services/Services';
import { createTestPhone, MANAGED_APP, NEUTRAL_APP, type TestPhone } from './createTestPhone';

export const PASSWORD = 'test1234';

/** Returns a phone with a row in every table, at 10:00 on Monday 11 January 2027. */
export async function createUsedPhone() {
  const phone = await createTestPhone({ startTime: '2027-01-09T22:00:00Z' });
  const { services } = phone;
  phone.unlockScreen();
  phone.runApp(NEUTRAL_APP, 5);
  await phone.completeOnboarding({ floor: 25, unlocks: 1 });
  await changeAppGrade(services, NEUTRAL_APP, 'essential');
  await updateSettings(services, { theme: 'dark' });

  services.permissions.setGranted('usageAccess', false);
  phone.keepScreenOff(10);
  await phone.processUsage();
  services.permissions.setGranted('usageAccess', true);
  await phone.processUsage();

  phone.advanceTo('2027-01-11T09:00:00Z');
  for (const packageId of [MANAGED_APP, NEUTRAL_APP]) {
    phone.unlockScreen();
    phone.runApp(packageId, 25);
    phone.keepScreenOff(5);
  }
  await phone.processUsage();
  await services.database.write((sql) =>
    sql.execute("INSERT OR REPLACE INTO goal_notices VALUES ('2027-01-11', 'unlocks')"),
  );
  return phone;
}

/** Returns a fresh install whose clock shows the same time as that of `phone`. */
export function createNewPhone(phone: TestPhone) {
  return createTestPhone({ startTime: new Date(phone.services.clock.getNowMs()).toISOString() });
}

/** Makes key derivation cost one iteration, for tests that derive many keys. */
export function reduceKeyIterations({ cryptography }: Services) {
  const deriveKey = cryptography.deriveKey.bind(cryptography);
  cryptography.deriveKey = (passwordHex, salt) => deriveKey(passwordHex, salt, 1);
}

export async function exportBytes(services: Services, password = PASSWORD) {
  return (await createBackupFile(services, password)).bytes;
}

export async function openBytes(services: Services, bytes: Uint8Array, password = PASSWORD) {
  const document = { name: 'any.bin', sizeBytes: bytes.length, readBytes: async () => bytes };
  return openBackup(services, await readBackupFile(services, document), password);
}

export async function importBytes(services: Services, bytes: Uint8Array, password = PASSWORD) {
  await restoreBackup(services, await openBytes(services, bytes, password));
}

/** Returns `bytes` after `edit`, with a checksum that matches again. */
export async function editFile(
  { cryptography }: Services,
  bytes: Uint8Array,
  edit: (view: DataView) => void,
) {
  const body = bytes.slice(0, -32);
  edit(new DataView(body.buffer));
  return new Uint8Array(Buffer.concat([body, await cryptography.computeSha256(body)]));
}
