import type { ListingSummary } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { useListingQuery } from '../../../api/listings';
import { useActiveSearch } from '../../../stores/searchStore';
import { Card } from '../../common/Card';
import { ErrorNotice, Notice } from '../../common/Notice';
import { SkeletonGroup, SkeletonRow } from '../../common/Skeletons';
import { ListingCardHorizontal } from '../../listings/ListingCardHorizontal';

interface SelectedListingCardProps {
  listingId: string;
  /** The listing as the list has already loaded it, which is shown without waiting. */
  loadedListing: ListingSummary | undefined;
}

export function SelectedListingCard({
  listingId,
  loadedListing,
}: SelectedListingCardProps): ReactElement {
  const { filters } = useActiveSearch();
  const { data: listing = loadedListing, error, isPaused } = useListingQuery(listingId);

  if (listing) return <ListingCardHorizontal listing={listing} stay={filters} />;
  if (isPaused) return <Notice message="Connect to the internet to see this place." />;
  if (error) return <ErrorNotice error={error} />;
  return (
    <Card>
      <SkeletonGroup className="px-4 py-9">
        <SkeletonRow />
      </SkeletonGroup>
    </Card>
  );
}
