import type { PushPermission, PushService } from '@zaure/mobile/src/lib/pushTypes';

const STORAGE_KEY = 'pushPermission';
const SIMULATED_PERMISSIONS: PushPermission[] = ['granted', 'requestable', 'blocked'];

/** The preview receives no pushes. A screenshot scenario stores the permission that it shows. */
export const previewPush: PushService = {
  async getPermission() {
    const storedValue = localStorage.getItem(STORAGE_KEY);
    return SIMULATED_PERMISSIONS.find((permission) => permission === storedValue) ?? 'unsupported';
  },
  async requestPermission() {
    localStorage.setItem(STORAGE_KEY, 'granted');
    return 'granted';
  },
  getDeviceToken: async () => ({ token: 'preview-push-token' }),
  subscribeToTokenChange: () => () => undefined,
  subscribeToTaps: () => () => undefined,
  setBadgeCount: async () => undefined,
  dismissAll: async () => undefined,
};
