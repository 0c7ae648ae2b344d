import { loadAppState } from '../../db/repositories/appStateRepository';
import { listGaps } from '../../db/repositories/gapRepository';
import { listSamples } from '../../db/repositories/sampleRepository';
import { loadLabeledSpans } from '../../db/repositories/usageRepository';
import { DAY_MS, floorToMinute } from '../../domain/calendar/duration';
import type { IndexTimeline } from '../../domain/statistics/indexTimeline';
import type { SqlConnection } from '../../services/Database';

export interface IndexDetail {
  timeline: IndexTimeline;
  labelsByPackageId: ReadonlyMap<string, string>;
  floor: number;
}

/** Loads the 24 hours before the last run. Returns null when they hold no sample. */
export async function loadIndexDetail(sql: SqlConnection): Promise<IndexDetail | null> {
  const { tracking, goals } = await loadAppState(sql);
  if (!tracking) return null;
  const endMs = floorToMinute(tracking.lastProcessedAtMs);
  const range = { startMs: endMs - DAY_MS, endMs };
  const samples = await listSamples(sql, range);
  if (samples.length === 0) return null;

  const { spans, labelsByPackageId } = await loadLabeledSpans(sql, range);
  return {
    timeline: { range, samples, spans, gaps: await listGaps(sql, range) },
    labelsByPackageId,
    floor: goals.floor,
  };
}
