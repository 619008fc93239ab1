import type { PushData, PushTokenInput } from '@zaure/domain/notifications';

/** `blocked` can be changed only in the system settings. `unsupported` cannot be changed. */
export type PushPermission = 'granted' | 'requestable' | 'blocked' | 'unsupported';

/** Each subscribe function returns the function that unsubscribes. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt. */
  requestPermission(): Promise<PushPermission>;
  /** Rejects when the platform's push service cannot be reached. */
  getDeviceToken(): Promise<PushTokenInput>;
  subscribeToTokenChange(listener: (token: PushTokenInput) => void): () => void;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (data: PushData) => void): () => void;
  setBadgeCount(count: number): Promise<void>;
  /** Removes this app's pushes from the notification tray. */
  dismissAll(): Promise<void>;
}
