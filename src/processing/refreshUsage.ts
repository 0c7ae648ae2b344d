import type { Services } from '../services/Services';
import { processUsage, type ProcessingOptions } from './processUsage';
import { publishStatus } from './publishStatus';

/**
 * The one path for data, whatever started the run. When processing fails, it publishes the stored
 * status and then rejects with the processing error.
 */
export async function refreshUsage(services: Services, options?: ProcessingOptions): Promise<void> {
  try {
    await processUsage(services, options);
  } finally {
    await publishStatus(services);
  }
}
