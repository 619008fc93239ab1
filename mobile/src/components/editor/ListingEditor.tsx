import type { OwnerListing } from '@zaure/domain/listingDrafts';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { useListingForm, type ListingForm } from '../../hooks/useListingForm';
import type { InputStep } from '../../lib/editorSteps';
import { discardListingEdits } from '../../stores/listingEditsStore';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { StackHeader } from '../common/StackHeader';
import { formatListingTitle } from '../ownerListings/draftLabels';
import { DetailsStep } from './DetailsStep';
import { EditorFooter } from './EditorFooter';
import { LocationStep } from './LocationStep';
import { MissingItemsSheet } from './MissingItemsSheet';
import { PhotosStep } from './PhotosStep';
import { PriceStep } from './PriceStep';
import { ReviewStep } from './ReviewStep';
import { SaveAndExitButton } from './SaveAndExitButton';
import { StepLayout } from './StepLayout';
import { TypeStep } from './TypeStep';

const STEP_COMPONENTS: Record<InputStep, ComponentType<{ form: ListingForm }>> = {
  type: TypeStep,
  location: LocationStep,
  details: DetailsStep,
  photos: PhotosStep,
  price: PriceStep,
};

interface ListingEditorProps {
  title: string;
  listing: OwnerListing;
  /** A new listing goes through the steps in order. An existing one opens on its review. */
  isNew: boolean;
}

export function ListingEditor({ title, listing, isNew }: ListingEditorProps): ReactElement {
  const form = useListingForm(listing);
  const editorNavigation = useEditorNavigation(isNew ? ['type', 'location'] : ['review']);
  const [openSheetName, setOpenSheetName] = useState<'missingItems' | 'discard'>();
  const { step, openStep, closeEditor } = editorNavigation;
  const Step = step === 'review' ? undefined : STEP_COMPONENTS[step];
  const closeSheet = (): void => setOpenSheetName(undefined);

  function discardChanges(): void {
    discardListingEdits(listing.id);
    closeSheet();
  }

  const listingHeading = {
    title: formatListingTitle(form.editedListing),
    message: 'Tap any section to change it.',
  };
  const footer = (
    <EditorFooter
      form={form}
      editorNavigation={editorNavigation}
      onInvalid={() => setOpenSheetName('missingItems')}
      onDiscard={() => setOpenSheetName('discard')}
    />
  );
  return (
    <>
      <StackHeader
        title={title}
        action={
          listing.status === 'draft' && <SaveAndExitButton form={form} onExit={closeEditor} />
        }
      />
      <StepLayout
        step={step}
        heading={step === 'review' && !isNew ? listingHeading : undefined}
        isProgressShown={isNew}
        footer={footer}>
        {Step ? (
          <Step form={form} />
        ) : (
          <ReviewStep form={form} isNew={isNew} onOpenStep={openStep} />
        )}
      </StepLayout>
      <MissingItemsSheet
        form={form}
        isOpen={openSheetName === 'missingItems'}
        onClose={closeSheet}
        onOpenStep={openStep}
      />
      <ConfirmationSheet
        isOpen={openSheetName === 'discard'}
        onClose={closeSheet}
        title="Discard your changes?"
        message="The listing stays as it was when you last saved it."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={discardChanges}
      />
    </>
  );
}
