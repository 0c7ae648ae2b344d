import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Query } from '../store/useDatabaseQuery';
import { useAppTheme } from '../theme/appTheme';
import { SPACING } from '../theme/layout';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { MessageState } from './MessageState';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      // ActivityIndicator passes its props straight to the native view, which has no aria-label.
      accessible
      accessibilityLabel={t('loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

interface QueryContentProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the loading state, the error state with Retry, or `children` with the data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactElement {
  const { t } = useTranslation();
  switch (query.state) {
    case 'loading':
      return <LoadingState />;
    case 'error':
      return (
        <MessageState
          illustration={<IconBadge name="alert-circle-outline" />}
          title={t('loadError.title')}
          message={t('loadError.message')}
        >
          <Button label={t('retry')} icon="refresh" onPress={query.retry} />
        </MessageState>
      );
    case 'ready':
      return <>{children(query.data)}</>;
  }
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACING.xxxl } });
