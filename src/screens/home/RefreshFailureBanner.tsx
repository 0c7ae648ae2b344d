import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WarningBanner } from '../../components/feedback/WarningBanner';
import { useStatusStore } from '../../store/status/useStatus';

export function RefreshFailureBanner(): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const failure = useStatusStore((state) => state.refreshFailure);
  const refreshStatus = useStatusStore((state) => state.refreshStatus);
  if (!failure) return null;
  return (
    <WarningBanner
      message={t(`refreshFailure.${failure}`)}
      actionLabel={t('common:retry')}
      onAction={() => void refreshStatus()}
    />
  );
}
