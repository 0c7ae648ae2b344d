import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { SERVICE_TASK_KEY } from './modules/status-service';
import { createDeviceServices } from './src/device/createDeviceServices';
import { registerBackgroundTask } from './src/device/registerBackgroundTask';
import {
  handleBackgroundTask,
  handleServiceTask,
  handleWidgetTask,
} from './src/processing/taskHandlers';

// The UI and the three tasks share one runtime, and so one database connection.
const services = createDeviceServices();

registerBackgroundTask(() => handleBackgroundTask(services));
AppRegistry.registerHeadlessTask(SERVICE_TASK_KEY, () => () => handleServiceTask(services));
registerWidgetTaskHandler((props) => handleWidgetTask(services, props));
registerRootComponent(() => {
  // Loaded at the first render, so that a process started for a task evaluates none of the UI.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { App }: typeof import('./App') = require('./App');
  return createElement(App, { services });
});
