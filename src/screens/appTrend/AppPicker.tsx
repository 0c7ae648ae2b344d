import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppIcon } from '../../components/apps/AppIcon';
import { AppSearchField } from '../../components/apps/AppSearchField';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ListRow } from '../../components/layout/ListRow';
import { AppText } from '../../components/text/AppText';
import { searchApps } from '../../domain/apps/appSearch';
import { formatDuration } from '../../i18n/formatters';
import { loadAppUsage } from '../../store/queries/searchableApps';
import { useDatabaseQuery } from '../../store/queries/useDatabaseQuery';
import { useLanguage } from '../../store/settings/useSettings';
import { SPACING, TILE_PADDING } from '../../theme/layout';

interface AppPickerProps {
  /** Must be stable, since every row receives it. */
  onSelect: (packageId: string) => void;
}

interface AppPickerRowProps extends AppPickerProps {
  packageId: string;
  label: string;
  periodMin: number;
}

const AppPickerRow = memo(function AppPickerRow({
  packageId,
  label,
  periodMin,
  onSelect,
}: AppPickerRowProps): ReactElement {
  const { t } = useTranslation('appTrend');
  const duration = formatDuration(periodMin, useLanguage());
  return (
    <ListRow
      title={label}
      isTitleTruncated
      subtitle={t('periodTotal', { duration, count: periodMin })}
      leading={<AppIcon packageId={packageId} label={label} />}
      onPress={() => onSelect(packageId)}
    />
  );
});

/** The content of the sheet that chooses an app. */
export function AppPicker({ onSelect }: AppPickerProps): ReactElement {
  const { t } = useTranslation('appTrend');
  const [searchText, setSearchText] = useState('');
  const query = useDatabaseQuery(loadAppUsage);
  return (
    <>
      <AppText role="heading" variant="titleLarge">
        {t('choose')}
      </AppText>
      <AppSearchField query={searchText} onChange={setSearchText} />
      <QueryContent query={query}>
        {(apps) => (
          <FlatList
            data={searchApps(apps, searchText)}
            keyExtractor={({ packageId }) => packageId}
            renderItem={({ item: { packageId, label, periodMin } }) => (
              <AppPickerRow
                packageId={packageId}
                label={label}
                periodMin={periodMin}
                onSelect={onSelect}
              />
            )}
            ListEmptyComponent={
              <AppText color="onSurfaceVariant" isCentered style={styles.noMatch}>
                {t('noMatch')}
              </AppText>
            }
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            style={styles.list}
          />
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -TILE_PADDING },
  noMatch: { padding: SPACING.xxl },
});
