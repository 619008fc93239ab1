import type { StaticScreenProps } from '@react-navigation/native';
import { isCalendarDate, type CalendarDate } from '@zaure/domain/calendarDates';
import type { ReactElement } from 'react';
import { useListingQuery } from '../../api/listings';
import { QueryFallback } from '../../components/common/QueryFallback';
import { StackHeader } from '../../components/common/StackHeader';
import { ListingContent } from '../../components/listing/ListingContent';
import { ListingSkeleton } from '../../components/listing/ListingSkeleton';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getToday } from '../../lib/clock';

type ListingScreenProps = StaticScreenProps<{
  listingId: string;
  startDate?: CalendarDate;
  endDate?: CalendarDate;
  guestCount?: number;
}>;

/** A link or an old search can carry a malformed or past date. */
function parseDateParam(text = ''): CalendarDate | undefined {
  return isCalendarDate(text) && text >= getToday() ? text : undefined;
}

export function ListingScreen({ route }: ListingScreenProps): ReactElement {
  const { listingId, startDate, endDate, guestCount } = route.params;
  const listingQuery = useListingQuery(listingId);
  useRefetchOnFocus(listingQuery);

  if (listingQuery.data === undefined) {
    return (
      <>
        {!listingQuery.isLoading && <StackHeader title="Listing" />}
        <QueryFallback query={listingQuery} skeleton={<ListingSkeleton />} />
      </>
    );
  }
  return (
    <ListingContent
      key={listingId}
      listing={listingQuery.data}
      initialDates={{ startDate: parseDateParam(startDate), endDate: parseDateParam(endDate) }}
      guestCount={guestCount}
    />
  );
}
