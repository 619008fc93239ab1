import { CommonActions, useNavigation } from '@react-navigation/native';
import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import { useState, type ReactElement } from 'react';
import { listSubmittedListings, useOwnerListingsQuery } from '../../api/ownerListings';
import { playSelectionHaptic } from '../../lib/haptics';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { ShowMoreButton } from '../common/ShowMoreButton';
import { OwnerListingRow } from '../ownerListings/OwnerListingRow';

/** Shows `listing`, and sets the screen's listingId parameter to another of the owner's listings. */
export function ListingSwitcher({ listing }: { listing: OwnerListingSummary }): ReactElement {
  const navigation = useNavigation();
  const listingsQuery = useOwnerListingsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const options = listSubmittedListings(listingsQuery);
  if (options.length <= 1 && !listingsQuery.hasNextPage) {
    return (
      <Card className="p-2">
        <OwnerListingRow listing={listing} />
      </Card>
    );
  }

  function selectListing(listingId: string): void {
    playSelectionHaptic();
    setIsSheetOpen(false);
    navigation.dispatch(CommonActions.setParams({ listingId }));
  }

  return (
    <>
      <Card className="p-2 pr-4" onPress={() => setIsSheetOpen(true)}>
        <OwnerListingRow listing={listing} trailing={<Icon name="chevron-down" size={20} />} />
      </Card>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Choose a listing">
        {options.map((option) => (
          <OwnerListingRow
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
