import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { MessageState } from '../../components/feedback/MessageState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { IconBadge } from '../../components/icons/IconBadge';
import { Screen } from '../../components/layout/Screen';
import { useInstalledAppSync } from '../../store/apps/useAppGrades';
import { loadGradedApps } from '../../store/queries/searchableApps';
import { useDatabaseQuery } from '../../store/queries/useDatabaseQuery';
import { AppBrowser } from './AppBrowser';

export function AppGradesScreen(): ReactElement {
  const { t } = useTranslation('appGrades');
  const query = useDatabaseQuery(loadGradedApps);
  const sync = useInstalledAppSync();
  return (
    <Screen title={t('title')} isScrollable={false}>
      <QueryContent query={query}>
        {(apps) => (
          <>
            {sync.hasFailed && <ErrorLine>{t('syncError')}</ErrorLine>}
            {apps.length > 0 ? (
              <AppBrowser apps={apps} />
            ) : (
              <MessageState
                illustration={<IconBadge name="layers-outline" />}
                title={t('noApps.title')}
                message={t('noApps.message')}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
