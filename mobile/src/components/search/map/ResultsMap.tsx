import type { ListingSummary } from '@zaure/domain/listings';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSearchMapQuery } from '../../../api/search';
import { useMarkerSelection } from '../../../hooks/useMarkerSelection';
import type { MapBounds, MapViewport } from '../../../lib/mapTypes';
import { createMapArea } from '../../../lib/searchCriteria';
import { updateActiveSearch, useActiveSearch } from '../../../stores/searchStore';
import { QueryFallback } from '../../common/QueryFallback';
import { SkeletonBlock, SkeletonGroup } from '../../common/Skeletons';
import { FloatingButton } from '../FloatingButton';
import { ClusterMap } from './ClusterMap';
import { MapSearchStatus } from './MapSearchStatus';
import { SelectedListingCard } from './SelectedListingCard';

// The attribution shares a line with the "List" button, at the top of the bottom controls.
const LIST_BUTTON_HEIGHT = 44;

interface ResultsMapProps {
  loadedListings: ListingSummary[];
  onShowList(): void;
}

function MapSkeleton(): ReactElement {
  return (
    <View className="absolute inset-0 justify-center bg-surfaceSubtle">
      <SkeletonGroup className="gap-5 px-12">
        <SkeletonBlock className="ml-10 h-8 w-16 rounded-full" />
        <SkeletonBlock className="h-8 w-16 self-end rounded-full" />
        <SkeletonBlock className="h-11 w-11 self-center rounded-full" />
        <SkeletonBlock className="h-8 w-16 rounded-full" />
        <SkeletonBlock className="mr-10 h-8 w-16 self-end rounded-full" />
      </SkeletonGroup>
    </View>
  );
}

export function ResultsMap({ loadedListings, onShowList }: ResultsMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const mapQuery = useSearchMapQuery(useActiveSearch());
  const selection = useMarkerSelection(mapQuery.data?.markers ?? []);
  const [unsearchedBounds, setUnsearchedBounds] = useState<MapBounds>();
  const [controlsHeight, setControlsHeight] = useState(0);

  function handleViewportChange({ bounds }: MapViewport, isUserGesture: boolean): void {
    if (isUserGesture || unsearchedBounds) setUnsearchedBounds(bounds);
  }

  function searchWithinBounds([west, south, east, north]: MapBounds): void {
    setUnsearchedBounds(undefined);
    updateActiveSearch({ area: createMapArea({ north, south, east, west }) });
  }

  return (
    <>
      {mapQuery.data ? (
        <>
          <ClusterMap
            markers={mapQuery.data.markers}
            selectedListingId={selection.listingId}
            attributionOffset={controlsHeight - LIST_BUTTON_HEIGHT}
            onSelect={selection.selectListings}
            onViewportChange={handleViewportChange}
          />
          {unsearchedBounds ? (
            <FloatingButton
              variant="secondary"
              icon="refresh"
              label="Search this area"
              onPress={() => searchWithinBounds(unsearchedBounds)}
            />
          ) : (
            <MapSearchStatus results={mapQuery.data} isOutdated={mapQuery.isPlaceholderData} />
          )}
        </>
      ) : (
        <QueryFallback query={mapQuery} skeleton={<MapSkeleton />} />
      )}
      <View
        onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
        style={[styles.controls, { paddingBottom: insets.bottom + 12 }]}>
        <FloatingButton variant="inverse" icon="list" label="List" onPress={onShowList} />
        {selection.listingCount > 1 && (
          <View className="absolute right-4 top-0">
            <FloatingButton
              variant="secondary"
              label={`Next · ${selection.index + 1}/${selection.listingCount}`}
              onPress={selection.selectNextListing}
            />
          </View>
        )}
        {selection.listingId !== undefined && (
          <SelectedListingCard
            listingId={selection.listingId}
            loadedListing={loadedListings.find(({ id }) => id === selection.listingId)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: 12,
    paddingHorizontal: 16,
    // A drag between the controls moves the map.
    pointerEvents: 'box-none',
  },
});
