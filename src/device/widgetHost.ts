import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';
import type { WidgetHost } from '../services/WidgetHost';

/** The widget's `name` in app.config.ts. */
const WIDGET_NAME = 'Balance';

export const widgetHost: WidgetHost = {
  async listWidgets() {
    const widgets = await getWidgetInfo(WIDGET_NAME);
    return widgets.map(({ widgetId, width, height }) => ({
      widgetId,
      widthDp: width,
      heightDp: height,
    }));
  },

  drawWidget: (widgetId, representation) =>
    requestWidgetUpdateById({
      widgetName: WIDGET_NAME,
      widgetId,
      renderWidget: () => representation,
    }),
};
