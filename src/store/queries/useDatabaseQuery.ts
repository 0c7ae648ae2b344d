import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { SqlOperation } from '../../services/Database';
import { useServices } from '../ServicesContext';
import { watchDatabase } from '../watchDatabase';

export type Query<Data> =
  { state: 'loading' } | { state: 'error'; retry: () => void } | { state: 'ready'; data: Data };

/**
 * Runs `loader` when the screen gains focus, when `loader` changes, and after each write while the
 * screen is focused. The previous data stays until the next arrives. `loader` must be stable: a
 * module-level function or a `useCallback`.
 */
export function useDatabaseQuery<Data>(loader: SqlOperation<Data>): Query<Data> {
  const services = useServices();
  const [query, setQuery] = useState<Query<Data>>({ state: 'loading' });

  useFocusEffect(
    useCallback(() => {
      let isActive = true;
      const load = async (): Promise<void> => {
        try {
          const data = await services.database.read(loader);
          if (isActive) setQuery({ state: 'ready', data });
        } catch {
          if (isActive) setQuery({ state: 'error', retry });
        }
      };
      const retry = (): void => {
        setQuery({ state: 'loading' });
        void load();
      };
      void load();
      const unsubscribe = watchDatabase(services, load);
      return () => {
        isActive = false;
        unsubscribe();
      };
    }, [services, loader]),
  );

  return query;
}
