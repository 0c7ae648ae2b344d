import { createStore, type StoreApi } from 'zustand';
import type { PermissionName } from '../../services/Permissions';
import type { Services } from '../../services/Services';

export interface PermissionsState {
  granted: Record<PermissionName, boolean>;
  isBatteryRestricted: boolean;
  checkPermissions(): Promise<void>;
}

export function createPermissionsStore({ permissions }: Services): StoreApi<PermissionsState> {
  return createStore((set) => ({
    granted: { usageAccess: false, notifications: false, overlay: false },
    isBatteryRestricted: false,
    async checkPermissions() {
      const [usageAccess, notifications, overlay, isBatteryRestricted] = await Promise.all([
        permissions.isGranted('usageAccess'),
        permissions.isGranted('notifications'),
        permissions.isGranted('overlay'),
        permissions.isBatteryRestricted(),
      ]);
      set({ granted: { usageAccess, notifications, overlay }, isBatteryRestricted });
    },
  }));
}
