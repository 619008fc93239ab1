import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCalendarFeedsQuery } from '../../api/calendarSync';
import { Divider } from '../common/Divider';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { SkeletonGroup, SkeletonRow } from '../common/Skeletons';
import { FeedRow } from './FeedRow';

/** The rows under the availability calendar. Each opens the calendar sync screen. */
export function CalendarSyncRows({ listingId }: { listingId: string }): ReactElement {
  const navigation = useNavigation();
  const { data: feeds = [], isLoading } = useCalendarFeedsQuery(listingId);
  const openCalendarSync = (): void => navigation.navigate('CalendarSync', { listingId });

  if (isLoading) {
    return (
      <SkeletonGroup className="pt-4">
        <SkeletonRow />
      </SkeletonGroup>
    );
  }
  return (
    <>
      <Divider />
      {feeds.map((feed) => (
        <FeedRow key={feed.id} feed={feed} onPress={openCalendarSync} />
      ))}
      {feeds.length === 0 && (
        <ListRow
          title="Sync other calendars"
          subtitle="Avoid double bookings"
          leading={<IconCircle icon="sync-outline" />}
          onPress={openCalendarSync}
        />
      )}
    </>
  );
}
