import type { Services } from '../../services/Services';
import { loadOutputSnapshot } from './loadOutputSnapshot';
import { getOutputCache } from './outputCache';
import { publishEdgeLight } from './publishEdgeLight';
import { publishGoalNotices } from './publishGoalNotices';
import { publishNotification } from './publishNotification';
import { publishWidgets } from './publishWidgets';

/** In order: `scheduleRun` needs the service that the notification starts. */
const PUBLISHERS = {
  goalNotices: publishGoalNotices,
  notification: publishNotification,
  edgeLight: publishEdgeLight,
  widgets: publishWidgets,
};

/**
 * Brings every output in line with the stored status. Calls run one at a time and each reads the
 * database in its turn, so older data never replaces newer. It never rejects: a failed output is
 * logged, and the next call retries it.
 */
export function publishStatus(services: Services): Promise<void> {
  return getOutputCache(services).mutex.runExclusive(async () => {
    const snapshot = await loadOutputSnapshot(services);
    for (const [outputName, publishOutput] of Object.entries(PUBLISHERS)) {
      try {
        await publishOutput(services, snapshot);
      } catch (error) {
        console.warn(`Publishing output "${outputName}" failed.`, error);
      }
    }
  });
}
