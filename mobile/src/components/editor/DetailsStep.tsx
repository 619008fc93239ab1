import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '@zaure/domain/listingDrafts';
import type { ListingType } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import type { ListingForm } from '../../hooks/useListingForm';
import { FieldLayout } from '../common/FieldLayout';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { AmenitiesField } from '../listings/AmenitiesField';
import { FURNISHING_LABELS } from '../listings/listingLabels';
import { LivingConditionsField } from '../livingConditions/LivingConditionsField';
import { CapacityFields } from './CapacityFields';

const TITLE_EXAMPLES: Record<ListingType, string> = {
  shortlet: '2-bed near the lagoon',
  apartment: 'Serviced 3-bed flat',
  hotel: 'Deluxe room at Palm Court',
};

export function DetailsStep({ form }: { form: ListingForm }): ReactElement {
  const { values, changeValues, bindText } = form;

  return (
    <>
      <TextField
        {...bindText('title')}
        label="Title"
        placeholder={TITLE_EXAMPLES[values.type ?? 'shortlet']}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      <TextField
        {...bindText('description')}
        multiline
        label="Description"
        placeholder="The rooms, light and water, security, and what is nearby"
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <CapacityFields form={form} />
      <FieldLayout label="Furnishing">
        <SegmentedControl
          label="Furnishing"
          options={['furnished', 'unfurnished']}
          optionLabels={FURNISHING_LABELS}
          value={values.isFurnished ? 'furnished' : 'unfurnished'}
          onChange={(furnishing) => changeValues({ isFurnished: furnishing === 'furnished' })}
        />
      </FieldLayout>
      <LivingConditionsField conditions={values} onChange={changeValues} />
      <AmenitiesField
        value={values.amenities}
        onChange={(amenities) => changeValues({ amenities })}
      />
      <TextField
        {...bindText('tourUrl')}
        label="Virtual tour link (optional)"
        hint="A video or 360° tour. Tenants open it inside Zaure."
        placeholder="https://"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
