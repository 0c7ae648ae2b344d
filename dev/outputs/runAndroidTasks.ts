import type { WidgetTaskHandlerProps } from 'react-native-android-widget';
import { MINUTE_MS } from '../../src/domain/calendar/duration';
import {
  handleBackgroundTask,
  handleServiceTask,
  handleWidgetTask,
} from '../../src/processing/taskHandlers';
import type { WidgetInstance } from '../../src/services/WidgetHost';
import type { FakeDevice } from '../fakes/createFakeServices';

export const BACKGROUND_INTERVAL_MS = 15 * MINUTE_MS;
const SCREEN_INFO = { screenWidthDp: 390, screenHeightDp: 844, density: 3, densityDpi: 480 };

/** Moves the clock to `endMs`, starting the service's and the background task's runs on the way. */
export async function runScheduledTasks(
  device: FakeDevice,
  endMs: number,
  screen: 'on' | 'off',
): Promise<void> {
  const { clock, statusService } = device;
  if (screen === 'off') await statusService.scheduleRun(null);
  for (;;) {
    const isServiceRun = screen === 'on' && statusService.isRunning;
    const delayMs = isServiceRun
      ? Math.min(MINUTE_MS, statusService.scheduledDelayMs ?? MINUTE_MS)
      : BACKGROUND_INTERVAL_MS;
    if (clock.getNowMs() + delayMs > endMs) return clock.advanceTo(endMs);
    clock.advanceTo(clock.getNowMs() + delayMs);
    await (isServiceRun ? handleServiceTask(device) : handleBackgroundTask(device));
  }
}

/** Adds or resizes `widget` on the home screen, and starts the task that the launcher would. */
export function runWidgetTask(
  device: FakeDevice,
  widget: WidgetInstance,
  widgetAction: WidgetTaskHandlerProps['widgetAction'] = 'WIDGET_ADDED',
): Promise<void> {
  const { widgetHost } = device;
  const { widgetId, widthDp: width, heightDp: height } = widget;
  widgetHost.widgets = [
    ...widgetHost.widgets.filter((other) => other.widgetId !== widgetId),
    widget,
  ];
  return handleWidgetTask(device, {
    widgetAction,
    widgetInfo: { widgetName: 'Balance', widgetId, width, height, screenInfo: SCREEN_INFO },
    renderWidget: (representation) => void widgetHost.drawWidget(widgetId, representation),
  });
}
