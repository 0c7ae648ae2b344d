import { runBetweenPublications } from '../processing/outputs/outputCache';
import { publishStatus } from '../processing/outputs/publishStatus';
import type { Services } from '../services/Services';

/** Returns the phone to its state before onboarding. Saved backup files are not touched. */
export async function deleteAllData(services: Services): Promise<void> {
  const { clock, database, documents, flagCache, notifier } = services;
  await runBetweenPublications(services, () => database.erase(clock.getNowMs()));
  await publishStatus(services);
  // Started together, so that the failure of one does not skip the others.
  await Promise.all([
    notifier.dismissAllNotices(),
    flagCache.clearFlags(),
    documents.deleteCachedDocuments(0),
  ]);
}
