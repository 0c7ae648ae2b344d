import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import type { PhoneSimulator } from '../preview/PhoneSimulator';
import { useEmitter } from './useEmitter';
import { WidgetElement } from './WidgetElement';

const WIDGET_SIZES = [
  { widthDp: 110, heightDp: 110 },
  { widthDp: 350, heightDp: 112 },
  { widthDp: 350, heightDp: 282 },
];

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
