import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { getPermissionsAsync, PermissionStatus, requestPermissionsAsync } from 'expo-notifications';
import { edgeLightModule } from '../../modules/edge-light';
import { statusServiceModule } from '../../modules/status-service';
import { usageStatsModule } from '../../modules/usage-stats';
import type { PermissionName, Permissions } from '../services/Permissions';
import { deviceInfo } from './deviceInfo';

const PACKAGE_URI = `package:${deviceInfo.applicationId}`;

const GRANT_CHECKS: Record<PermissionName, () => Promise<boolean>> = {
  usageAccess: () => usageStatsModule.hasAccess(),
  // Unlike `granted`, `status` also reflects the switch in Android's settings.
  notifications: async () => (await getPermissionsAsync()).status === PermissionStatus.GRANTED,
  overlay: () => edgeLightModule.canDrawOverlays(),
};

const SETTINGS_PAGES: Record<PermissionName, () => Promise<unknown>> = {
  // Only some phones have a page for one app; all have the list.
  usageAccess: () =>
    startActivityAsync(ActivityAction.USAGE_ACCESS_SETTINGS, { data: PACKAGE_URI }).catch(() =>
      startActivityAsync(ActivityAction.USAGE_ACCESS_SETTINGS),
    ),
  notifications: () =>
    startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
      extra: { 'android.provider.extra.APP_PACKAGE': deviceInfo.applicationId },
    }),
  overlay: () =>
    startActivityAsync(ActivityAction.MANAGE_OVERLAY_PERMISSION, { data: PACKAGE_URI }),
};

async function canShowNotificationDialog(): Promise<boolean> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  return !granted && canAskAgain;
}

/** A method that opens a settings page resolves when the user returns from it. */
export const permissions: Permissions = {
  isGranted: (permission) => GRANT_CHECKS[permission](),

  async request(permission) {
    if (permission === 'notifications' && (await canShowNotificationDialog())) {
      await requestPermissionsAsync();
    } else {
      await SETTINGS_PAGES[permission]();
    }
  },

  async openSettings(permission) {
    await SETTINGS_PAGES[permission]();
  },

  async openAppInfo() {
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data: PACKAGE_URI });
  },

  isBatteryRestricted: () => statusServiceModule.isBackgroundRestricted(),
};
