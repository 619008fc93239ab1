import { useNavigation } from '@react-navigation/native';
import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { ListingStatus } from '@zaure/domain/listings';
import { useState, type ReactElement } from 'react';
import { useOwnerListingsQuery } from '../../api/ownerListings';
import { EmptyView } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { PillButton } from '../../components/common/PillButton';
import { TabHeader } from '../../components/common/TabHeader';
import { ListingActionsSheet } from '../../components/ownerListings/ListingActionsSheet';
import { LISTING_STATUS_DISPLAY } from '../../components/ownerListings/ListingStatusBadge';
import { OwnerListingCard } from '../../components/ownerListings/OwnerListingCard';
import { PhotoCardsSkeleton } from '../../components/ownerListings/PhotoCardsSkeleton';
import { StatusFilter } from '../../components/ownerListings/StatusFilter';

export function OwnerListingsScreen(): ReactElement {
  const navigation = useNavigation();
  const [status, setStatus] = useState<ListingStatus>();
  const [selectedListing, setSelectedListing] = useState<OwnerListingSummary>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listingsQuery = useOwnerListingsQuery(status);
  const hasNoListings = status === undefined && listingsQuery.data?.pages[0]?.items.length === 0;
  const openNewListing = (): void => navigation.navigate('ListingEditor', {});

  function openActions(listing: OwnerListingSummary): void {
    setSelectedListing(listing);
    setIsSheetOpen(true);
  }

  const emptyView = status ? (
    <EmptyView
      icon="funnel"
      title={`No ${LISTING_STATUS_DISPLAY[status].label.toLowerCase()} listings`}
      message="None of your listings has this status right now."
      action={{ label: 'Show all listings', onPress: () => setStatus(undefined) }}
    />
  ) : (
    <EmptyView
      icon="home"
      title="No listings yet"
      message="List an apartment, short-let or hotel room in about five minutes."
      action={{ label: 'List your place', onPress: openNewListing }}
    />
  );

  return (
    <>
      <TabHeader
        title="Listings"
        action={<PillButton isCompact icon="add" label="Add" onPress={openNewListing} />}
      />
      {!hasNoListings && <StatusFilter selectedStatus={status} onChange={setStatus} />}
      <PagedList
        key={status}
        query={listingsQuery}
        skeleton={<PhotoCardsSkeleton />}
        emptyView={emptyView}
        renderItem={(listing) => (
          <OwnerListingCard listing={listing} onOpenActions={() => openActions(listing)} />
        )}
      />
      {selectedListing && (
        <ListingActionsSheet
          key={selectedListing.id}
          listing={selectedListing}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
