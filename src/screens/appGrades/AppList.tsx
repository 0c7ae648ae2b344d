import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { Tile } from '../../components/Tile';
import type { GradedApp } from '../../store/appGrades';
import { SPACING } from '../../theme/layout';
import { AppRow } from './AppRow';

interface AppListProps {
  apps: GradedApp[];
  /** Must be stable, since every row receives it. */
  onSelect: (packageId: string) => void;
}

const getPackageId = (app: GradedApp): string => app.packageId;

export function AppList({ apps, onSelect }: AppListProps): ReactElement {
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
