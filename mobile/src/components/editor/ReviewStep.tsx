import type { ReactElement } from 'react';
import type { ListingForm } from '../../hooks/useListingForm';
import type { InputStep } from '../../lib/editorSteps';
import { FieldLayout } from '../common/FieldLayout';
import { Notice } from '../common/Notice';
import { EarningsPreview } from './EarningsPreview';
import { StatusNotice } from './StatusNotice';
import { StepMenu } from './StepMenu';
import { TenantCardPreview } from './TenantCardPreview';

interface ReviewStepProps {
  form: ListingForm;
  /** Orders the tenant preview before the step menu. */
  isPreviewFirst: boolean;
  onOpenStep(step: InputStep): void;
}

export function ReviewStep({ form, isPreviewFirst, onOpenStep }: ReviewStepProps): ReactElement {
  const { listing, editedListing } = form;

  const preview = (
    <>
      <FieldLayout
        label={
          listing.status === 'verified'
            ? 'What tenants see'
            : 'What tenants will see once it is live'
        }>
        <TenantCardPreview listing={editedListing} />
      </FieldLayout>
      <EarningsPreview priceKobo={editedListing.priceKobo} priceUnit={editedListing.priceUnit} />
    </>
  );
  return (
    <>
      <StatusNotice listing={listing} />
      {form.hasChanges('review') && listing.status !== 'draft' && (
        <Notice tone="warning" message="You have changes that are not saved yet." />
      )}
      {isPreviewFirst && preview}
      <StepMenu form={form} onOpenStep={onOpenStep} />
      {!isPreviewFirst && preview}
    </>
  );
}
