import { Platform } from 'react-native';

const createSubscription = () => ({ remove: jest.fn() });

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };

// Blocked by default, so that the push offer does not interrupt a test of something else.
export const getPermissionsAsync = async () => ({ granted: false, canAskAgain: false });
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));
export const getDevicePushTokenAsync = jest.fn(async () => ({
  type: Platform.OS,
  data: 'device-token',
}));
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(createSubscription);
export const addPushTokenListener = jest.fn(createSubscription);
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const setBadgeCountAsync = jest.fn(async () => true);
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);
