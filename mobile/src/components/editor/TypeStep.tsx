import type { ReactElement } from 'react';
import type { ListingForm } from '../../hooks/useListingForm';
import { getTypeDefaults } from '../../lib/editorValues';
import { TypeOptions } from './TypeOptions';

export function TypeStep({ form }: { form: ListingForm }): ReactElement {
  const { type, title, priceText } = form.values;
  const areLaterStepsEmpty = title === '' && priceText === '';

  return (
    <TypeOptions
      value={type}
      error={form.findError('type')}
      onChange={(nextType) =>
        form.changeValues(areLaterStepsEmpty ? getTypeDefaults(nextType) : { type: nextType })
      }
    />
  );
}
