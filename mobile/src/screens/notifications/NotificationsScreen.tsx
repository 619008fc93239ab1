import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNotificationsQuery } from '../../api/notifications';
import { CircleButton } from '../../components/common/CircleButton';
import { EmptyView } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { RowListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { NotificationListItem } from '../../components/notifications/NotificationListItem';
import { UnreadSummary } from '../../components/notifications/UnreadSummary';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useActiveMode, type AppMode } from '../../stores/preferencesStore';

const EMPTY_MESSAGES: Record<AppMode, string> = {
  tenant: 'News about your bookings, payments and saved searches will appear here.',
  owner: 'News about your listings, bookings and payouts will appear here.',
  admin: 'A ticket appears here until an admin answers it.',
};

export function NotificationsScreen(): ReactElement {
  const navigation = useNavigation();
  const mode = useActiveMode();
  const notificationsQuery = useNotificationsQuery();
  const openNotification = useOpenNotification();
  const openPreferences = (): void => navigation.navigate('PushPreferences');

  return (
    <>
      <StackHeader
        title="Notifications"
        action={
          <View className="-mr-3">
            <CircleButton
              variant="plain"
              color="navy"
              icon="settings-outline"
              label="Notification settings"
              onPress={openPreferences}
            />
          </View>
        }
      />
      <PagedList
        query={notificationsQuery}
        header={<UnreadSummary />}
        renderItem={(notification, previousNotification) => (
          <NotificationListItem
            notification={notification}
            previousNotification={previousNotification}
            onPress={() =>
              openNotification({ ...notification.payload, notificationId: notification.id })
            }
          />
        )}
        separator="none"
        skeleton={<RowListSkeleton />}
        emptyView={
          <EmptyView
            icon="notifications"
            title="No notifications yet"
            message={EMPTY_MESSAGES[mode]}
            action={{ label: 'Choose what we send', onPress: openPreferences }}
          />
        }
      />
    </>
  );
}
