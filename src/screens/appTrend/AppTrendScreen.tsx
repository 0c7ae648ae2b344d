import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { MessageState } from '../../components/feedback/MessageState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { IconBadge } from '../../components/icons/IconBadge';
import { Screen } from '../../components/layout/Screen';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { SqlConnection } from '../../services/Database';
import { loadAppTrend } from '../../store/queries/statistics';
import { useDatabaseQuery } from '../../store/queries/useDatabaseQuery';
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
        {(appWithTrend) =>
          appWithTrend ? (
            <AppTrendContent appWithTrend={appWithTrend} onChooseApp={openPicker} />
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
