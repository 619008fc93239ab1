import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useActiveSearch } from '../../../stores/searchStore';
import { CircleButton } from '../../common/CircleButton';
import { listFilterLabels } from '../searchLabels';
import { CollapsedDatesFilter } from './DatesFilter';
import {
  AmenitiesFilter,
  BedroomsFilter,
  FurnishingFilter,
  GuestsFilter,
  PowerFilter,
} from './FeatureFilters';
import type { FilterFieldProps } from './filterForm';
import { FilterSheet } from './FilterSheet';
import { PriceFilter } from './PriceFilter';
import { TypeFilter } from './TypeFilter';

function AllFilters({ control }: FilterFieldProps): ReactElement {
  return (
    <View className="gap-5">
      <TypeFilter control={control} />
      <PriceFilter control={control} />
      <PowerFilter control={control} />
      <FurnishingFilter control={control} />
      <CollapsedDatesFilter control={control} />
      <GuestsFilter control={control} />
      <BedroomsFilter control={control} />
      <AmenitiesFilter control={control} />
    </View>
  );
}

/** Shows how many filters are in use, and opens the sheet with all of them. */
export function FiltersButton(): ReactElement {
  const filterCount = listFilterLabels(useActiveSearch().filters).length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <CircleButton
        variant="floating"
        icon="options-outline"
        label={filterCount > 0 ? `Filters, ${filterCount} in use` : 'Filters'}
        badgeCount={filterCount}
        badgeColor="brandSolid"
        onPress={() => setIsSheetOpen(true)}
      />
      <FilterSheet
        isFullHeight
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Filters"
        Fields={AllFilters}
      />
    </>
  );
}
