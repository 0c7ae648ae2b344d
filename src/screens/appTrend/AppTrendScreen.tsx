import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { MessageState } from '../../components/MessageState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { SqlConnection } from '../../services/Database';
import { loadAppTrend } from '../../store/statistics';
import { useDatabaseQuery } from '../../store/useDatabaseQuery';
import { AppPicker } from './AppPicker';
import { AppTrendContent } from './AppTrendContent';

interface AppTrendScreenProps {
  route: { params?: { packageId?: string } };
}

/** Without a `packageId`, it opens the app picker over the most used app. */
export function AppTrendScreen({ route }: AppTrendScreenProps): ReactElement {
  const { t } = useTranslation('appTrend');
  const [packageId, setPackageId] = useState(route.params?.packageId);
  const [isPickerVisible, setIsPickerVisible] = useState(packageId === undefined);
  const query = useDatabaseQuery(
    useCallback((sql: SqlConnection) => loadAppTrend(sql, packageId), [packageId]),
  );
  const openPicker = (): void => setIsPickerVisible(true);
  const selectApp = useCallback((selectedPackageId: string) => {
    setPackageId(selectedPackageId);
    setIsPickerVisible(false);
  }, []);

  return (
    <Screen title={t('title')}>
      <QueryContent query={query}>
        {(trendedApp) =>
          trendedApp ? (
            <AppTrendContent trendedApp={trendedApp} onChooseApp={openPicker} />
          ) : (
            <MessageState
              illustration={<IconBadge name="poll" />}
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <Button variant="tonal" label={t('choose')} onPress={openPicker} />
            </MessageState>
          )
        }
      </QueryContent>
      <BottomSheet
        label={t('choose')}
        isScrollable={false}
        isVisible={isPickerVisible}
        onDismiss={() => setIsPickerVisible(false)}
      >
        <AppPicker onSelect={selectApp} />
      </BottomSheet>
    </Screen>
  );
}
