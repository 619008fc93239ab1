import {
  MAX_BATHROOM_COUNT,
  MAX_BEDROOM_COUNT,
  MAX_GUEST_COUNT,
} from '@zaure/domain/listingDrafts';
import type { ReactElement } from 'react';
import type { ListingForm } from '../../hooks/useListingForm';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { StepperRow } from '../common/StepperRow';
import { TextField } from '../common/TextField';
import { formatBedroomCount } from '../listings/listingLabels';

export function CapacityFields({ form }: { form: ListingForm }): ReactElement {
  const { values, changeValues } = form;
  const isHotel = values.type === 'hotel';
  const scopeText = isHotel ? 'Per room or suite' : undefined;

  return (
    <>
      {isHotel && (
        <TextField
          {...form.bindText('roomCountText')}
          label="Rooms of this type"
          hint="How many can be booked on the same night."
          keyboardType="number-pad"
        />
      )}
      <Card className="gap-3 px-4 py-3">
        <StepperRow
          title="Bedrooms"
          subtitle={values.bedroomCount === 0 ? formatBedroomCount(0) : scopeText}
          value={values.bedroomCount}
          min={0}
          max={MAX_BEDROOM_COUNT}
          onChange={(bedroomCount) => changeValues({ bedroomCount })}
        />
        <Divider />
        <StepperRow
          title="Bathrooms"
          subtitle={scopeText}
          value={values.bathroomCount}
          min={0}
          max={MAX_BATHROOM_COUNT}
          onChange={(bathroomCount) => changeValues({ bathroomCount })}
        />
        <Divider />
        <StepperRow
          title="Guests"
          subtitle={isHotel ? 'At most, in one room' : 'At most'}
          value={values.maxGuests}
          min={1}
          max={MAX_GUEST_COUNT}
          onChange={(maxGuests) => changeValues({ maxGuests })}
        />
      </Card>
    </>
  );
}
