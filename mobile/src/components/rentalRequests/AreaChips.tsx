import type { Location } from '@zaure/domain/locations';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useRentalDemandQuery } from '../../api/rentalRequests';
import { Chip } from '../common/Chip';
import { LocationSheet } from '../locations/LocationSheet';

interface AreaChipsProps {
  /** Undefined selects every area. */
  selectedId: number | undefined;
  onChange(locationId: number | undefined): void;
}

/** The LGAs of the owner's listings, then the areas that the owner has added. */
export function AreaChips({ selectedId, onChange }: AreaChipsProps): ReactElement {
  const ownLgas = useRentalDemandQuery().data?.lgas.map((lga) => lga.location) ?? [];
  const [addedAreas, setAddedAreas] = useState<Location[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const namesById = new Map([...ownLgas, ...addedAreas].map(({ id, name }) => [id, name]));

  function addArea(area: Location): void {
    setAddedAreas([...addedAreas, area]);
    onChange(area.id);
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-6 pb-1.5 pt-4">
        <Chip
          label="All"
          isSelected={selectedId === undefined}
          onPress={() => onChange(undefined)}
          className="min-w-14"
        />
        {[...namesById].map(([id, name]) => (
          <Chip
            key={id}
            label={name}
            icon={id === selectedId ? 'checkmark' : undefined}
            isSelected={id === selectedId}
            onPress={() => onChange(id === selectedId ? undefined : id)}
          />
        ))}
        <Chip icon="add" label="Choose LGA" onPress={() => setIsSheetOpen(true)} />
      </ScrollView>
      <LocationSheet
        title="Choose an LGA or area"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={addArea}
      />
    </View>
  );
}
