import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnerListingQuery } from '../../api/ownerListings';
import { AvailabilityEditor } from '../../components/availability/AvailabilityEditor';
import { ListingSwitcher } from '../../components/availability/ListingSwitcher';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';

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
  const navigation = useNavigation();
  const listingQuery = useOwnerListingQuery(route.params.listingId);
  const listing = listingQuery.data;

  function switchListing(listingId: string): void {
    navigation.dispatch(CommonActions.setParams({ listingId }));
  }

  return (
    <>
      <StackHeader title="Availability" />
      {listing ? (
        <AvailabilityEditor
          key={listing.id}
          listingId={listing.id}
          header={<ListingSwitcher listing={listing} onChange={switchListing} />}
        />
      ) : (
        <QueryFallback query={listingQuery} skeleton={<AvailabilitySkeleton />} />
      )}
    </>
  );
}
