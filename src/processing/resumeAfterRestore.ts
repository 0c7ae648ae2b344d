import { loadAppState, saveAppState } from '../db/repositories/appStateRepository';
import type { Clock } from '../services/Clock';
import type { SqlConnection } from '../services/Database';
import { updateOpenDay } from './days/updateOpenDay';
import { suppressGoalNotices } from './outputs/suppressGoalNotices';
import { applyInterruption } from './timeline/applyInterruption';

/**
 * Continues a restored history on this phone: the time since the backup's last run becomes a gap,
 * and recording starts at the present. Call it in the transaction that wrote the restored rows.
 */
export async function resumeAfterRestore(sql: SqlConnection, clock: Clock): Promise<void> {
  const restored = await loadAppState(sql);
  if (!restored.tracking) return;

  const nowMs = clock.getNowMs();
  const cause = nowMs < restored.tracking.lastProcessedAtMs ? 'clockSetBack' : 'restore';
  const tracking = { ...restored.tracking, uptime: null, pausedSinceMs: null };
  const state = await applyInterruption(
    sql,
    clock,
    { ...restored, tracking },
    { cause, resumeMs: nowMs },
  );
  await updateOpenDay(sql, clock, state, 0);
  await saveAppState(sql, state);
  await suppressGoalNotices(sql);
}
