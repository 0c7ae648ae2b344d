import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppSearchField } from '../../components/AppSearchField';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { searchApps } from '../../domain/apps/appSearch';
import { formatDuration } from '../../i18n/formatters';
import { loadAppUsage } from '../../store/statistics';
import { useDatabaseQuery } from '../../store/useDatabaseQuery';
import { useLanguage } from '../../store/useSettings';
import { SPACING, TILE_PADDING } from '../../theme/layout';

interface AppPickerProps {
  /** Must be stable, since every row receives it. */
  onSelect: (packageId: string) => void;
}

interface AppRowProps extends AppPickerProps {
  packageId: string;
  label: string;
  periodMin: number;
}

const AppRow = memo(function AppRow({
  packageId,
  label,
  periodMin,
  onSelect,
}: AppRowProps): ReactElement {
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
              <AppRow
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
