import { HOUR_MS } from '../domain/calendar/duration';
import type { Services } from '../services/Services';
import { publishStatus } from './outputs/publishStatus';
import { processUsage, type ProcessingOptions } from './processUsage';

/** Android gives no signal when the app that received a shared backup has finished reading it. */
const SHARED_FILE_LIFETIME_MS = HOUR_MS;

/**
 * The one path for data, whatever started the run. When processing fails, it publishes the stored
 * status and then rejects with the processing error.
 */
export async function refreshUsage(services: Services, options?: ProcessingOptions): Promise<void> {
  try {
    await processUsage(services, options);
  } finally {
    await publishStatus(services);
    await services.documents.deleteCachedDocuments(SHARED_FILE_LIFETIME_MS).catch(console.warn);
  }
}
