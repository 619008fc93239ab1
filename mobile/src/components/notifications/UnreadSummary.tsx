import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  useMarkAllNotificationsReadMutation,
  useUnreadNotificationCount,
} from '../../api/notifications';
import { useIsOnline } from '../../stores/connectionStore';
import { AppText } from '../common/AppText';
import { OfflineHint } from '../common/OfflineHint';
import { TextButton } from '../common/TextButton';

export function UnreadSummary(): ReactElement | null {
  const isOnline = useIsOnline();
  const unreadCount = useUnreadNotificationCount();
  const markAllMutation = useMarkAllNotificationsReadMutation();
  if (unreadCount === 0) return null;

  return (
    <View className="gap-2 pb-4">
      <View className="flex-row items-center gap-3 rounded-field bg-brandTint px-4">
        <AppText variant="small" weight="bold" className="flex-1">
          {unreadCount > 99 ? '99+' : unreadCount} unread
        </AppText>
        <TextButton
          icon="checkmark-done"
          label="Mark all as read"
          isDisabled={!isOnline || markAllMutation.isPending}
          onPress={markAllMutation.mutate}
        />
      </View>
      <OfflineHint action="mark them as read" />
    </View>
  );
}
