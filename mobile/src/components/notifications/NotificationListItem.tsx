import { formatLagosTime, getLagosDate } from '@zaure/domain/calendarDates';
import type { Notification } from '@zaure/domain/notifications';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatRelativeDay } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { getNotificationIcon } from './notificationIcons';

interface NotificationListItemProps {
  notification: Notification;
  /** The row above. A day heading precedes the first row of each day. */
  previousNotification: Notification | undefined;
  onPress(): void;
}

function ReadIndicator({ isRead }: { isRead: boolean }): ReactElement {
  if (isRead) return <View className="w-2.5" />;
  return <View role="img" aria-label="Unread" className="h-2.5 w-2.5 rounded-full bg-brand" />;
}

export function NotificationListItem({
  notification,
  previousNotification,
  onPress,
}: NotificationListItemProps): ReactElement {
  const { kind, payload, createdAt, readAt } = notification;
  const isFirstOfDay =
    !previousNotification ||
    getLagosDate(previousNotification.createdAt) !== getLagosDate(createdAt);

  return (
    <View>
      {isFirstOfDay && (
        <AppText
          role="heading"
          variant="subheading"
          className={clsx('pb-1', previousNotification && 'pt-4')}>
          {formatRelativeDay(createdAt)}
        </AppText>
      )}
      <ListRow
        title={payload.title}
        subtitle={payload.body}
        leading={
          <View className="self-start">
            <IconCircle {...getNotificationIcon(kind)} />
          </View>
        }
        trailing={<ReadIndicator isRead={readAt !== null} />}
        onPress={onPress}
        className="py-3">
        <AppText variant="caption" color="textMuted" className="pt-1">
          {formatLagosTime(createdAt, 'h:mm a')}
        </AppText>
      </ListRow>
    </View>
  );
}
