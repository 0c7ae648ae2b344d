import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../../services/Permissions';
import { usePermissions } from '../../store/permissions/usePermissions';
import { useServices } from '../../store/ServicesContext';
import { showToast } from '../feedback/toast';

interface SystemSettings {
  requestPermission(permission: PermissionName): void;
  openPermissionSettings(permission: PermissionName): void;
  openAppInfo(): void;
}

/** Opens Android's permission dialogs and settings pages, and reports one that fails to open. */
export function useSystemSettings(): SystemSettings {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { requestPermission } = usePermissions();
  const reportFailure = (): void => showToast(t('openSettingsError'), 'error');
  return {
    requestPermission: (permission) => void requestPermission(permission).catch(reportFailure),
    openPermissionSettings: (permission) =>
      void permissions.openSettings(permission).catch(reportFailure),
    openAppInfo: () => void permissions.openAppInfo().catch(reportFailure),
  };
}
