import type { Location, LocationKind } from '@zaure/domain/locations';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocationSuggestionsQuery } from '../../api/locations';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SectionFallback } from '../common/SectionFallback';
import { SkeletonList, SkeletonRow } from '../common/Skeletons';

const LOCATION_KIND_DISPLAY: Record<LocationKind, { label: string; icon: IconName }> = {
  state: { label: 'State', icon: 'earth-outline' },
  lga: { label: 'LGA', icon: 'map-outline' },
  city: { label: 'City', icon: 'business-outline' },
  town: { label: 'Town', icon: 'home-outline' },
  neighbourhood: { label: 'Area', icon: 'location-outline' },
};

/** "Area in Eti-Osa, Lagos", "LGA in Lagos" or "State". */
function describeLocation({ name, kind, lga, state }: Location): string {
  const { label } = LOCATION_KIND_DISPLAY[kind];
  if (lga === null || (kind === 'city' && name === state)) return label;
  // A city spans several LGAs.
  const isLgaOmitted = lga === name || kind === 'city';
  return isLgaOmitted ? `${label} in ${state}` : `${label} in ${lga}, ${state}`;
}

function SuggestionsSkeleton(): ReactElement {
  return (
    <SkeletonList itemCount={3} className="gap-4 py-2">
      <SkeletonRow />
    </SkeletonList>
  );
}

interface LocationSuggestionsProps {
  /** An empty query suggests the locations with the most listings. */
  query: string;
  /** Includes whole states, and shows the number of listings in each location. */
  isForSearch?: boolean;
  onSelect(location: Location): void;
}

export function LocationSuggestions({
  query,
  isForSearch = false,
  onSelect,
}: LocationSuggestionsProps): ReactElement | null {
  const debouncedQuery = useDebouncedValue(query);
  const suggestionsQuery = useLocationSuggestionsQuery(debouncedQuery);
  const isOutdated = debouncedQuery !== query || suggestionsQuery.isPlaceholderData;
  const locations = suggestionsQuery.data?.filter(
    (location) => isForSearch || location.kind !== 'state'
  );

  if (query === '' && !locations?.length) return null;
  if (!locations || suggestionsQuery.isPaused || (locations.length === 0 && isOutdated)) {
    return (
      <SectionFallback
        query={suggestionsQuery}
        subject="Suggestions"
        skeleton={<SuggestionsSkeleton />}
      />
    );
  }
  if (locations.length === 0) {
    return <Notice tone="neutral" message="No area has that name. Try a nearby town or the LGA." />;
  }
  return (
    <View>
      {query === '' && (
        <AppText role="heading" variant="subheading" className="pb-1.5 pt-4">
          Popular areas
        </AppText>
      )}
      {locations.map((location) => (
        <ListRow
          key={location.id}
          title={location.name}
          subtitle={describeLocation(location)}
          leading={<IconCircle icon={LOCATION_KIND_DISPLAY[location.kind].icon} />}
          trailing={
            isForSearch &&
            location.listingCount > 0 && (
              <AppText variant="caption" color="textMuted">
                {formatCount(location.listingCount, 'place')}
              </AppText>
            )
          }
          onPress={() => onSelect(location)}
          className="py-2"
        />
      ))}
    </View>
  );
}
