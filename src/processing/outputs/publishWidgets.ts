import { loadSparkline } from '../../db/repositories/sampleRepository';
import { getDisplayState } from '../../domain/outputs/displayState';
import type { Sparkline } from '../../domain/outputs/sparkline';
import type { Status } from '../../domain/status';
import type { Services } from '../../services/Services';
import type { WidgetInstance } from '../../services/WidgetHost';
import { renderWidget } from '../../widget/renderWidget';
import { buildWidgetContent } from '../../widget/widgetContent';
import { selectLayout } from '../../widget/widgetLayout';
import type { OutputSnapshot } from './loadOutputSnapshot';
import { getOutputCache } from './outputCache';

/** Reads nothing unless one of `widgets` is large. */
async function loadSparklineIfShown(
  { database }: Services,
  widgets: WidgetInstance[],
  status: Status | null,
): Promise<Sparkline> {
  const endMs = status?.lastProcessedAtMs;
  if (!endMs || !widgets.some((widget) => selectLayout(widget) === 'large')) return [];
  return database.read((sql) => loadSparkline(sql, endMs));
}

/** Draws each widget whose content or size has changed. */
export async function publishWidgets(
  services: Services,
  { status, language, theme }: OutputSnapshot,
): Promise<void> {
  const { widgetKeysById } = getOutputCache(services);
  const widgets = await services.widgetHost.listWidgets();
  const sparkline = await loadSparklineIfShown(services, widgets, status);
  const state = getDisplayState(status);

  // Concurrent, so that a failure to draw one widget does not skip another.
  const drawings = widgets.map(async (widget) => {
    const content = buildWidgetContent(state, selectLayout(widget), sparkline, language);
    const key = JSON.stringify([content, widget, theme]);
    if (key === widgetKeysById.get(widget.widgetId)) return;
    await services.widgetHost.drawWidget(widget.widgetId, renderWidget(content, widget, theme));
    widgetKeysById.set(widget.widgetId, key);
  });
  for (const result of await Promise.allSettled(drawings)) {
    if (result.status === 'rejected') throw result.reason;
  }
}
