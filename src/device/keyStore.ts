import { getItemAsync, setItemAsync } from 'expo-secure-store';
import type { KeyStore } from '../services/KeyStore';

const ENTRY_NAME = 'database-key';

export const keyStore: KeyStore = {
  loadSecret: () => getItemAsync(ENTRY_NAME),
  saveSecret: (secret) => setItemAsync(ENTRY_NAME, secret),
};
