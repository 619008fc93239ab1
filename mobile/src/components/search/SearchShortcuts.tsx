import { DEFAULT_RADIUS_KM } from '@zaure/domain/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNearbySearch } from '../../hooks/useNearbySearch';
import { NATIONWIDE_AREA, type SearchCriteria } from '../../lib/searchCriteria';
import { deleteRecentSearches, useRecentSearches } from '../../stores/searchStore';
import { AppText } from '../common/AppText';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { TextButton } from '../common/TextButton';
import { summarizeSearch } from './searchLabels';

interface SearchShortcutsProps {
  onSelect(criteria: Partial<SearchCriteria>): void;
}

/** The searches that need no typing: nearby, nationwide and recent. */
export function SearchShortcuts({ onSelect }: SearchShortcutsProps): ReactElement {
  const recentSearches = useRecentSearches();
  const { isAvailable, isLocating, searchNearby } = useNearbySearch(onSelect);

  return (
    <View>
      {isAvailable && (
        <ListRow
          title="Near me"
          subtitle={isLocating ? 'Finding where you are…' : `Places within ${DEFAULT_RADIUS_KM} km`}
          leading={<IconCircle icon="navigate" />}
          onPress={searchNearby}
          className="py-2"
        />
      )}
      <ListRow
        title={NATIONWIDE_AREA.label}
        subtitle="Every verified place"
        leading={<IconCircle icon="earth" tone="success" />}
        onPress={() => onSelect({ area: NATIONWIDE_AREA })}
        className="py-2"
      />
      {recentSearches.length > 0 && (
        <View className="flex-row items-center justify-between pt-1.5">
          <AppText role="heading" variant="subheading">
            Recent searches
          </AppText>
          <TextButton
            label="Clear"
            accessibilityLabel="Clear recent searches"
            onPress={deleteRecentSearches}
          />
        </View>
      )}
      {recentSearches.map((search) => (
        <ListRow
          key={search.area.label}
          title={search.area.label}
          maxTitleLines={1}
          subtitle={summarizeSearch(search)}
          leading={<IconCircle icon="time-outline" tone="neutral" />}
          onPress={() => onSelect(search)}
          className="py-2"
        />
      ))}
    </View>
  );
}
