import { SEARCH_SORTS, type SearchSort } from '@zaure/domain/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { updateActiveSearch, useActiveSearch } from '../../../stores/searchStore';
import { Chip } from '../../common/Chip';
import type { IconName } from '../../common/Icon';
import { OptionRow } from '../../common/OptionRow';
import { Sheet } from '../../common/Sheet';

type SortDisplay = Record<SearchSort, { title: string; icon: IconName }>;

const SORT_DISPLAY: SortDisplay = {
  recommended: { title: 'Recommended', icon: 'star-outline' },
  newest: { title: 'Newest', icon: 'sparkles-outline' },
  price_asc: { title: 'Lowest price', icon: 'trending-down-outline' },
  price_desc: { title: 'Highest price', icon: 'trending-up-outline' },
};

// With a position, the server orders 'recommended' by distance.
const NEARBY_SORT_DISPLAY: SortDisplay = {
  ...SORT_DISPLAY,
  recommended: { title: 'Nearest', icon: 'navigate-outline' },
};

export function SortChip(): ReactElement {
  const { area, sort: selectedSort } = useActiveSearch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortDisplay = area.filters.latitude === undefined ? SORT_DISPLAY : NEARBY_SORT_DISPLAY;
  const isDefaultSort = selectedSort === 'recommended';

  function selectSort(sort: SearchSort): void {
    setIsSheetOpen(false);
    updateActiveSearch({ sort });
  }

  return (
    <>
      <Chip
        icon="swap-vertical"
        label={isDefaultSort ? 'Sort' : sortDisplay[selectedSort].title}
        isHighlighted={!isDefaultSort}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Sort by">
        <View role="radiogroup" aria-label="Sort by" className="gap-2">
          {SEARCH_SORTS.map((sort) => (
            <OptionRow
              key={sort}
              {...sortDisplay[sort]}
              isSelected={sort === selectedSort}
              onSelect={() => selectSort(sort)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
