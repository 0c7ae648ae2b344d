import type { Services } from '../services/Services';
import { processUsage, type ProcessingOptions } from './processUsage';

/** The one path for data, whatever started the run. */
export async function refreshUsage(services: Services, options?: ProcessingOptions): Promise<void> {
  await processUsage(services, options);
}
