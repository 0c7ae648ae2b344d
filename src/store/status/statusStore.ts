import { createStore, type StoreApi } from 'zustand';
import type { Status } from '../../domain/status';
import { loadStatus } from '../../processing/loadStatus';
import { refreshUsage } from '../../processing/refreshUsage';
import type { Services } from '../../services/Services';
import { StorageError, type StorageFailure } from '../../services/StorageError';

export type DatabaseFailure = StorageFailure | 'unknown';

export interface StatusState {
  /** Null until the first load succeeds. */
  status: Status | null;
  /** Why the database is unusable. The app then shows only the storage failure screen. */
  storageFailure: DatabaseFailure | null;
  /** Why the last run failed while the stored status is still readable. */
  refreshFailure: 'diskFull' | 'unknown' | null;
  /** The processed fraction of a catch-up; null at other times. */
  progress: number | null;
  reloadStatus(): Promise<void>;
  /** Processes usage up to now and publishes the outputs. Does nothing before onboarding ends. */
  refreshStatus(): Promise<void>;
}

function classifyFailure(error: unknown): DatabaseFailure {
  return error instanceof StorageError ? error.failure : 'unknown';
}

export function createStatusStore(services: Services): StoreApi<StatusState> {
  return createStore((set, get) => ({
    status: null,
    storageFailure: null,
    refreshFailure: null,
    progress: null,

    async reloadStatus() {
      try {
        set({ status: await services.database.read(loadStatus), storageFailure: null });
      } catch (error) {
        set({ storageFailure: classifyFailure(error) });
      }
    },

    async refreshStatus() {
      const { status, storageFailure } = get();
      if (storageFailure || !status?.settings.onboarded) return;
      try {
        await refreshUsage(services, {
          onProgress: (progress) => set({ progress }),
        });
        set({ progress: null, refreshFailure: null });
      } catch (error) {
        const failure = classifyFailure(error);
        const isReadable = failure === 'diskFull' || failure === 'unknown';
        set({
          progress: null,
          ...(isReadable ? { refreshFailure: failure } : { storageFailure: failure }),
        });
      }
    },
  }));
}
