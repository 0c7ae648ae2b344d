import { createStore, type StoreApi } from 'zustand';
import {
  summarizeBackup,
  type BackupContents,
  type BackupSummary,
} from '../../backup/backupContents';
import { BackupError, type BackupFailure } from '../../backup/BackupError';
import type { Envelope } from '../../backup/envelope';
import { openBackup, readBackupFile, restoreBackup } from '../../backup/importBackup';
import { publishRestoredData } from '../../backup/publishRestoredData';
import type { ProgressListener } from '../../domain/progress';
import type { PickedDocument } from '../../services/Documents';
import type { Services } from '../../services/Services';
import { isStorageFailure } from '../../services/StorageError';
import { reloadAppStores, type AppStores } from '../appStores';
import type { DatabaseFailure } from '../status/statusStore';

export type { BackupSummary };
type ImportFailure = BackupFailure | 'diskFull' | 'restoreFailed';

/** After any other failure the data is intact, and a retry or an update opens it. */
export const RESTORABLE_FAILURES: readonly DatabaseFailure[] = ['keyLost', 'corrupt', 'diskFull'];

export interface BackupImportState {
  document: PickedDocument | null;
  /** Null until `document` has passed the checks that need no password. */
  envelope: Envelope | null;
  /** Set while a validated backup awaits the user's confirmation. */
  summary: BackupSummary | null;
  task: { name: 'reading' | 'checking' | 'restoring'; fraction: number } | null;
  failure: ImportFailure | null;
  /** True once the unusable database has been erased to make way for the backup. */
  isDatabaseErased: boolean;
  isRestored: boolean;
  pickDocument(): Promise<void>;
  checkBackup(password: string): Promise<void>;
  confirmRestore(): Promise<void>;
  cancelRestore(): void;
  clearFailure(): void;
}

function classifyFailure(error: unknown, fallback: ImportFailure): ImportFailure {
  if (error instanceof BackupError) return error.failure;
  return isStorageFailure(error, 'diskFull') ? 'diskFull' : fallback;
}

export function createBackupImportStore(
  services: Services,
  stores: AppStores,
): StoreApi<BackupImportState> {
  let contents: BackupContents | null = null;

  return createStore((set, get) => {
    /** Runs one task at a time. A rejection without a known cause becomes `fallback`. */
    async function runTask(
      name: NonNullable<BackupImportState['task']>['name'],
      fallback: ImportFailure,
      run: (onProgress: ProgressListener) => Promise<void>,
    ): Promise<void> {
      if (get().task) return;
      set({ task: { name, fraction: 0 } });
      try {
        await run((fraction) => set({ task: { name, fraction } }));
        set({ task: null });
      } catch (error) {
        contents = null;
        set({ task: null, summary: null, failure: classifyFailure(error, fallback) });
      }
    }

    async function eraseUnusableDatabase(): Promise<void> {
      const { storageFailure } = stores.statusStore.getState();
      if (!storageFailure || !RESTORABLE_FAILURES.includes(storageFailure)) return;
      await services.database.erase(services.clock.getNowMs());
      set({ isDatabaseErased: true });
    }

    return {
      document: null,
      envelope: null,
      summary: null,
      task: null,
      failure: null,
      isDatabaseErased: false,
      isRestored: false,

      pickDocument: () =>
        runTask('reading', 'unreadable', async () => {
          const document = await services.documents.pickDocument();
          if (!document) return;
          set({ document, envelope: null, failure: null });
          set({ envelope: await readBackupFile(services, document) });
        }),

      checkBackup: (password) =>
        runTask('checking', 'unreadable', async (onProgress) => {
          const { envelope } = get();
          if (!envelope) return;
          set({ failure: null });
          contents = await openBackup(services, envelope, password, onProgress);
          set({ summary: summarizeBackup(contents) });
        }),

      confirmRestore: () =>
        runTask('restoring', 'restoreFailed', async (onProgress) => {
          const backup = contents;
          if (!backup) return;
          await eraseUnusableDatabase();
          await restoreBackup(services, backup, onProgress);
          await publishRestoredData(services);
          await reloadAppStores(stores);
          contents = null;
          set({ summary: null, isRestored: true });
        }),

      cancelRestore() {
        contents = null;
        set({ summary: null });
      },

      clearFailure: () => set({ failure: null }),
    };
  });
}
