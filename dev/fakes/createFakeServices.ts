import { createDatabase } from '../../src/db/createDatabase';
import { PACKAGE_PRESETS } from '../../src/domain/apps/packagePresets';
import type { DatabaseDriver } from '../../src/services/Database';
import type { Services } from '../../src/services/Services';
import { FakeAppCatalog } from './FakeAppCatalog';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeDeviceInfo } from './FakeDeviceInfo';
import { FakeDocuments } from './FakeDocuments';
import { FakeEdgeLight } from './FakeEdgeLight';
import { FakeFlagCache } from './FakeFlagCache';
import { FakeKeyStore } from './FakeKeyStore';
import { FakeNativeTheme } from './FakeNativeTheme';
import { FakeNotifier } from './FakeNotifier';
import { FakePermissions } from './FakePermissions';
import { FakeStatusService } from './FakeStatusService';
import { FakeUsageSource } from './FakeUsageSource';
import { FakeWidgetHost } from './FakeWidgetHost';
import type { SqlJsDriver } from './SqlJsDriver';
import { WebCryptography } from './WebCryptography';

export interface FakeServices<Driver extends DatabaseDriver = SqlJsDriver> extends Services {
  appCatalog: FakeAppCatalog;
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  deviceInfo: FakeDeviceInfo;
  documents: FakeDocuments;
  driver: Driver;
  edgeLight: FakeEdgeLight;
  flagCache: FakeFlagCache;
  keyStore: FakeKeyStore;
  nativeTheme: FakeNativeTheme;
  notifier: FakeNotifier;
  permissions: FakePermissions;
  statusService: FakeStatusService;
  usageSource: FakeUsageSource;
  widgetHost: FakeWidgetHost;
}

/** The fake services on any database driver. */
export type FakeDevice = FakeServices<DatabaseDriver>;

interface FakeServicesOptions<Driver> {
  driver: Driver;
  nowMs: number;
  /** An IANA name; UTC by default. */
  timeZoneName?: string;
}

/** Returns a device with every permission granted, and with no apps, events or database. */
export function createFakeServices<Driver extends DatabaseDriver>({
  driver,
  nowMs,
  timeZoneName = 'UTC',
}: FakeServicesOptions<Driver>): FakeServices<Driver> {
  const clock = new FakeClock(nowMs, timeZoneName);
  const cryptography = new WebCryptography();
  const keyStore = new FakeKeyStore();
  const permissions = new FakePermissions();
  return {
    appCatalog: new FakeAppCatalog(),
    appLifecycle: new FakeAppLifecycle(),
    clock,
    cryptography,
    database: createDatabase({ driver, keyStore, cryptography }),
    deviceInfo: new FakeDeviceInfo(),
    documents: new FakeDocuments(clock),
    driver,
    edgeLight: new FakeEdgeLight(permissions),
    flagCache: new FakeFlagCache(),
    keyStore,
    nativeTheme: new FakeNativeTheme(),
    notifier: new FakeNotifier(),
    packagePresets: PACKAGE_PRESETS,
    permissions,
    statusService: new FakeStatusService(),
    usageSource: new FakeUsageSource(permissions),
    widgetHost: new FakeWidgetHost(),
  };
}
