import { publishStatus } from '../processing/publishStatus';
import { reloadAppStores, useAppStores } from './appStores';
import { useServices } from './ServicesContext';

interface StorageRecovery {
  retry(): Promise<void>;
  /** Replaces the unreadable database. The new one imports the history that Android still holds. */
  eraseDatabase(): Promise<void>;
}

export function useStorageRecovery(): StorageRecovery {
  const services = useServices();
  const stores = useAppStores();
  return {
    retry: () => reloadAppStores(stores),
    async eraseDatabase() {
      await services.database.erase(0);
      await publishStatus(services);
    },
  };
}
