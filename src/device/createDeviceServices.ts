import { appCatalogModule } from '../../modules/app-catalog';
import { statusServiceModule } from '../../modules/status-service';
import { createDatabase } from '../db/createDatabase';
import { PACKAGE_PRESETS } from '../domain/apps/packagePresets';
import type { Services } from '../services/Services';
import { appLifecycle } from './appLifecycle';
import { clock } from './clock';
import { createNotifier } from './createNotifier';
import { cryptography } from './cryptography';
import { databaseDriver } from './databaseDriver';
import { deviceInfo } from './deviceInfo';
import { documents } from './documents';
import { edgeLight } from './edgeLight';
import { flagCache } from './flagCache';
import { keyStore } from './keyStore';
import { nativeTheme } from './nativeTheme';
import { permissions } from './permissions';
import { usageSource } from './usageSource';
import { widgetHost } from './widgetHost';

/** Needs no activity and opens nothing, so it also serves a process that starts headless. */
export function createDeviceServices(): Services {
  return {
    appCatalog: appCatalogModule,
    appLifecycle,
    clock,
    cryptography,
    database: createDatabase({ driver: databaseDriver, keyStore, cryptography }),
    deviceInfo,
    documents,
    edgeLight,
    flagCache,
    nativeTheme,
    notifier: createNotifier(),
    packagePresets: PACKAGE_PRESETS,
    permissions,
    statusService: statusServiceModule,
    usageSource,
    widgetHost,
  };
}
