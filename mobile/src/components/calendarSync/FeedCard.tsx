import { useNavigation } from '@react-navigation/native';
import type { CalendarFeed } from '@zaure/domain/calendarSync';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSyncFeedMutation } from '../../api/calendarSync';
import { showToast } from '../../lib/toasts';
import { useIsOnline } from '../../stores/connectionStore';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CircleButton } from '../common/CircleButton';
import { Divider } from '../common/Divider';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { BookingSummaryRow } from '../ownerBookings/BookingSummaryRow';
import { formatBlockedNights } from './feedLabels';
import { FeedRow } from './FeedRow';

interface FeedCardProps {
  listingId: string;
  feed: CalendarFeed;
  onRemove(): void;
}

function showSyncResult({ name, failureMessage }: CalendarFeed): void {
  if (failureMessage) showToast('error', `${name} did not sync.`);
  else showToast('success', `${name} is up to date.`);
}

export function FeedCard({ listingId, feed, onRemove }: FeedCardProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const syncMutation = useSyncFeedMutation(listingId);
  const syncLabel = syncMutation.isPending ? 'Syncing…' : 'Sync now';

  const removeButton = (
    <CircleButton
      variant="plain"
      color="textMuted"
      icon="trash-outline"
      label={`Remove ${feed.name}`}
      onPress={onRemove}
    />
  );

  return (
    <Card className="px-4">
      <View className="gap-3 py-3.5">
        <FeedRow feed={feed} trailing={removeButton} className="-mr-3" />
        {feed.failureMessage && (
          <Notice
            tone="danger"
            isAlert={false}
            message={`${feed.failureMessage} Its nights stay blocked.`}
          />
        )}
        {feed.conflictingBookings.length > 0 && (
          <Notice
            tone="danger"
            isAlert={false}
            message="You may be double-booked. Nothing has been cancelled. Check the other calendar, then talk to your guest."
          />
        )}
        {feed.conflictingBookings.map((booking) => (
          <BookingSummaryRow
            key={booking.id}
            booking={booking}
            onOpenBooking={(bookingId) => navigation.navigate('Booking', { bookingId })}
          />
        ))}
      </View>
      <Divider />
      <View className="flex-row items-center gap-3 py-0.5">
        <AppText variant="small" color="textMuted" className="flex-1">
          {formatBlockedNights(feed)}
        </AppText>
        <TextButton
          icon="refresh"
          label={syncLabel}
          accessibilityLabel={`${syncLabel}: ${feed.name}`}
          isDisabled={!isOnline || syncMutation.isPending}
          onPress={() => syncMutation.mutate(feed.id, { onSuccess: showSyncResult })}
        />
      </View>
    </Card>
  );
}
