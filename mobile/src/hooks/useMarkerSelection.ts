import type { ListingMarker } from '@zaure/domain/searchMap';
import { useState } from 'react';
import { playSelectionHaptic } from '../lib/haptics';

interface MarkerSelection {
  /** The listing whose card is shown. */
  listingId: string | undefined;
  index: number;
  listingCount: number;
  selectListings(listingIds: string[]): void;
  selectNextListing(): void;
}

/** Steps through the listings at one point of the map. Ids that left `markers` are ignored. */
export function useMarkerSelection(markers: ListingMarker[]): MarkerSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const selectedMarkers = markers.filter((marker) => selectedIds.includes(marker.id));
  const index = requestedIndex < selectedMarkers.length ? requestedIndex : 0;

  function selectListings(listingIds: string[]): void {
    if (listingIds.length > 0) playSelectionHaptic();
    setSelectedIds(listingIds);
    setRequestedIndex(0);
  }

  return {
    listingId: selectedMarkers[index]?.id,
    index,
    listingCount: selectedMarkers.length,
    selectListings,
    selectNextListing: () => setRequestedIndex(index + 1),
  };
}
