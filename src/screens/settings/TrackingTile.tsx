import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/layout/ListRow';
import { Tile } from '../../components/layout/Tile';
import { useSystemSettings } from '../../components/system/useSystemSettings';
import { formatRecentTime } from '../../i18n/formatters';
import { usePermissions } from '../../store/permissions/usePermissions';
import { useServices } from '../../store/ServicesContext';
import { useLanguage } from '../../store/settings/useSettings';
import { useStatus } from '../../store/status/useStatus';

function TrackingStateRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { clock } = useServices();
  const language = useLanguage();
  const { lastProcessedAtMs, pausedSinceMs } = useStatus();
  const isPaused = pausedSinceMs !== null;
  const updatedAtMs = pausedSinceMs ?? lastProcessedAtMs;
  return (
    <ListRow
      icon={isPaused ? 'pause' : 'update'}
      title={t(isPaused ? 'tracking.paused' : 'tracking.active')}
      subtitle={
        updatedAtMs === null
          ? t('tracking.neverUpdated')
          : t('tracking.lastUpdated', {
              time: formatRecentTime(updatedAtMs, clock.getNowMs(), clock, language),
            })
      }
    />
  );
}

export function TrackingTile(): ReactElement {
  const { t } = useTranslation('settings');
  const { isBatteryRestricted } = usePermissions();
  const { openAppInfo } = useSystemSettings();
  return (
    <Tile isPadded={false}>
      <TrackingStateRow />
      {isBatteryRestricted && (
        <ListRow
          icon="battery-alert-variant-outline"
          color="bandMid"
          title={t('tracking.batteryRestricted')}
          subtitle={t('tracking.batteryAdvice')}
          accessibilityHint={t('opensSystemSettings')}
          trailing={<Icon name="open-in-new" size={20} />}
          hasDivider
          onPress={openAppInfo}
        />
      )}
    </Tile>
  );
}
