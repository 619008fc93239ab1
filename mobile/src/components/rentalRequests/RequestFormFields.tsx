import { PRICE_UNITS } from '@zaure/domain/pricing';
import { getLatestStartDate } from '@zaure/domain/stays';
import { useImperativeHandle, type ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { getToday } from '../../lib/clock';
import type { RentalRequestFormValues } from '../../lib/rentalRequestForm';
import { AmountField } from '../common/AmountField';
import { DateField } from '../common/DateField';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextButton } from '../common/TextButton';
import { PRICE_UNIT_LABELS } from '../listings/listingLabels';
import { LocationField } from '../locations/LocationField';

interface RequestFieldProps {
  control: Control<RentalRequestFormValues>;
}

export function AreaField({
  control,
  scrollIntoView,
}: RequestFieldProps & { scrollIntoView(): void }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'location' });
  // An invalid submit calls focus() on the first invalid field, and this one has no text input.
  useImperativeHandle(ref, () => ({ focus: scrollIntoView }));

  return (
    <LocationField
      label="LGA or area"
      placeholder="Such as Lekki or Ikeja"
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
    />
  );
}

export function BudgetFields({ control }: RequestFieldProps): ReactElement {
  const { field: unitField } = useController({ control, name: 'budgetUnit' });

  return (
    <View className="gap-2">
      <Controller
        control={control}
        name="budgetText"
        render={({ field, fieldState }) => (
          <AmountField
            label="Budget (optional)"
            placeholder="500,000 or 1.5m"
            returnKeyType="done"
            inputRef={field.ref}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
      <SegmentedControl
        label="Budget period"
        options={PRICE_UNITS}
        optionLabels={PRICE_UNIT_LABELS}
        value={unitField.value ?? undefined}
        onChange={unitField.onChange}
      />
    </View>
  );
}

export function MoveInDateField({ control }: RequestFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'moveInDate' });
  const today = getToday();

  return (
    <View className={field.value ? '-mb-3' : 'mb-0'}>
      <DateField
        label="Move-in date (optional)"
        value={field.value ?? undefined}
        minDate={today}
        maxDate={getLatestStartDate(today)}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {field.value !== null && (
        <TextButton
          icon="close-circle-outline"
          label="Clear the date"
          onPress={() => field.onChange(null)}
          className="self-start"
        />
      )}
    </View>
  );
}
