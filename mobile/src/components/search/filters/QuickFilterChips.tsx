import type { Amenity } from '@zaure/domain/listings';
import { useState, type ComponentType, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { updateActiveSearch, useActiveSearch } from '../../../stores/searchStore';
import { Chip } from '../../common/Chip';
import { invertAmenitySelection } from '../../listings/AmenitiesField';
import { AMENITY_DISPLAY } from '../../listings/listingLabels';
import { CONSTANT_POWER_LABEL } from '../../livingConditions/powerLabels';
import {
  findBedroomsLabel,
  findDatesLabel,
  findGuestsLabel,
  findPriceLabel,
  findTypeLabel,
} from '../searchLabels';
import { DatesFilter } from './DatesFilter';
import { BedroomsFilter, GuestsFilter } from './FeatureFilters';
import type { FilterFieldProps } from './filterForm';
import { FilterSheet } from './FilterSheet';
import { PriceFilter } from './PriceFilter';
import { SortChip } from './SortChip';
import { TypeFilter } from './TypeFilter';

const QUICK_AMENITIES: Amenity[] = ['generator', 'wifi', 'security', 'pool'];

interface SheetChipProps {
  title: string;
  /** Replaces the title on the chip while the filter is in use. */
  valueLabel: string | undefined;
  Fields: ComponentType<FilterFieldProps>;
}

function SheetChip({ title, valueLabel, Fields }: SheetChipProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        label={valueLabel ?? title}
        isHighlighted={valueLabel !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <FilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        Fields={Fields}
      />
    </>
  );
}

export function QuickFilterChips(): ReactElement {
  const { filters } = useActiveSearch();
  const selectedAmenities = filters.amenities ?? [];

  function handleAmenityPress(amenity: Amenity): void {
    const amenities = invertAmenitySelection(selectedAmenities, amenity);
    updateActiveSearch({
      filters: { ...filters, amenities: amenities.length > 0 ? amenities : undefined },
    });
  }

  function handlePowerPress(): void {
    const hasConstantPower = filters.hasConstantPower ? undefined : true;
    updateActiveSearch({ filters: { ...filters, hasConstantPower } });
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 pb-2 pt-0.5">
        <SortChip />
        <SheetChip title="Dates" valueLabel={findDatesLabel(filters)} Fields={DatesFilter} />
        <SheetChip title="Type" valueLabel={findTypeLabel(filters)} Fields={TypeFilter} />
        <SheetChip title="Budget" valueLabel={findPriceLabel(filters)} Fields={PriceFilter} />
        <Chip
          label={CONSTANT_POWER_LABEL}
          icon={filters.hasConstantPower ? 'flash' : 'flash-outline'}
          isSelected={filters.hasConstantPower ?? false}
          onPress={handlePowerPress}
        />
        <SheetChip
          title="Bedrooms"
          valueLabel={findBedroomsLabel(filters)}
          Fields={BedroomsFilter}
        />
        <SheetChip title="Guests" valueLabel={findGuestsLabel(filters)} Fields={GuestsFilter} />
        {QUICK_AMENITIES.map((amenity) => (
          <Chip
            key={amenity}
            {...AMENITY_DISPLAY[amenity]}
            isSelected={selectedAmenities.includes(amenity)}
            onPress={() => handleAmenityPress(amenity)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
