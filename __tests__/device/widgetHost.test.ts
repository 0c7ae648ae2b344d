import { getWidgetInfo } from 'react-native-android-widget';
import appConfig from '../../app.config';
import { widgetHost } from '../../src/device/widgetHost';

jest.mock('react-native-android-widget', () => ({ getWidgetInfo: jest.fn() }));

it('lists the placed instances of the widget that the app config declares', async () => {
  const [, options] = appConfig.plugins.find(([name]) => name === 'react-native-android-widget');
  jest.mocked(getWidgetInfo).mockResolvedValue([{ widgetId: 4, width: 320, height: 110 }] as never);
  expect(await widgetHost.listWidgets()).toEqual([{ widgetId: 4, widthDp: 320, heightDp: 110 }]);
  expect(getWidgetInfo).toHaveBeenCalledWith(options.widgets[0].name);
});
