import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUnreadNotificationCount } from '../../api/notifications';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { CircleButton, type CircleButtonVariant } from '../common/CircleButton';

export function NotificationBell({ variant }: { variant?: CircleButtonVariant }): ReactElement {
  const navigation = useNavigation();
  const runSignedIn = useSignInGuard();
  const unreadCount = useUnreadNotificationCount();

  return (
    <CircleButton
      variant={variant}
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => runSignedIn(() => navigation.navigate('Notifications'))}
    />
  );
}
