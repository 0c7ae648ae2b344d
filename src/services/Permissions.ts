export type PermissionName = 'usageAccess' | 'notifications' | 'overlay';

export interface Permissions {
  isGranted(permission: PermissionName): Promise<boolean>;
  /** Shows Android's dialog where it can still be shown, and the settings page otherwise. */
  request(permission: PermissionName): Promise<void>;
  openSettings(permission: PermissionName): Promise<void>;
  /** Opens Dorong's App info page, which holds "Allow restricted settings" and battery use. */
  openAppInfo(): Promise<void>;
  /** True when Android restricts Dorong's background work. */
  isBatteryRestricted(): Promise<boolean>;
}
