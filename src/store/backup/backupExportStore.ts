import { createStore, type StoreApi } from 'zustand';
import { BackupError } from '../../backup/BackupError';
import { createBackupFile, type BackupFile } from '../../backup/exportBackup';
import type { Services } from '../../services/Services';

export interface BackupExportState {
  /** The finished share, 0 to 1, while the file is being created; otherwise null. */
  progress: number | null;
  /** The encrypted file, held in memory until the user has chosen its destination. */
  file: BackupFile | null;
  /** The destination whose system sheet is open. */
  activeDestination: 'save' | 'share' | null;
  failure: 'create' | 'tooLarge' | 'save' | 'share' | null;
  createFile(password: string): Promise<void>;
  /** Returns true only when every byte was written. */
  saveFile(): Promise<boolean>;
  /** Keeps `file`, because Android does not report whether the user cancelled. */
  shareFile(): Promise<void>;
  discardFile(): void;
}

export function createBackupExportStore(services: Services): StoreApi<BackupExportState> {
  const { documents } = services;
  return createStore((set, get) => {
    async function sendFile<Result>(
      destination: 'save' | 'share',
      send: (file: BackupFile) => Promise<Result>,
    ): Promise<Result | null> {
      const { file, activeDestination } = get();
      if (!file || activeDestination) return null;
      set({ activeDestination: destination, failure: null });
      try {
        return await send(file);
      } catch {
        set({ failure: destination });
        return null;
      } finally {
        set({ activeDestination: null });
      }
    }

    return {
      progress: null,
      file: null,
      activeDestination: null,
      failure: null,

      async createFile(password) {
        if (get().progress !== null) return;
        set({ progress: 0, failure: null });
        try {
          const file = await createBackupFile(services, password, (progress) => set({ progress }));
          set({ progress: null, file });
        } catch (error) {
          const isTooLarge = error instanceof BackupError && error.failure === 'tooLarge';
          set({ progress: null, failure: isTooLarge ? 'tooLarge' : 'create' });
        }
      },

      async saveFile() {
        const result = await sendFile('save', (file) =>
          documents.saveDocument(file.fileName, file.bytes),
        );
        if (result === 'saved') set({ file: null });
        return result === 'saved';
      },

      async shareFile() {
        await sendFile('share', (file) => documents.shareDocument(file.fileName, file.bytes));
      },

      discardFile: () => set({ file: null, failure: null }),
    };
  });
}
