import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { isCalendarDate, type CalendarDate } from '@zaure/domain/calendarDates';
import type { ReactElement } from 'react';
import { useListingQuery } from '../../api/listings';
import { EmptyView } from '../../components/common/EmptyView';
import { QueryFallback } from '../../components/common/QueryFallback';
import { StackHeader } from '../../components/common/StackHeader';
import { ListingContent } from '../../components/listing/ListingContent';
import { ListingSkeleton } from '../../components/listing/ListingSkeleton';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getToday } from '../../lib/clock';
import { hasErrorCode } from '../../lib/errors';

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

function UnlistedView(): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <StackHeader title="Listing" />
      <EmptyView
        icon="eye-off"
        title="This place is not listed"
        message="Its owner may have paused it, or we may be checking a change to it."
        action={{ label: 'Keep looking', onPress: navigation.goBack }}
      />
    </>
  );
}

export function ListingScreen({ route }: ListingScreenProps): ReactElement {
  const { listingId, startDate, endDate, guestCount } = route.params;
  const listingQuery = useListingQuery(listingId);
  useRefetchOnFocus(listingQuery);

  // The server returns a draft, which can lack any field, to its owner.
  if (hasErrorCode(listingQuery.error, 'not_found') || listingQuery.data?.status === 'draft') {
    return <UnlistedView />;
  }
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
