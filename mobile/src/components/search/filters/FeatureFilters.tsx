import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldLayout } from '../../common/FieldLayout';
import { IconCard } from '../../common/IconCard';
import { SegmentedControl } from '../../common/SegmentedControl';
import { StepperRow } from '../../common/StepperRow';
import { Toggle } from '../../common/Toggle';
import { AmenitiesField } from '../../listings/AmenitiesField';
import { FurnishingField } from '../../listings/FurnishingField';
import { CONSTANT_POWER_LABEL } from '../../livingConditions/powerLabels';
import type { FilterFieldProps } from './filterForm';

const MAX_FILTER_GUEST_COUNT = 20;
const BEDROOM_LABELS: Record<string, string> = { 0: 'Any', 1: '1+', 2: '2+', 3: '3+', 4: '4+' };

export function FurnishingFilter({ control }: FilterFieldProps): ReactElement {
  const { field } = useController({ control, name: 'furnishing' });

  return <FurnishingField value={field.value} onChange={field.onChange} />;
}

export function PowerFilter({ control }: FilterFieldProps): ReactElement {
  const { field } = useController({ control, name: 'hasConstantPower' });

  return (
    <IconCard
      icon="flash-outline"
      tone="warning"
      title={CONSTANT_POWER_LABEL}
      subtitle="Grid and backup together"
      trailing={
        <Toggle label={CONSTANT_POWER_LABEL} isOn={field.value} onChange={field.onChange} />
      }
    />
  );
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
      max={MAX_FILTER_GUEST_COUNT}
      onChange={field.onChange}
    />
  );
}

export function AmenitiesFilter({ control }: FilterFieldProps): ReactElement {
  const { field } = useController({ control, name: 'amenities' });

  return <AmenitiesField value={field.value} onChange={field.onChange} />;
}
