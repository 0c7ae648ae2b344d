import type { WidgetRepresentation } from 'react-native-android-widget';

export interface WidgetSize {
  widthDp: number;
  heightDp: number;
}

export interface PlacedWidget extends WidgetSize {
  widgetId: number;
}

export interface WidgetHost {
  listWidgets(): Promise<PlacedWidget[]>;
  drawWidget(widgetId: number, representation: WidgetRepresentation): Promise<void>;
}
