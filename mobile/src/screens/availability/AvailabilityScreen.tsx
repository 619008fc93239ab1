import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useOwnerListingQuery } from '../../api/ownerListings';
import { AvailabilityEditor } from '../../components/availability/AvailabilityEditor';
import { ListingSwitcher } from '../../components/availability/ListingSwitcher';
import { getMonthStart } from '../../components/calendar/MonthCalendar';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { getToday } from '../../lib/clock';

function AvailabilitySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-[70px] rounded-card" />
      <SkeletonBlock className="h-80 rounded-card" />
      <SkeletonRow />
    </SkeletonGroup>
  );
}

export function AvailabilityScreen({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactElement {
  // The visible month stays when the owner switches to another listing.
  const [month, setMonth] = useState(getMonthStart(getToday()));
  const listingQuery = useOwnerListingQuery(route.params.listingId);
  const listing = listingQuery.data;

  return (
    <>
      <StackHeader title="Availability" />
      {listing ? (
        <AvailabilityEditor
          key={listing.id}
          listingId={listing.id}
          month={month}
          onMonthChange={setMonth}
          header={<ListingSwitcher listing={listing} />}
        />
      ) : (
        <QueryFallback query={listingQuery} skeleton={<AvailabilitySkeleton />} />
      )}
    </>
  );
}
