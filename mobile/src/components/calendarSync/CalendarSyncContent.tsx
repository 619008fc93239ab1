import { useNavigation } from '@react-navigation/native';
import { MAX_FEED_COUNT } from '@zaure/domain/calendarSync';
import type { ReactElement } from 'react';
import { useAvailabilitySubscription } from '../../api/availability';
import { useCalendarExportQuery, useCalendarFeedsQuery } from '../../api/calendarSync';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { QueryFallback } from '../common/QueryFallback';
import { ScrollBody } from '../common/ScrollBody';
import { CardListSkeleton } from '../common/Skeletons';
import { SubmitButton } from '../common/SubmitButton';
import { ExportSection } from './ExportSection';
import { ImportSection } from './ImportSection';

interface CalendarSyncContentProps {
  listingId: string;
  /** Scrolls with the content. */
  header: ReactElement;
}

export function CalendarSyncContent({ listingId, header }: CalendarSyncContentProps): ReactElement {
  const navigation = useNavigation();
  const feedsQuery = useCalendarFeedsQuery(listingId);
  const exportQuery = useCalendarExportQuery(listingId);
  useAvailabilitySubscription(listingId);
  useRefetchOnFocus(feedsQuery);

  const refetchCalendars = (): Promise<unknown> =>
    Promise.all([feedsQuery.refetch(), exportQuery.refetch()]);

  if (!feedsQuery.data || !exportQuery.data) {
    const { error, isPaused } = feedsQuery.data ? exportQuery : feedsQuery;
    return (
      <QueryFallback
        query={{ error, isPaused, refetch: refetchCalendars }}
        skeleton={<CardListSkeleton />}
      />
    );
  }

  const footer = feedsQuery.data.length < MAX_FEED_COUNT && (
    <SubmitButton
      icon="add"
      label="Add a calendar"
      offlineAction="add or sync calendars"
      onPress={() => navigation.navigate('CalendarFeedForm', { listingId })}
    />
  );

  return (
    <ScrollBody onRefresh={refetchCalendars} footer={footer} className="gap-6 px-6 pt-5">
      {header}
      <ImportSection listingId={listingId} feeds={feedsQuery.data} />
      <ExportSection listingId={listingId} calendarExport={exportQuery.data} />
    </ScrollBody>
  );
}
