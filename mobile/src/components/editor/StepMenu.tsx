import type { ReactElement } from 'react';
import type { ListingForm } from '../../hooks/useListingForm';
import { getFieldStep, INPUT_STEPS, type InputStep } from '../../lib/editorSteps';
import { usePhotoUploads } from '../../stores/photoUploadsStore';
import { AppText } from '../common/AppText';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Menu } from '../common/Menu';
import { getStepSummaries, STEP_DISPLAY } from './stepDisplay';

interface StepMenuProps {
  form: ListingForm;
  onOpenStep(step: InputStep): void;
}

/** A row for each step, with what it holds or what it lacks. */
export function StepMenu({ form, onOpenStep }: StepMenuProps): ReactElement {
  const summaries = getStepSummaries(form.editedListing, usePhotoUploads(form.listing.id));

  function renderRow(step: InputStep): ReactElement {
    const { title, icon } = STEP_DISPLAY[step];
    const error = form.submissionErrors.find(({ field }) => getFieldStep(field) === step);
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

  return <Menu>{INPUT_STEPS.map(renderRow)}</Menu>;
}
