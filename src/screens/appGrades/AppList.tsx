import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { Tile } from '../../components/layout/Tile';
import type { GradedApp } from '../../store/queries/searchableApps';
import { SPACING } from '../../theme/layout';
import { AppRow } from './AppRow';

interface AppListProps {
  apps: GradedApp[];
  /** The list scrolls to the top when this changes. */
  criteriaKey: string;
  /** Must be stable, since every row receives it. */
  onSelect: (packageId: string) => void;
}

const getPackageId = (app: GradedApp): string => app.packageId;

export function AppList({ apps, criteriaKey, onSelect }: AppListProps): ReactElement {
  const listRef = useRef<FlatList<GradedApp>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  const renderApp = useCallback<ListRenderItem<GradedApp>>(
    ({ item }) => (
      <AppRow
        packageId={item.packageId}
        label={item.label}
        grade={item.grade}
        isCustom={item.isCustom}
        todayMs={item.todayMs}
        onPress={onSelect}
      />
    ),
    [onSelect],
  );
  return (
    <Tile isPadded={false} style={styles.tile}>
      <FlatList
        ref={listRef}
        data={apps}
        keyExtractor={getPackageId}
        renderItem={renderApp}
        initialNumToRender={12}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.rows}
      />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flexShrink: 1, marginBottom: SPACING.md },
  rows: { paddingVertical: SPACING.xs },
});
