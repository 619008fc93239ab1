import { requiresReverification } from '@zaure/domain/listingDrafts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ListingForm } from '../../hooks/useListingForm';
import type { EditorStep } from '../../lib/editorSteps';
import { parseEdits } from '../../lib/editorValidation';
import { showErrorToast, showToast } from '../../lib/toasts';
import { useIsOnline } from '../../stores/connectionStore';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { OfflineHint } from '../common/OfflineHint';
import { PillButton, type PillButtonProps } from '../common/PillButton';

interface SaveFooterProps {
  form: ListingForm;
  step: EditorStep;
  label: string;
  secondaryAction: Pick<PillButtonProps, 'label' | 'onPress'>;
  onSave?(): void;
  onInvalid?(): void;
}

/** Validates and saves a step, after a warning if that sends the listing back to pending. */
export function SaveFooter({
  form,
  step,
  label,
  secondaryAction,
  onSave,
  onInvalid,
}: SaveFooterProps): ReactElement {
  const isOnline = useIsOnline();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const { input } = parseEdits(form.listing, form.edits, step);
  const needsReverification = requiresReverification(form.listing, input);

  async function saveStep(): Promise<void> {
    setIsWarningOpen(false);
    try {
      await form.saveStep(step);
    } catch (error) {
      return showErrorToast(error);
    }
    if (form.listing.status !== 'draft' && form.hasChanges(step)) {
      showToast('success', needsReverification ? 'Saved and sent for checking.' : 'Changes saved.');
    }
    onSave?.();
  }

  function handlePress(): void {
    if (!form.validateStep(step)) return onInvalid?.();
    if (needsReverification) setIsWarningOpen(true);
    else void saveStep();
  }

  return (
    <>
      <View className="flex-row gap-3">
        <PillButton {...secondaryAction} variant="secondary" isDisabled={form.isSaving} />
        <PillButton
          label={label}
          isLoading={form.isSaving}
          isDisabled={!isOnline}
          onPress={handlePress}
          className="flex-1"
        />
      </View>
      <OfflineHint action="save this listing" />
      <ConfirmationSheet
        isOpen={isWarningOpen}
        onClose={() => setIsWarningOpen(false)}
        variant="primary"
        title="We will need to verify it again"
        message="A new price, address or pin takes your listing out of search until we have checked it. Bookings you already have are not affected."
        confirmLabel="Save and send for checking"
        cancelLabel="Keep editing"
        onConfirm={saveStep}
      />
    </>
  );
}
