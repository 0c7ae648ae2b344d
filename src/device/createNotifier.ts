import {
  AndroidImportance,
  dismissNotificationAsync,
  getPresentedNotificationsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import type { Notifier } from '../services/Notifier';

const CHANNEL_ID = 'goals';
const IDENTIFIER_PREFIX = 'notice/';

export function createNotifier(): Notifier {
  // Without a handler, expo-notifications drops a notice while the app is in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async postNotice({ id, title, text, channelName }) {
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: AndroidImportance.LOW,
        sound: null,
        enableVibrate: false,
        showBadge: false,
      });
      await scheduleNotificationAsync({
        identifier: IDENTIFIER_PREFIX + id,
        content: { title, body: text, sound: false },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    // dismissAllNotificationsAsync would also remove a status notification that has no service.
    async dismissAllNotices() {
      for (const { request } of await getPresentedNotificationsAsync()) {
        if (request.identifier.startsWith(IDENTIFIER_PREFIX)) {
          await dismissNotificationAsync(request.identifier);
        }
      }
    },
  };
}
