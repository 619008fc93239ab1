import type { ReactElement } from 'react';
import type { ListingForm } from '../../hooks/useListingForm';
import type { InputStep } from '../../lib/editorSteps';
import { FieldLayout } from '../common/FieldLayout';
import { Notice } from '../common/Notice';
import { ResumeButton } from '../ownerListings/ResumeButton';
import { EarningsPreview } from './EarningsPreview';
import { StatusNotice } from './StatusNotice';
import { StepMenu } from './StepMenu';
import { TenantCardPreview } from './TenantCardPreview';

interface ReviewStepProps {
  form: ListingForm;
  /** A new listing shows its preview first. An existing one shows its status and its steps first. */
  isNew: boolean;
  onOpenStep(step: InputStep): void;
}

export function ReviewStep({ form, isNew, onOpenStep }: ReviewStepProps): ReactElement {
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
      {!isNew && <StatusNotice listing={listing} />}
      {listing.status === 'paused' && <ResumeButton listingId={listing.id} />}
      {form.hasChanges('review') && listing.status !== 'draft' && (
        <Notice tone="warning" message="You have changes that are not saved yet." />
      )}
      {isNew && preview}
      <StepMenu form={form} onOpenStep={onOpenStep} />
      {!isNew && preview}
    </>
  );
}
