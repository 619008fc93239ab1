import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { ListingSummary } from '@zaure/domain/listings';
import { useState, type ReactElement } from 'react';
import { useOwnerListingsQuery } from '../../api/ownerListings';
import { listLoadedItems } from '../../api/pagination';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { ShowMoreButton } from '../common/ShowMoreButton';
import { ListingRow } from '../listings/ListingRow';

type SubmittedListing = OwnerListingSummary & Pick<ListingSummary, 'title' | 'type' | 'location'>;

function isSubmitted(listing: OwnerListingSummary): listing is SubmittedListing {
  return listing.status !== 'draft';
}

interface ListingSwitcherProps {
  listing: OwnerListingSummary;
  onChange(listingId: string): void;
}

export function ListingSwitcher({ listing, onChange }: ListingSwitcherProps): ReactElement | null {
  const listingsQuery = useOwnerListingsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isSubmitted(listing)) return null;

  const options = listLoadedItems(listingsQuery.data).filter(isSubmitted);
  if (options.length <= 1 && !listingsQuery.hasNextPage) {
    return (
      <Card className="p-2">
        <ListingRow listing={listing} />
      </Card>
    );
  }

  function selectListing(listingId: string): void {
    setIsSheetOpen(false);
    onChange(listingId);
  }

  return (
    <>
      <Card className="p-2 pr-4" onPress={() => setIsSheetOpen(true)}>
        <ListingRow listing={listing} trailing={<Icon name="chevron-down" size={20} />} />
      </Card>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Choose a listing">
        {options.map((option) => (
          <ListingRow
            key={option.id}
            listing={option}
            trailing={option.id === listing.id && <Icon name="checkmark-circle" color="brand" />}
            onPress={() => selectListing(option.id)}
          />
        ))}
        <ShowMoreButton query={listingsQuery} />
      </Sheet>
    </>
  );
}
