import { useState } from 'react';
import { useStore } from 'zustand';
import { deleteAllData } from '../../backup/deleteAllData';
import { reloadAppStores, useAppStores } from '../appStores';
import { useServices } from '../ServicesContext';
import { createBackupExportStore, type BackupExportState } from './backupExportStore';
import { createBackupImportStore, type BackupImportState } from './backupImportStore';

// Each store lives only as long as its component, so no decrypted backup stays in memory.

export function useBackupExport(): BackupExportState {
  const services = useServices();
  const [store] = useState(() => createBackupExportStore(services));
  return useStore(store);
}

export function useBackupImport(): BackupImportState {
  const services = useServices();
  const stores = useAppStores();
  const [store] = useState(() => createBackupImportStore(services, stores));
  return useStore(store);
}

/** The returned function rejects when a part of the data could not be deleted. */
export function useDeleteAllData(): () => Promise<void> {
  const services = useServices();
  const stores = useAppStores();
  return () => deleteAllData(services).finally(() => reloadAppStores(stores));
}
