import type { PackagePresets } from '../domain/apps/appGrade';
import type { AppCatalog } from './AppCatalog';
import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { Cryptography } from './Cryptography';
import type { Database } from './Database';
import type { DeviceInfo } from './DeviceInfo';
import type { Documents } from './Documents';
import type { EdgeLight } from './EdgeLight';
import type { FlagCache } from './FlagCache';
import type { NativeTheme } from './NativeTheme';
import type { Notifier } from './Notifier';
import type { Permissions } from './Permissions';
import type { StatusService } from './StatusService';
import type { UsageSource } from './UsageSource';
import type { WidgetHost } from './WidgetHost';

/** Everything that the app needs from the device. The entry point creates it once per process. */
export interface Services {
  appCatalog: AppCatalog;
  appLifecycle: AppLifecycle;
  clock: Clock;
  cryptography: Cryptography;
  database: Database;
  deviceInfo: DeviceInfo;
  documents: Documents;
  edgeLight: EdgeLight;
  flagCache: FlagCache;
  nativeTheme: NativeTheme;
  notifier: Notifier;
  packagePresets: PackagePresets;
  permissions: Permissions;
  statusService: StatusService;
  usageSource: UsageSource;
  widgetHost: WidgetHost;
}

/** The part of `Services` that records usage. */
export type TrackingServices = Pick<
  Services,
  'appCatalog' | 'clock' | 'database' | 'deviceInfo' | 'packagePresets' | 'usageSource'
>;
