import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { usePermissions } from '../../store/permissions/usePermissions';
import { useSettings } from '../../store/settings/useSettings';
import { useSaveSettings } from './useSaveSettings';

/** Shows as off while notifications are denied, and keeps the stored choice for when they return. */
export function StatusBarRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { statusBarOn } = useSettings();
  const canNotify = usePermissions().granted.notifications;
  const saveSettings = useSaveSettings();
  return (
    <SwitchRow
      icon="numeric"
      title={t('statusBar.title')}
      subtitle={t(canNotify ? 'statusBar.silent' : 'statusBar.needsNotifications')}
      hasDivider
      isDisabled={!canNotify}
      value={statusBarOn && canNotify}
      onChange={(isOn) => saveSettings({ statusBarOn: isOn })}
    />
  );
}
