import { saveAppState } from '../../db/repositories/appStateRepository';
import { isEdgeLightActive } from '../../domain/outputs/activeOutputs';
import { findManagedSession, planGlow } from '../../domain/outputs/glowTiming';
import type { Glow } from '../../services/EdgeLight';
import type { Services } from '../../services/Services';
import { EDGE_LIGHT_COLOR } from '../../theme/colors';
import type { OutputSnapshot } from './loadOutputSnapshot';

export const GLOW: Glow = {
  color: EDGE_LIGHT_COLOR,
  depthDp: 30,
  fadeInMs: 600,
  holdMs: 1600,
  fadeOutMs: 800,
};

/** Shows a glow that is due, and asks the service for a run at the next due time. */
export async function publishEdgeLight(
  { clock, database, edgeLight, permissions, statusService }: Services,
  { status, lastGlow }: OutputSnapshot,
): Promise<void> {
  const nowMs = clock.getNowMs();
  const session = status && findManagedSession(status, nowMs);
  if (!session || !isEdgeLightActive(status, await permissions.isGranted('overlay'))) {
    return statusService.scheduleRun(null);
  }

  const { isDue, nextDueAtMs } = planGlow({
    sessionStartMs: session.startMs,
    thresholdMin: status.goals.edgeLightMin,
    lastGlow,
    nowMs,
  });
  if (isDue) {
    // Saved first: a failed write must not turn into a glow at every run.
    const glow = { sessionStartMs: session.startMs, shownAtMs: nowMs };
    await database.write((sql) => saveAppState(sql, { lastGlow: glow }));
    await edgeLight.showGlow(GLOW);
  }
  await statusService.scheduleRun(nextDueAtMs - nowMs);
}
