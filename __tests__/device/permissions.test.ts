import { startActivityAsync } from 'expo-intent-launcher';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { permissions } from '../../src/device/permissions';

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS',
    USAGE_ACCESS_SETTINGS: 'android.settings.USAGE_ACCESS_SETTINGS',
  },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('../../modules/edge-light', () => ({}));
jest.mock('../../modules/status-service', () => ({}));
jest.mock('../../modules/usage-stats', () => ({}));
jest.mock('../../src/device/deviceInfo', () => ({ deviceInfo: { applicationId: 'app.dorong' } }));

const SWITCHED_OFF = { status: 'denied', granted: true, canAskAgain: true };

function setNotificationResponse(response) {
  jest.mocked(getPermissionsAsync).mockResolvedValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(startActivityAsync).mockResolvedValue({ resultCode: 0 });
});

it('reports notifications as denied when they are switched off in the settings', async () => {
  setNotificationResponse(SWITCHED_OFF);
  expect(await permissions.isGranted('notifications')).toBe(false);
});

it('shows the notification dialog while Android still allows it', async () => {
  setNotificationResponse({ status: 'denied', granted: false, canAskAgain: true });
  await permissions.request('notifications');
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(startActivityAsync).not.toHaveBeenCalled();
});

it.each([
  ['denied for good', { status: 'denied', granted: false, canAskAgain: false }],
  ['switched off', SWITCHED_OFF],
])('opens the notification settings when notifications are %s', async (_, response) => {
  setNotificationResponse(response);
  await permissions.request('notifications');
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.APP_NOTIFICATION_SETTINGS', {
    extra: { 'android.provider.extra.APP_PACKAGE': 'app.dorong' },
  });
});

it("opens Dorong's own usage-access page", async () => {
  await permissions.request('usageAccess');
  expect(jest.mocked(startActivityAsync).mock.calls).toEqual([
    ['android.settings.USAGE_ACCESS_SETTINGS', { data: 'package:app.dorong' }],
  ]);
});

it('opens the usage-access list on a phone without a page for one app', async () => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('ActivityNotFoundException'));
  await permissions.request('usageAccess');
  expect(startActivityAsync).toHaveBeenLastCalledWith('android.settings.USAGE_ACCESS_SETTINGS');
});
