import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Query } from '../../store/queries/useDatabaseQuery';
import { Button } from '../controls/Button';
import { IconBadge } from '../icons/IconBadge';
import { LoadingState } from './LoadingState';
import { MessageState } from './MessageState';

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
