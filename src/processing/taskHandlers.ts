import type { WidgetTaskHandlerProps } from 'react-native-android-widget';
import type { Services } from '../services/Services';
import { getOutputCache } from './outputs/outputCache';
import { refreshUsage } from './refreshUsage';

// Android calls these with no UI mounted. None rejects: a rejected headless task stays active, and
// holds its wake lock, until its timeout.

/** Resolves to false when processing failed; the next run catches up. */
export async function handleBackgroundTask(services: Services): Promise<boolean> {
  try {
    await refreshUsage(services, { requiresOnboarding: true });
    return true;
  } catch (error) {
    console.warn('Background processing failed.', error);
    return false;
  }
}

export async function handleServiceTask(services: Services): Promise<void> {
  await handleBackgroundTask(services);
}

/** Draws through `services.widgetHost`, so that the drawing is ordered with those of other runs. */
export async function handleWidgetTask(
  services: Services,
  { widgetAction, widgetInfo }: WidgetTaskHandlerProps,
): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED' || widgetAction === 'WIDGET_CLICK') return;
  // The launcher may have lost the previous drawing, as it does at a reboot.
  getOutputCache(services).widgetKeysById.delete(widgetInfo.widgetId);
  await handleBackgroundTask(services);
}
