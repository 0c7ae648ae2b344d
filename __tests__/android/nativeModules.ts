import { NativeModules } from 'react-native';
import type { TestPhone } from '../support/createTestPhone';

/** Replaces each native module with `phone`'s stand-in for it. All of src/device stays real. */
export function mockNativeModules({ services }: TestPhone) {
  const { appCatalog, clock, driver, keyStore, statusService, usageSource } = services;
  const localModules = {
    DorongAppCatalog: appCatalog,
    DorongDeviceClock: {
      getUtcOffsetMinutes: () => 0,
      getBootCount: () => 1,
      getElapsedMs: () => clock.getUptime().elapsedMs,
    },
    DorongDocumentWriter: {},
    DorongEdgeLight: { canDrawOverlays: async () => false },
    DorongKeyDerivation: {},
    DorongStatusService: Object.assign(statusService, {
      isBackgroundRestricted: async () => false,
    }),
    DorongUsageStats: Object.assign(usageSource, { addListener: () => ({ remove() {} }) }),
  };
  jest.doMock('expo', () => {
    const expo = jest.requireActual('expo');
    return {
      ...expo,
      requireNativeModule: (name) => localModules[name] ?? expo.requireNativeModule(name),
    };
  });

  jest.doMock('expo-sqlite', () => ({
    async openDatabaseAsync() {
      const connection = await driver.open();
      return {
        prepareAsync: async (statement) => ({
          async executeAsync(parameters) {
            const rows = await connection.selectRows(statement, parameters);
            return { getAllAsync: async () => rows };
          },
          finalizeAsync: async () => {},
        }),
      };
    },
  }));
  jest.doMock('expo-secure-store', () => ({ getItemAsync: () => keyStore.loadSecret() }));
  jest.doMock('expo-intent-launcher', () => ({}));
  jest.doMock('expo-task-manager', () => ({ defineTask: jest.fn() }));
  jest.doMock('expo-background-task', () => ({ registerTaskAsync: async () => {} }));
  jest.doMock('expo-notifications', () => ({
    PermissionStatus: { GRANTED: 'granted' },
    getPermissionsAsync: async () => ({ status: 'granted' }),
    getPresentedNotificationsAsync: async () => [],
    setNotificationHandler() {},
  }));
  jest.doMock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
  );
  NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [{ widgetId: 1, width: 320, height: 240 }],
    drawWidgetById: jest.fn(),
  };
  jest.spyOn(Date, 'now').mockImplementation(() => clock.getNowMs());
}
