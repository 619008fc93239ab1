import { LISTING_TYPES } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useOpenSearch } from '../../../hooks/useOpenSearch';
import { Chip } from '../../common/Chip';
import { LISTING_TYPE_DISPLAY } from '../../listings/listingLabels';

export function ListingTypeChips(): ReactElement {
  const openSearch = useOpenSearch();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="grow gap-2 px-6 pb-2.5 pt-4">
      {LISTING_TYPES.map((type) => (
        <Chip
          key={type}
          icon={LISTING_TYPE_DISPLAY[type].icon}
          label={`${LISTING_TYPE_DISPLAY[type].label}s`}
          onPress={() => openSearch({ filters: { type } })}
          className="grow !px-2"
        />
      ))}
    </ScrollView>
  );
}
