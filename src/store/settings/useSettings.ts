import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Language, Settings } from '../../domain/settings/settings';
import { syncInstalledApps } from '../../processing/gradeApps';
import { updateSettings } from '../../processing/userChanges';
import { useAppStores } from '../appStores';
import { useServices } from '../ServicesContext';

export function useSettings(): Settings {
  return useStore(
    useAppStores().settingsStore,
    useShallow((state) => state.settings),
  );
}

/** The chosen language, or the device's until the user chooses one. */
export function useLanguage(): Language {
  return useStore(useAppStores().settingsStore, (state) => state.language);
}

/** The returned function rejects when the save fails. The outputs follow in the background. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const services = useServices();
  const { statusStore } = useAppStores();
  return useCallback(
    async (changes) => {
      await updateSettings(services, changes);
      // The language is saved even if the app labels cannot follow; App Grades retries them.
      if (changes.language) await syncInstalledApps(services).catch(console.warn);
      void statusStore.getState().refreshStatus();
    },
    [services, statusStore],
  );
}
