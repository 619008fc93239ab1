import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAccountListingsQuery } from '../../api/adminAccounts';
import { AdminListingCard } from '../../components/admin/AdminListingCard';
import { EmptyView } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { StackHeader } from '../../components/common/StackHeader';
import { PhotoCardsSkeleton } from '../../components/ownerListings/PhotoCardsSkeleton';

export function AccountListingsScreen({
  route,
}: StaticScreenProps<{ userId: string }>): ReactElement {
  const listingsQuery = useAccountListingsQuery(route.params.userId);

  return (
    <>
      <StackHeader title="Listings" />
      <PagedList
        query={listingsQuery}
        skeleton={<PhotoCardsSkeleton />}
        renderItem={(listing) => <AdminListingCard key={listing.id} listing={listing} />}
        emptyView={
          <EmptyView icon="home" title="No listings" message="This owner has no listings now." />
        }
      />
    </>
  );
}
