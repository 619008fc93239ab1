import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  CATEGORY_BY_NOTIFICATION_KIND,
  type Notification,
  type NotificationCategory,
  type NotificationContent,
  type PushPreferenceInput,
  type PushPreferences,
  type PushTokenInput,
  type UnreadNotificationCount,
} from '@zaure/domain/notifications';
import type { Page } from '@zaure/domain/pagination';
import { useEffect } from 'react';
import { showErrorToast } from '../lib/toasts';
import { useIsSignedIn } from '../stores/sessionStore';
import { sendRequest } from './httpClient';
import { usePagedQuery, type PagedQuery } from './pagination';
import { invalidateResources, queryClient } from './queryClient';
import { useConnectedSocket } from './socket';

const PUSH_PREFERENCES_KEY = ['me', 'pushPreferences'];
const PAYMENT_RESOURCES = [
  'bookings',
  'payments',
  'payouts',
  'earnings',
  'transactions',
  'dashboard',
];

/** The resources that the event behind a notification can have changed. */
const RESOURCES_BY_CATEGORY: Record<NotificationCategory, string[]> = {
  bookings: [...PAYMENT_RESOURCES, 'availability', 'listings', 'conversations'],
  payments: PAYMENT_RESOURCES,
  messages: ['conversations', 'rentalRequests'],
  listings: ['ownerListings', 'listings', 'reviews', 'availability', 'dashboard'],
  saved_searches: ['savedSearches', 'home'],
  account: ['me', 'tickets', 'payouts', 'earnings', 'reviews'],
};

export function useNotificationsQuery(): PagedQuery<Page<Notification>> {
  return usePagedQuery({
    queryKey: ['notifications', 'list'],
    url: '/notifications',
    meta: { persist: true },
  });
}

/** Zero while signed out. */
export function useUnreadNotificationCount(): number {
  const { data, isEnabled } = useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: () => sendRequest<UnreadNotificationCount>('GET', '/notifications/unread-count'),
    enabled: useIsSignedIn(),
    meta: { persist: true, isSilent: true },
  });
  return isEnabled && data ? data.unreadCount : 0;
}

export function useMarkNotificationReadMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (notificationId) => sendRequest('POST', `/notifications/${notificationId}/read`),
    onSuccess: () => invalidateResources('notifications'),
  });
}

export function useMarkAllNotificationsReadMutation(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('POST', '/notifications/read'),
    onSuccess: () => invalidateResources('notifications'),
    onError: (error) => showErrorToast(error),
  });
}

export function usePushPreferencesQuery(): UseQueryResult<PushPreferences> {
  return useQuery({
    queryKey: PUSH_PREFERENCES_KEY,
    queryFn: () => sendRequest<PushPreferences>('GET', '/me/push-preferences'),
    meta: { persist: true },
  });
}

export function useSetPushPreferenceMutation(): UseMutationResult<
  PushPreferences,
  Error,
  PushPreferenceInput
> {
  return useMutation({
    // Mutations in one scope run in order, so an earlier response cannot overwrite a later one.
    scope: { id: 'pushPreferences' },
    mutationFn: (input) =>
      sendRequest<PushPreferences>('PATCH', '/me/push-preferences', { data: input }),
    onSuccess: (preferences) => queryClient.setQueryData(PUSH_PREFERENCES_KEY, preferences),
    onError: (error) => showErrorToast(error),
  });
}

export function registerPushToken(input: PushTokenInput): Promise<void> {
  return sendRequest('POST', '/me/push-tokens', { data: input });
}

function invalidateAffectedResources({ kind }: NotificationContent): void {
  // A newer server can send a kind that this version of the app does not have.
  const resourceNames = RESOURCES_BY_CATEGORY[CATEGORY_BY_NOTIFICATION_KIND[kind]] ?? [];
  void invalidateResources('notifications', ...resourceNames);
}

/** Keeps unread counts and open screens current as notifications arrive. */
export function useNotificationSubscription(): void {
  const socket = useConnectedSocket();

  useEffect(() => {
    socket?.on('notification:created', invalidateAffectedResources);
    return () => void socket?.off('notification:created', invalidateAffectedResources);
  }, [socket]);
}
