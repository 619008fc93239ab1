import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { canSyncCalendar } from '@zaure/domain/calendarSync';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOwnerListingQuery } from '../../api/ownerListings';
import { ListingSwitcher } from '../../components/availability/ListingSwitcher';
import { CalendarSyncContent } from '../../components/calendarSync/CalendarSyncContent';
import { EmptyView } from '../../components/common/EmptyView';
import { QueryFallback } from '../../components/common/QueryFallback';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';

export function CalendarSyncScreen({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactElement {
  return (
    <>
      <StackHeader title="Calendar sync" />
      <CalendarSyncBody key={route.params.listingId} listingId={route.params.listingId} />
    </>
  );
}

function CalendarSyncBody({ listingId }: { listingId: string }): ReactElement {
  const navigation = useNavigation();
  const listingQuery = useOwnerListingQuery(listingId);
  const listing = listingQuery.data;
  if (!listing) return <QueryFallback query={listingQuery} skeleton={<CardListSkeleton />} />;

  const header = <ListingSwitcher listing={listing} />;
  if (canSyncCalendar(listing)) {
    return <CalendarSyncContent listingId={listingId} header={header} />;
  }

  return (
    <>
      <View className="px-6 pt-5">{header}</View>
      <EmptyView
        icon="bed"
        title="Sync is for one room"
        message={`This listing has ${listing.roomCount} rooms, and a calendar link cannot say how many are taken. Block its nights yourself instead.`}
        action={{
          label: 'Open availability',
          onPress: () => navigation.navigate('Availability', { listingId }, { pop: true }),
        }}
      />
    </>
  );
}
