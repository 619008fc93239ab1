import type { ReactElement } from 'react';
import type { ListingForm } from '../../hooks/useListingForm';
import { getFieldStep, INPUT_STEPS, type InputStep } from '../../lib/editorSteps';
import { usePhotoUploads } from '../../stores/photoUploadsStore';
import { AppText } from '../common/AppText';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Menu } from '../common/Menu';
import { Notice } from '../common/Notice';
import { EarningsPreview } from './EarningsPreview';
import { StatusNotice } from './StatusNotice';
import { getStepSummaries, STEP_DISPLAY } from './stepDisplay';
import { TenantCardPreview } from './TenantCardPreview';

interface ReviewStepProps {
  form: ListingForm;
  onOpenStep(step: InputStep): void;
}

export function ReviewStep({ form, onOpenStep }: ReviewStepProps): ReactElement {
  const { listing, editedListing, submissionErrors } = form;
  const summaries = getStepSummaries(editedListing, usePhotoUploads(listing.id));

  function renderStepRow(step: InputStep): ReactElement {
    const { title, icon } = STEP_DISPLAY[step];
    const error = submissionErrors.find(({ field }) => getFieldStep(field) === step);
    // The photo summary stays beside its error, since it counts the uploads in progress.
    const isSummaryShown = !error || step === 'photos';

    return (
      <ListRow
        key={step}
        title={title}
        subtitle={isSummaryShown ? summaries[step] : undefined}
        leading={<IconCircle icon={icon} tone={error ? 'warning' : 'brand'} />}
        onPress={() => onOpenStep(step)}
        className="py-3">
        {error && (
          <AppText variant="small" weight="bold" color="warning">
            {error.message}
          </AppText>
        )}
      </ListRow>
    );
  }

  return (
    <>
      <StatusNotice listing={listing} />
      {form.hasChanges('review') && listing.status !== 'draft' && (
        <Notice tone="warning" message="This preview has changes that you have not saved." />
      )}
      <TenantCardPreview listing={editedListing} />
      <Menu>{INPUT_STEPS.map(renderStepRow)}</Menu>
      <EarningsPreview priceKobo={editedListing.priceKobo} priceUnit={editedListing.priceUnit} />
    </>
  );
}
