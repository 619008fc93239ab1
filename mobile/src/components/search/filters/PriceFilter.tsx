import { getDefaultPriceUnit } from '@zaure/domain/listings';
import { PRICE_UNITS } from '@zaure/domain/pricing';
import type { ReactElement } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AmountField } from '../../common/AmountField';
import { FieldLayout } from '../../common/FieldLayout';
import { SegmentedControl } from '../../common/SegmentedControl';
import { PRICE_UNIT_LABELS } from '../../listings/listingLabels';
import { findPriceError, type FilterFieldProps, type PriceFieldName } from './filterForm';

interface PriceBoundFieldProps extends FilterFieldProps {
  name: PriceFieldName;
  label: string;
}

function PriceBoundField({ control, name, label }: PriceBoundFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      // The error for an inverted range belongs to maxPriceText, and either field can resolve it.
      rules={{ validate: (_, values) => findPriceError(values, name), deps: 'maxPriceText' }}
      render={({ field, fieldState }) => (
        <AmountField
          label={label}
          placeholder="Any"
          returnKeyType="done"
          inputRef={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          className="flex-1"
        />
      )}
    />
  );
}

export function PriceFilter({ control }: FilterFieldProps): ReactElement {
  const type = useWatch({ control, name: 'type' });
  const { field: unitField } = useController({ control, name: 'priceUnit' });

  return (
    <FieldLayout label="Price, with fees">
      <SegmentedControl
        label="Price period"
        options={PRICE_UNITS}
        optionLabels={PRICE_UNIT_LABELS}
        value={unitField.value ?? getDefaultPriceUnit(type)}
        onChange={unitField.onChange}
      />
      <View className="flex-row gap-3 pt-1">
        <PriceBoundField control={control} name="minPriceText" label="Minimum" />
        <PriceBoundField control={control} name="maxPriceText" label="Maximum" />
      </View>
    </FieldLayout>
  );
}
