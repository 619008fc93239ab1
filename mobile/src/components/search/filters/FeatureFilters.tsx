import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldLayout } from '../../common/FieldLayout';
import { SegmentedControl } from '../../common/SegmentedControl';
import { StepperRow } from '../../common/StepperRow';
import { AmenitiesField } from '../../listings/AmenitiesField';
import { FurnishingField } from '../../listings/FurnishingField';
import type { FilterFieldProps } from './filterForm';

const MAX_GUEST_COUNT = 20;
const BEDROOM_LABELS: Record<string, string> = { 0: 'Any', 1: '1+', 2: '2+', 3: '3+', 4: '4+' };

export function FurnishingFilter({ control }: FilterFieldProps): ReactElement {
  const { field } = useController({ control, name: 'furnishing' });

  return <FurnishingField value={field.value} onChange={field.onChange} />;
}

export function BedroomsFilter({ control }: FilterFieldProps): ReactElement {
  const { field } = useController({ control, name: 'minBedroomCount' });

  return (
    <FieldLayout label="Number of bedrooms">
      <SegmentedControl
        label="Number of bedrooms"
        options={Object.keys(BEDROOM_LABELS)}
        optionLabels={BEDROOM_LABELS}
        value={String(field.value)}
        onChange={(option) => field.onChange(Number(option))}
      />
    </FieldLayout>
  );
}

export function GuestsFilter({ control }: FilterFieldProps): ReactElement {
  const { field } = useController({ control, name: 'guestCount' });

  return (
    <StepperRow
      title="Guests"
      subtitle="Everyone who will stay"
      value={field.value}
      min={1}
      max={MAX_GUEST_COUNT}
      onChange={field.onChange}
    />
  );
}

export function AmenitiesFilter({ control }: FilterFieldProps): ReactElement {
  const { field } = useController({ control, name: 'amenities' });

  return <AmenitiesField value={field.value} onChange={field.onChange} />;
}
