import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { LARGE_WIDGET, MEDIUM_WIDGET, SMALL_WIDGET } from '../fakes/FakeWidgetHost';
import type { PhoneSimulator } from '../preview/PhoneSimulator';
import { useEmitter } from './useEmitter';
import { WidgetElement } from './WidgetElement';

const WIDGET_SIZES = [SMALL_WIDGET, MEDIUM_WIDGET, LARGE_WIDGET];

/** Places one widget of each layout, and shows what the app draws into them. */
export function HomeScreenWidgets({ phone }: { phone: PhoneSimulator }): ReactElement {
  const { widgetHost } = phone.services;
  const isDark = useColorScheme() === 'dark';
  useEmitter(widgetHost);
  useEffect(() => void phone.placeWidgets(WIDGET_SIZES), [phone]);

  return (
    <div className="widgets">
      {widgetHost.widgets.map(({ widgetId, widthDp, heightDp }) => {
        const drawn = widgetHost.representations.get(widgetId);
        const element = drawn && ('light' in drawn ? (isDark && drawn.dark) || drawn.light : drawn);
        return (
          <div key={widgetId} style={{ width: widthDp, height: heightDp }}>
            {element && <WidgetElement element={element} />}
          </div>
        );
      })}
    </div>
  );
}
