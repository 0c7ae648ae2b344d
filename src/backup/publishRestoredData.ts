import { syncInstalledApps } from '../processing/gradeApps';
import { publishStatus } from '../processing/outputs/publishStatus';
import type { Services } from '../services/Services';

/** Makes this phone follow the restored data. The restore stands if this fails. */
export async function publishRestoredData(services: Services): Promise<void> {
  await services.notifier.dismissAllNotices().catch(console.warn);
  await syncInstalledApps(services).catch(console.warn);
  await publishStatus(services);
}
