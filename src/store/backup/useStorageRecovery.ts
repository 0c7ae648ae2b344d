import { reloadAppStores, useAppStores } from '../appStores';
import { useDeleteAllData } from './useBackup';

interface StorageRecovery {
  retry(): Promise<void>;
  /**
   * Deletes all data. The time of an earlier deletion is lost with the key, so importing any of
   * Android's log could bring deleted history back.
   */
  eraseDatabase(): Promise<void>;
}

export function useStorageRecovery(): StorageRecovery {
  const stores = useAppStores();
  return { retry: () => reloadAppStores(stores), eraseDatabase: useDeleteAllData() };
}
