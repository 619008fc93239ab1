import { CANCELLATION_POLICIES } from '@zaure/domain/listings';
import { PRICE_UNITS, type PriceUnit } from '@zaure/domain/pricing';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ListingForm } from '../../hooks/useListingForm';
import { AmountField } from '../common/AmountField';
import { FieldLayout } from '../common/FieldLayout';
import { OptionRow } from '../common/OptionRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { PRICE_UNIT_LABELS } from '../listings/listingLabels';
import { MinimumStayField } from '../minimumStay/MinimumStayField';
import { EarningsPreview } from './EarningsPreview';
import { POLICY_DISPLAY } from './stepDisplay';

export function PriceStep({ form }: { form: ListingForm }): ReactElement {
  const { listing, values, editedListing, changeValues } = form;
  const isPriceValid = form.submissionErrors.every(({ field }) => field !== 'priceText');

  function changePriceUnit(priceUnit: PriceUnit): void {
    if (priceUnit === values.priceUnit) return;
    // minPeriodCount is in units of priceUnit, and 3 nights must not become 3 years.
    const minPeriodCount = priceUnit === listing.priceUnit ? listing.minPeriodCount : 1;
    changeValues({ priceUnit, minPeriodCount });
  }

  return (
    <>
      <FieldLayout label="You charge for" error={form.findError('priceUnit')}>
        <SegmentedControl
          label="You charge for"
          options={PRICE_UNITS}
          optionLabels={PRICE_UNIT_LABELS}
          value={values.priceUnit ?? undefined}
          onChange={changePriceUnit}
        />
      </FieldLayout>
      <AmountField
        {...form.bindText('priceText')}
        label="Your price"
        placeholder="45,000 or 1.5m"
        hint="Include every charge. Nothing can be added later."
        returnKeyType="done"
      />
      {isPriceValid && (
        <EarningsPreview priceKobo={editedListing.priceKobo} priceUnit={editedListing.priceUnit} />
      )}
      {values.priceUnit && (
        <MinimumStayField
          priceUnit={values.priceUnit}
          minPeriodCount={values.minPeriodCount}
          error={form.findError('minPeriodCount')}
          onChange={(minPeriodCount) => changeValues({ minPeriodCount })}
        />
      )}
      <FieldLayout
        label="Cancellation policy"
        hint="If a tenant cancels later than that, you are paid in full.">
        <View role="radiogroup" aria-label="Cancellation policy" className="gap-3">
          {CANCELLATION_POLICIES.map((cancellationPolicy) => (
            <OptionRow
              key={cancellationPolicy}
              {...POLICY_DISPLAY[cancellationPolicy]}
              isSelected={cancellationPolicy === values.cancellationPolicy}
              onSelect={() => changeValues({ cancellationPolicy })}
            />
          ))}
        </View>
      </FieldLayout>
    </>
  );
}
