import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccountListingsQuery } from '../../api/adminAccounts';
import { EmptyView } from '../../components/common/EmptyView';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { PhotoImage } from '../../components/common/PhotoImage';
import { RowListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { formatListingSubtitle } from '../../components/listings/listingLabels';
import { formatListingTitle } from '../../components/ownerListings/draftLabels';
import { ListingStatusBadge } from '../../components/ownerListings/ListingStatusBadge';

function AccountListingRow({ listing }: { listing: OwnerListingSummary }): ReactElement {
  const navigation = useNavigation();
  const routeName = listing.status === 'pending' ? 'Verification' : 'Listing';
  const openListing = (): void => navigation.navigate(routeName, { listingId: listing.id });

  return (
    <ListRow
      title={formatListingTitle(listing)}
      maxTitleLines={2}
      subtitle={formatListingSubtitle(listing)}
      leading={
        <PhotoImage
          photo={listing.coverPhoto}
          variant="thumbnail"
          className="h-[76px] w-[76px] rounded-field"
        />
      }
      // Only its owner can open a draft.
      onPress={listing.status === 'draft' ? undefined : openListing}
      className="py-3">
      <View className="flex-row pt-1">
        <ListingStatusBadge status={listing.status} />
      </View>
    </ListRow>
  );
}

export function AccountListingsScreen({
  route,
}: StaticScreenProps<{ userId: string }>): ReactElement {
  const listingsQuery = useAccountListingsQuery(route.params.userId);

  return (
    <>
      <StackHeader title="Listings" />
      <PagedList
        query={listingsQuery}
        separator="divider"
        skeleton={<RowListSkeleton />}
        renderItem={(listing) => <AccountListingRow listing={listing} />}
        emptyView={
          <EmptyView icon="home" title="No listings" message="This owner has no listings now." />
        }
      />
    </>
  );
}
