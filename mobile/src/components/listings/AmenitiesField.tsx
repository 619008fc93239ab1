import { AMENITIES, type Amenity } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../common/Chip';
import { FieldLayout } from '../common/FieldLayout';
import { AMENITY_DISPLAY } from './listingLabels';

/** Adds or removes `amenity`. The result is in the order of AMENITIES. */
export function invertAmenitySelection(selection: Amenity[], amenity: Amenity): Amenity[] {
  if (selection.includes(amenity)) return selection.filter((selected) => selected !== amenity);
  return AMENITIES.filter((candidate) => candidate === amenity || selection.includes(candidate));
}

interface AmenitiesFieldProps {
  value: Amenity[];
  onChange(amenities: Amenity[]): void;
}

export function AmenitiesField({ value, onChange }: AmenitiesFieldProps): ReactElement {
  return (
    <FieldLayout label="Amenities">
      <View className="flex-row flex-wrap gap-2">
        {AMENITIES.map((amenity) => (
          <Chip
            key={amenity}
            {...AMENITY_DISPLAY[amenity]}
            isSelected={value.includes(amenity)}
            onPress={() => onChange(invertAmenitySelection(value, amenity))}
          />
        ))}
      </View>
    </FieldLayout>
  );
}
