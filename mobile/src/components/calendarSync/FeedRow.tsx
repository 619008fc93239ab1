import type { CalendarFeed } from '@zaure/domain/calendarSync';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { AppText } from '../common/AppText';
import { IconCircle } from '../common/IconCircle';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { formatSyncTime } from './feedLabels';

const SYNC_TIME_UPDATE_INTERVAL_MS = 30_000;

interface FeedRowProps extends Pick<ListRowProps, 'trailing' | 'onPress' | 'className'> {
  feed: CalendarFeed;
}

function findProblemLabel({
  conflictingBookings,
  failureMessage,
}: CalendarFeed): string | undefined {
  if (conflictingBookings.length > 0) {
    return `Clashes with ${formatCount(conflictingBookings.length, 'booking')}`;
  }
  return failureMessage ? 'Not syncing' : undefined;
}

export function FeedRow({ feed, ...rowProps }: FeedRowProps): ReactElement {
  useCurrentTime(SYNC_TIME_UPDATE_INTERVAL_MS);
  const problemLabel = findProblemLabel(feed);

  return (
    <ListRow
      {...rowProps}
      title={feed.name}
      maxTitleLines={2}
      subtitle={`${feed.failureMessage ? 'Last synced' : 'Synced'} ${formatSyncTime(feed.syncedAt)}`}
      leading={
        problemLabel ? (
          <IconCircle icon="alert-circle-outline" tone="danger" />
        ) : (
          <IconCircle icon="sync-outline" tone="warning" />
        )
      }>
      {problemLabel && (
        <AppText variant="small" weight="bold" color="danger">
          {problemLabel}
        </AppText>
      )}
    </ListRow>
  );
}
