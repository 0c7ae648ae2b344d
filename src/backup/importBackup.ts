import { loadAppState, saveAppState } from '../db/repositories/appStateRepository';
import { replaceAllRows } from '../db/repositories/backupRepository';
import type { AppState } from '../domain/appState';
import { scaleProgress, type ProgressListener } from '../domain/progress';
import { runBetweenPublications } from '../processing/outputs/outputCache';
import { resumeAfterRestore } from '../processing/resumeAfterRestore';
import type { PickedDocument } from '../services/Documents';
import type { Services } from '../services/Services';
import type { BackupContents } from './backupContents';
import { BackupError } from './BackupError';
import { assertFileSize, parseEnvelope, unsealPayload, type Envelope } from './envelope';
import { decodePayload } from './payload';

/** Step 1: identifies the file by its content, never by its name or type. */
export async function readBackupFile(
  { cryptography }: Services,
  document: PickedDocument,
): Promise<Envelope> {
  assertFileSize(document.sizeBytes);
  const bytes = await document.readBytes().catch((cause: unknown) => {
    throw new BackupError('unreadable', 'The picked document could not be read.', { cause });
  });
  return parseEnvelope(cryptography, bytes);
}

/** Step 2: decrypts and validates everything. It needs no database. */
export async function openBackup(
  { cryptography }: Services,
  envelope: Envelope,
  password: string,
  onProgress?: ProgressListener,
): Promise<BackupContents> {
  const payload = await unsealPayload(cryptography, password, envelope);
  return decodePayload(payload, scaleProgress(onProgress, 0.3, 1));
}

/** Keeps what belongs to this phone: its onboarding progress and its deletion of history. */
function mergeState(restored: AppState, local: AppState): AppState {
  return {
    ...restored,
    settings: {
      ...restored.settings,
      onboarded: local.settings.onboarded,
      onboardedAtMs: restored.settings.onboardedAtMs ?? local.settings.onboardedAtMs,
    },
    historyStartMs: Math.max(restored.historyStartMs, local.historyStartMs),
  };
}

/** Step 3: replaces all data in one transaction. */
export function restoreBackup(
  services: Services,
  { state, tables }: BackupContents,
  onProgress?: ProgressListener,
): Promise<void> {
  return runBetweenPublications(services, () =>
    services.database.write(async (sql) => {
      await saveAppState(sql, mergeState(state, await loadAppState(sql)));
      await replaceAllRows(sql, tables, scaleProgress(onProgress, 0, 0.9));
      await resumeAfterRestore(sql, services.clock);
    }),
  );
}
