import {
  NOTIFICATION_CATEGORIES,
  pushDataSchema,
  type PushData,
  type PushTokenInput,
} from '@zaure/domain/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { NOTIFICATION_CATEGORY_LABELS } from '../lib/notificationCategories';
import type { PushPermission, PushService } from '../lib/pushTypes';

// Without a handler, a push that arrives while the app is in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android 13 and later need a channel before they show the prompt or issue a token. Idempotent. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  for (const category of NOTIFICATION_CATEGORIES) {
    await Notifications.setNotificationChannelAsync(category, {
      ...NOTIFICATION_CATEGORY_LABELS[category],
      importance: category === 'saved_searches' ? DEFAULT : HIGH,
    });
  }
}

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'blocked';
}

function toPushToken({ type, data }: Notifications.DevicePushToken): PushTokenInput {
  return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
}

function subscribeToTaps(listener: (data: PushData) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // A response that stays stored would be reported again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    const { data } = notification.request.content;
    if (pushDataSchema.isValidSync(data)) listener(data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const nativePush: PushService = {
  async getPermission() {
    return toPushPermission(await Notifications.getPermissionsAsync());
  },
  async requestPermission() {
    await createAndroidChannels();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },
  async getDeviceToken() {
    await createAndroidChannels();
    return toPushToken(await Notifications.getDevicePushTokenAsync());
  },
  subscribeToTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(toPushToken(token))
    );
    return () => subscription.remove();
  },
  subscribeToTaps,
  async setBadgeCount(count) {
    // Android launchers count the tray's notifications, and a count of 0 would dismiss them all.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
  },
  dismissAll: Notifications.dismissAllNotificationsAsync,
};
