import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ListingTypeTiles } from '../../listings/ListingTypeTiles';
import type { FilterFieldProps } from './filterForm';

/** Selects at most one type. Pressing the selected type clears it. */
export function TypeFilter({ control }: FilterFieldProps): ReactElement {
  const { field } = useController({ control, name: 'type' });

  return (
    <ListingTypeTiles
      tileRole="checkbox"
      selectedType={field.value}
      onPress={(type) => field.onChange(type === field.value ? null : type)}
    />
  );
}
