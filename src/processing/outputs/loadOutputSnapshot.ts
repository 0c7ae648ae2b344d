import { loadAppState } from '../../db/repositories/appStateRepository';
import type { AppState } from '../../domain/appState';
import {
  DEFAULT_SETTINGS,
  getEffectiveLanguage,
  type Language,
  type ThemePreference,
} from '../../domain/settings/settings';
import type { Status } from '../../domain/status';
import type { SqlConnection } from '../../services/Database';
import type { Services } from '../../services/Services';
import { loadStatusForState } from '../loadStatus';

/** The data from which one call of `publishStatus` derives every output. */
export interface OutputSnapshot {
  /** Null when the database is unreadable. */
  status: Status | null;
  lastGlow: AppState['lastGlow'];
  language: Language;
  theme: ThemePreference;
}

type StoredData = Pick<OutputSnapshot, 'status' | 'lastGlow'>;

async function loadStoredData(sql: SqlConnection): Promise<StoredData> {
  const state = await loadAppState(sql);
  return { status: await loadStatusForState(sql, state), lastGlow: state.lastGlow };
}

/** Never rejects. With an unreadable database, the language and theme come from the flag cache. */
export async function loadOutputSnapshot({
  database,
  deviceInfo,
  flagCache,
}: Services): Promise<OutputSnapshot> {
  const stored = await database
    .read(loadStoredData)
    .catch(() => ({ status: null, lastGlow: null }));
  const settings =
    stored.status?.settings ?? (await flagCache.loadFlags().catch(() => null)) ?? DEFAULT_SETTINGS;
  const language = getEffectiveLanguage(settings, deviceInfo.getLanguageCode());
  return { ...stored, language, theme: settings.theme };
}
