import type { Location, LocationKind } from '@zaure/domain/locations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocationSuggestionsQuery } from '../../api/locations';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getErrorMessage } from '../../lib/errors';
import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SkeletonGroup, SkeletonRow } from '../common/Skeletons';
import { TextButton } from '../common/TextButton';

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
  if (lga === null) return label;
  return lga === name ? `${label} in ${state}` : `${label} in ${lga}, ${state}`;
}

interface LocationSuggestionsProps {
  /** Trimmed and not empty. */
  query: string;
  areStatesIncluded: boolean;
  onSelect(location: Location): void;
}

export function LocationSuggestions({
  query,
  areStatesIncluded,
  onSelect,
}: LocationSuggestionsProps): ReactElement {
  const suggestionsQuery = useLocationSuggestionsQuery(useDebouncedValue(query));
  const locations = suggestionsQuery.data?.filter(
    (location) => areStatesIncluded || location.kind !== 'state'
  );

  if (suggestionsQuery.isPaused) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message="Connect to the internet to see suggestions."
      />
    );
  }
  if (!locations && suggestionsQuery.error) {
    return (
      <View>
        <Notice tone="danger" message={getErrorMessage(suggestionsQuery.error)} />
        <TextButton icon="refresh" label="Try again" onPress={suggestionsQuery.refetch} />
      </View>
    );
  }
  if (!locations) {
    return (
      <SkeletonGroup className="gap-4 py-2">
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </SkeletonGroup>
    );
  }
  if (locations.length === 0) {
    return <Notice tone="neutral" message="No area has that name. Try a nearby town or the LGA." />;
  }
  return (
    <View>
      {locations.map((location) => (
        <ListRow
          key={location.id}
          title={location.name}
          subtitle={describeLocation(location)}
          leading={<IconCircle icon={LOCATION_KIND_DISPLAY[location.kind].icon} />}
          onPress={() => onSelect(location)}
          className="py-2"
        />
      ))}
    </View>
  );
}
