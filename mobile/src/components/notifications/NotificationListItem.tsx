import type { Notification } from '@zaure/domain/notifications';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { preventBreakAfterNumbers } from '../../lib/noBreakText';
import { formatTimeOfDay } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { DayHeading } from '../common/DayHeading';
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

  return (
    <View>
      <DayHeading instant={createdAt} previousInstant={previousNotification?.createdAt} />
      <ListRow
        title={payload.title}
        subtitle={preventBreakAfterNumbers(payload.body)}
        leading={
          <View className="self-start">
            <IconCircle {...getNotificationIcon(kind)} />
          </View>
        }
        trailing={<ReadIndicator isRead={readAt !== null} />}
        onPress={onPress}
        className="py-3">
        <AppText variant="caption" color="textMuted" className="pt-1">
          {formatTimeOfDay(createdAt)}
        </AppText>
      </ListRow>
    </View>
  );
}
