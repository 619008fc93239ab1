import type { PushData, PushTokenInput } from '@zaure/domain/notifications';
import { useEffect, useEffectEvent, useState } from 'react';
import { registerPushToken, useUnreadNotificationCount } from '../api/notifications';
import { useDevice } from '../lib/device';
import type { PushService } from '../lib/pushTypes';
import { useIsOnline } from '../stores/connectionStore';
import { subscribeToSignOut, useCurrentUser } from '../stores/sessionStore';
import { useOpenNotification } from './useOpenNotification';
import { usePushPermission } from './usePushPermission';

/** The in-app list works without push, and the next launch or reconnection registers again. */
function logRegistrationError(error: unknown): void {
  console.warn(`Push token registration failed: ${error}`);
}

function useTokenRegistration(push: PushService): void {
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();
  const { permission } = usePushPermission();

  useEffect(() => {
    if (!userId || !isOnline || permission !== 'granted') return;
    const sendToken = (token: PushTokenInput): Promise<void> =>
      registerPushToken(token).catch(logRegistrationError);
    push.getDeviceToken().then(sendToken, logRegistrationError);
    return push.subscribeToTokenChange(sendToken);
  }, [push, userId, isOnline, permission]);
}

function useTapNavigation(push: PushService): void {
  const openNotification = useEffectEvent(useOpenNotification());
  // State defers the launch tap to the next commit, when the navigator accepts actions.
  const [tappedPush, setTappedPush] = useState<PushData>();

  useEffect(() => push.subscribeToTaps(setTappedPush), [push]);
  useEffect(() => {
    if (tappedPush) openNotification(tappedPush);
  }, [tappedPush]);
}

/** Registers the device, opens tapped pushes, and keeps the app icon's badge and the tray current. */
export function usePushNotifications(): void {
  const { push } = useDevice();
  const unreadCount = useUnreadNotificationCount();

  useTokenRegistration(push);
  useTapNavigation(push);
  useEffect(() => void push.setBadgeCount(unreadCount), [push, unreadCount]);
  useEffect(() => subscribeToSignOut(push.dismissAll), [push]);
}
