import { createContext, useContext } from 'react';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Flags } from '../services/FlagCache';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createPermissionsStore, type PermissionsState } from './permissions/permissionsStore';
import { createSettingsStore, type SettingsState } from './settings/settingsStore';
import { startMinuteRefresh } from './status/startMinuteRefresh';
import { createStatusStore, type StatusState } from './status/statusStore';
import { watchDatabase } from './watchDatabase';

export interface AppStores {
  permissionsStore: StoreApi<PermissionsState>;
  settingsStore: StoreApi<SettingsState>;
  statusStore: StoreApi<StatusState>;
}

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) throw new Error('useAppStores requires an AppStoresContext provider.');
  return stores;
}

/** Outlives an activity, so that the next one draws its first frame in the user's theme. */
const settingsStoresByServices = new WeakMap<Services, StoreApi<SettingsState>>();

export function createAppStores(services: Services): AppStores {
  const settingsStore = settingsStoresByServices.get(services) ?? createSettingsStore(services);
  settingsStoresByServices.set(services, settingsStore);
  return {
    permissionsStore: createPermissionsStore(services),
    settingsStore,
    statusStore: createStatusStore(services),
  };
}

function selectFlags({ theme, language, onboarded }: Flags): Flags {
  return { theme, language, onboarded };
}

/** Shows what is stored first, and only then processes new usage. */
export async function reloadAppStores({ permissionsStore, statusStore }: AppStores): Promise<void> {
  // The first screen needs the permissions, but a failed check must not hold it back.
  await permissionsStore.getState().checkPermissions().catch(console.warn);
  await statusStore.getState().reloadStatus();
  await statusStore.getState().refreshStatus();
}

/** Keeps `stores` current: at start, on return to the foreground, and each minute while there. */
export function startAppStores(services: Services, stores: AppStores): Unsubscribe {
  const { appLifecycle, flagCache } = services;
  const { settingsStore, statusStore } = stores;
  const { applySettings } = settingsStore.getState();
  const { reloadStatus } = statusStore.getState();

  const subscriptions = [
    statusStore.subscribe(({ status }, previous) => {
      if (status && status !== previous.status) applySettings(status.settings);
    }),
    settingsStore.subscribe(({ settings }, previous) => {
      const flags = selectFlags(settings);
      if (shallow(flags, selectFlags(previous.settings))) return;
      void (flags.onboarded ? flagCache.saveFlags(flags) : flagCache.clearFlags()).catch(
        console.warn,
      );
    }),
    watchDatabase(services, reloadStatus),
    appLifecycle.onForegroundChange((isForeground) => {
      if (isForeground) void reloadAppStores(stores);
    }),
    startMinuteRefresh(services, statusStore),
  ];

  flagCache.loadFlags().then((flags) => {
    if (flags && !statusStore.getState().status) applySettings(flags);
  }, console.warn);
  void reloadAppStores(stores);

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
