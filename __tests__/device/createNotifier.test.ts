import * as Notifications from 'expo-notifications';
import { createNotifier } from '../../src/device/createNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 'low' },
  dismissNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

it('posts a notice at once on a silent channel', async () => {
  await createNotifier().postNotice({
    id: 'unlocks',
    title: 'Title',
    text: 'Text',
    channelName: 'Goals',
  });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'goals',
    expect.objectContaining({
      name: 'Goals',
      importance: 'low',
      sound: null,
      enableVibrate: false,
    }),
  );
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'notice/unlocks',
    content: { title: 'Title', body: 'Text', sound: false },
    trigger: { channelId: 'goals' },
  });
});

it('lists a notice silently while the app is in the foreground', async () => {
  createNotifier();
  const [handler] = jest.mocked(Notifications.setNotificationHandler).mock.lastCall;
  expect(await handler.handleNotification(undefined)).toMatchObject({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

it('dismisses the notices and leaves the status notification', async () => {
  const identifiers = ['notice/unlocks', 'expo-notifications://foreign_notifications?id=1'];
  jest
    .mocked(Notifications.getPresentedNotificationsAsync)
    .mockResolvedValue(identifiers.map((identifier) => ({ request: { identifier } })) as never);
  await createNotifier().dismissAllNotices();
  expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual([
    ['notice/unlocks'],
  ]);
});
