import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { ListingSummary } from '@zaure/domain/listings';
import { useState, type ReactElement } from 'react';
import { useOwnerListingsQuery } from '../../api/ownerListings';
import { listLoadedItems } from '../../api/pagination';
import { Card } from '../common/Card';
import { CircleButton } from '../common/CircleButton';
import { FieldLayout } from '../common/FieldLayout';
import { Notice } from '../common/Notice';
import { SectionFallback } from '../common/SectionFallback';
import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';
import { ShowMoreButton } from '../common/ShowMoreButton';
import { SkeletonList, SkeletonRow } from '../common/Skeletons';
import { ListingCardPrice } from '../listings/ListingCardPrice';
import { ListingRow } from '../listings/ListingRow';

const LABEL = 'Listing (optional)';

function ListingOptionsSkeleton(): ReactElement {
  return (
    <SkeletonList itemCount={2} className="gap-6">
      <SkeletonRow />
    </SkeletonList>
  );
}

type VerifiedListing = OwnerListingSummary &
  Pick<ListingSummary, 'title' | 'type' | 'location' | 'priceKobo' | 'priceUnit'>;

function isVerified(listing: OwnerListingSummary): listing is VerifiedListing {
  return listing.status === 'verified';
}

interface LinkedListingFieldProps {
  listingId: string | null;
  error: string | undefined;
  onChange(listingId: string | null): void;
}

/** Chooses at most one of the owner's verified listings. */
export function LinkedListingField({
  listingId,
  error,
  onChange,
}: LinkedListingFieldProps): ReactElement {
  const listingsQuery = useOwnerListingsQuery('verified');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Kept in state, so a listing that has since left the verified list can still be removed.
  const [selectedListing, setSelectedListing] = useState<VerifiedListing>();
  const listings = listingsQuery.data && listLoadedItems(listingsQuery.data).filter(isVerified);

  function selectListing(listing: VerifiedListing): void {
    setIsSheetOpen(false);
    setSelectedListing(listing);
    onChange(listing.id);
  }

  if (listingId === null && listings?.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="home-outline"
        message="Once you have a verified listing, you can add it here for the tenant to book."
      />
    );
  }
  return (
    <>
      {selectedListing?.id === listingId ? (
        <FieldLayout label={LABEL} error={error}>
          <Card className="p-2">
            <ListingRow
              isLarge
              listing={selectedListing}
              trailing={
                <CircleButton
                  variant="plain"
                  icon="close"
                  label="Remove the listing"
                  onPress={() => onChange(null)}
                />
              }>
              <ListingCardPrice listing={selectedListing} />
            </ListingRow>
          </Card>
        </FieldLayout>
      ) : (
        <SelectField
          label={LABEL}
          icon="home-outline"
          valueText={undefined}
          placeholder="Add one of your listings"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Add a listing">
        {!listings && (
          <SectionFallback
            query={listingsQuery}
            subject="Your listings"
            skeleton={<ListingOptionsSkeleton />}
          />
        )}
        {listings?.map((listing) => (
          <ListingRow
            key={listing.id}
            isLarge
            listing={listing}
            onPress={() => selectListing(listing)}>
            <ListingCardPrice listing={listing} />
          </ListingRow>
        ))}
        <ShowMoreButton query={listingsQuery} />
      </Sheet>
    </>
  );
}
