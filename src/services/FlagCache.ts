import type { Settings } from '../domain/settings/settings';

export type Flags = Pick<Settings, 'theme' | 'language' | 'onboarded'>;

/** An unencrypted copy of three settings for the first frame. The database is the authority. */
export interface FlagCache {
  loadFlags(): Promise<Flags | null>;
  saveFlags(flags: Flags): Promise<void>;
  clearFlags(): Promise<void>;
}
