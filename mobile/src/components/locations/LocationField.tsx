import { formatLocation, type Location } from '@zaure/domain/locations';
import { useState, type ReactElement } from 'react';
import type { FieldProps } from '../common/FieldLayout';
import { SelectField } from '../common/SelectField';
import { LocationSheet } from './LocationSheet';

interface LocationFieldProps extends FieldProps {
  value: Location | null | undefined;
  placeholder?: string;
  onChange(location: Location): void;
}

/** Chooses an LGA, city, town or neighbourhood from the gazetteer. */
export function LocationField({
  value,
  placeholder = 'Choose an area or LGA',
  onChange,
  ...fieldProps
}: LocationFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="location-outline"
        valueText={value ? formatLocation(value) : undefined}
        placeholder={placeholder}
        onPress={() => setIsSheetOpen(true)}
      />
      <LocationSheet
        title={fieldProps.label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={onChange}
      />
    </>
  );
}
