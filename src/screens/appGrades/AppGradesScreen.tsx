import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/IconBadge';
import { MessageState } from '../../components/MessageState';
import { ErrorLine } from '../../components/NoteLine';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { loadGradedApps, useInstalledAppSync } from '../../store/appGrades';
import { useDatabaseQuery } from '../../store/useDatabaseQuery';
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
