import type { WidgetRepresentation } from 'react-native-android-widget';
import type { PlacedWidget, WidgetHost } from '../../src/services/WidgetHost';
import { Emitter } from './Emitter';

export class FakeWidgetHost extends Emitter implements WidgetHost {
  widgets: PlacedWidget[] = [];
  /** The newest drawing of each widget id. */
  readonly representations = new Map<number, WidgetRepresentation>();
  drawCount = 0;

  async listWidgets(): Promise<PlacedWidget[]> {
    return [...this.widgets];
  }

  async drawWidget(widgetId: number, representation: WidgetRepresentation): Promise<void> {
    this.representations.set(widgetId, representation);
    this.drawCount += 1;
    this.emit();
  }
}
