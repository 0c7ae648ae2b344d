import type { WidgetRepresentation } from 'react-native-android-widget';

export interface WidgetSize {
  widthDp: number;
  heightDp: number;
}

export interface WidgetInstance extends WidgetSize {
  widgetId: number;
}

export interface WidgetHost {
  listWidgets(): Promise<WidgetInstance[]>;
  drawWidget(widgetId: number, representation: WidgetRepresentation): Promise<void>;
}
