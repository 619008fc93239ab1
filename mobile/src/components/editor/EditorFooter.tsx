import { canSubmitListing } from '@zaure/domain/listingDrafts';
import type { ReactElement } from 'react';
import type { EditorNavigation } from '../../hooks/useEditorNavigation';
import type { ListingForm } from '../../hooks/useListingForm';
import { PillButton } from '../common/PillButton';
import { SaveFooter } from './SaveFooter';
import { SubmissionFooter } from './SubmissionFooter';

interface EditorFooterProps {
  form: ListingForm;
  editorNavigation: EditorNavigation;
  /** Called on the review step when the listing has a missing or invalid value. */
  onInvalid(): void;
  onDiscard(): void;
}

export function EditorFooter({
  form,
  editorNavigation,
  onInvalid,
  onDiscard,
}: EditorFooterProps): ReactElement {
  const { step, previousStep, openNextStep, openPreviousStep, closeEditor } = editorNavigation;

  if (step !== 'review') {
    const returnLabel = form.hasChanges(step) ? 'Save changes' : 'Done';
    return (
      <SaveFooter
        form={form}
        step={step}
        label={previousStep === 'review' ? returnLabel : 'Next'}
        secondaryAction={{ label: 'Back', onPress: previousStep ? openPreviousStep : closeEditor }}
        onSave={openNextStep}
      />
    );
  }
  if (canSubmitListing(form.listing.status)) {
    return <SubmissionFooter form={form} onInvalid={onInvalid} />;
  }
  if (!form.hasChanges('review')) {
    // The main action of a paused listing is its ResumeButton.
    const variant = form.listing.status === 'paused' ? 'secondary' : 'primary';
    return <PillButton variant={variant} label="Done" onPress={closeEditor} />;
  }
  return (
    <SaveFooter
      form={form}
      step="review"
      label="Save changes"
      secondaryAction={{ label: 'Discard', onPress: onDiscard }}
      onInvalid={onInvalid}
    />
  );
}
