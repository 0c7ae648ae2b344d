import type { WidgetRepresentation } from 'react-native-android-widget';
import type { WidgetHost, WidgetInstance } from '../../src/services/WidgetHost';
import { Emitter } from './Emitter';

/** One widget at a typical size of each layout. */
export const SMALL_WIDGET = { widgetId: 1, widthDp: 110, heightDp: 110 };
export const MEDIUM_WIDGET = { widgetId: 1, widthDp: 350, heightDp: 112 };
export const LARGE_WIDGET = { widgetId: 1, widthDp: 350, heightDp: 282 };

export class FakeWidgetHost extends Emitter implements WidgetHost {
  widgets: WidgetInstance[] = [];
  /** The newest drawing of each widget id. */
  readonly representations = new Map<number, WidgetRepresentation>();
  drawCount = 0;

  async listWidgets(): Promise<WidgetInstance[]> {
    return [...this.widgets];
  }

  async drawWidget(widgetId: number, representation: WidgetRepresentation): Promise<void> {
    this.representations.set(widgetId, representation);
    this.drawCount += 1;
    this.emit();
  }
}
