import type { AndroidEvent } from '../../src/domain/usage/androidEvent';
import type { Flags } from '../../src/services/FlagCache';
import type { PermissionName } from '../../src/services/Permissions';
import { StorageError } from '../../src/services/StorageError';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeApp } from '../fakes/FakeAppCatalog';

/** The part of a fake device that outlives the app's process. */
export interface Snapshot {
  nowMs: number;
  uptime: { bootCount: number; elapsedMs: number };
  languageCode: string | null;
  apps: FakeApp[];
  launcherPackageIds: string[];
  events: AndroidEvent[];
  granted: Record<PermissionName, boolean>;
  hasBatteryRestriction: boolean;
  isKeyStoreReachable: boolean;
  secret: string | null;
  flags: Flags | null;
  databaseBytes: Uint8Array | null;
}

async function exportDatabase({ database, driver }: FakeServices): Promise<Uint8Array | null> {
  try {
    // The database's mutex keeps the export from interrupting a transaction.
    return await database.read(async () => driver.exportBytes());
  } catch (error) {
    if (error instanceof StorageError) return driver.exportBytes();
    throw error;
  }
}

export async function createSnapshot(services: FakeServices): Promise<Snapshot> {
  const databaseBytes = (await services.driver.hasFile()) ? await exportDatabase(services) : null;
  return {
    nowMs: services.clock.getNowMs(),
    uptime: services.clock.getUptime(),
    languageCode: services.deviceInfo.languageCode,
    apps: services.appCatalog.apps,
    launcherPackageIds: services.appCatalog.launcherPackageIds,
    events: services.usageSource.events,
    granted: services.permissions.granted,
    hasBatteryRestriction: services.permissions.hasBatteryRestriction,
    isKeyStoreReachable: services.keyStore.isReachable,
    secret: services.keyStore.secret,
    flags: services.flagCache.flags,
    databaseBytes,
  };
}

/** Fills `services`, whose database must not have been opened, from `snapshot`. */
export function restoreSnapshot(services: FakeServices, snapshot: Snapshot): void {
  services.clock.setWallClock(snapshot.nowMs);
  services.clock.uptime = { ...snapshot.uptime };
  services.deviceInfo.languageCode = snapshot.languageCode;
  services.appCatalog.apps = snapshot.apps;
  services.appCatalog.launcherPackageIds = snapshot.launcherPackageIds;
  services.usageSource.events = snapshot.events;
  services.permissions.granted = snapshot.granted;
  services.permissions.hasBatteryRestriction = snapshot.hasBatteryRestriction;
  services.keyStore.isReachable = snapshot.isKeyStoreReachable;
  services.keyStore.secret = snapshot.secret;
  services.flagCache.flags = snapshot.flags;
  services.driver.importBytes(snapshot.databaseBytes);
}
