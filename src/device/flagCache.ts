import AsyncStorage from '@react-native-async-storage/async-storage';
import { settingsSchema } from '../domain/settings/settings';
import type { FlagCache } from '../services/FlagCache';

const STORAGE_KEY = 'flags';

const flagsSchema = settingsSchema.pick({ theme: true, language: true, onboarded: true });

export const flagCache: FlagCache = {
  async loadFlags() {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    return json === null ? null : (flagsSchema.safeParse(JSON.parse(json)).data ?? null);
  },

  // Parsing drops every other setting, since this storage is not encrypted.
  saveFlags: (flags) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(flagsSchema.parse(flags))),

  clearFlags: () => AsyncStorage.removeItem(STORAGE_KEY),
};
