import type { StaticScreenProps } from '@react-navigation/native';
import type { CalendarDate } from '@zaure/domain/calendarDates';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOwnerListingQuery } from '../../api/ownerListings';
import { AvailabilityEditor } from '../../components/availability/AvailabilityEditor';
import { ListingSwitcher } from '../../components/availability/ListingSwitcher';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';

const SKELETON_DAY_COUNT = 31;

function AvailabilitySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-[70px] rounded-card" />
      <SkeletonBlock className="my-3 h-5 w-32 self-center rounded-full" />
      <View className="flex-row flex-wrap">
        {Array.from({ length: SKELETON_DAY_COUNT }, (_, index) => (
          <View key={index} className="w-[14.28%] items-center py-2">
            <SkeletonBlock className="h-8 w-8 rounded-full" />
          </View>
        ))}
      </View>
      <SkeletonBlock className="h-11 rounded-field" />
      <SkeletonRow />
    </SkeletonGroup>
  );
}

export function AvailabilityScreen({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactElement {
  // The visible month stays when the owner switches to another listing.
  const [selectedMonth, setSelectedMonth] = useState<CalendarDate>();
  const listingQuery = useOwnerListingQuery(route.params.listingId);
  const listing = listingQuery.data;

  return (
    <>
      <StackHeader title="Availability" />
      {listing ? (
        <AvailabilityEditor
          key={listing.id}
          listingId={listing.id}
          month={selectedMonth}
          onMonthChange={setSelectedMonth}
          header={<ListingSwitcher listing={listing} />}
        />
      ) : (
        <QueryFallback query={listingQuery} skeleton={<AvailabilitySkeleton />} />
      )}
    </>
  );
}
