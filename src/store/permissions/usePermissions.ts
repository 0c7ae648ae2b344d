import { useStore } from 'zustand';
import type { PermissionName } from '../../services/Permissions';
import { reloadAppStores, useAppStores } from '../appStores';
import { useServices } from '../ServicesContext';

interface PermissionControls {
  granted: Record<PermissionName, boolean>;
  isBatteryRestricted: boolean;
  /** Rejects when Android cannot show the dialog or the settings page. */
  requestPermission(permission: PermissionName): Promise<void>;
}

export function usePermissions(): PermissionControls {
  const { permissions } = useServices();
  const stores = useAppStores();
  const { granted, isBatteryRestricted } = useStore(stores.permissionsStore);
  return {
    granted,
    isBatteryRestricted,
    async requestPermission(permission) {
      await permissions.request(permission);
      void reloadAppStores(stores);
    },
  };
}
