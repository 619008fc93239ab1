import type { ReactElement } from 'react';
import type { ListingForm } from '../../hooks/useListingForm';
import { showToast } from '../../lib/toasts';
import { useIsOnline } from '../../stores/connectionStore';
import { TextButton } from '../common/TextButton';

interface SaveAndExitButtonProps {
  form: ListingForm;
  onExit(): void;
}

/** Always exits: edits that cannot be saved now stay on the phone until the draft is opened again. */
export function SaveAndExitButton({ form, onExit }: SaveAndExitButtonProps): ReactElement {
  const isOnline = useIsOnline();

  async function trySaveDraft(): Promise<boolean> {
    if (!isOnline) return !form.hasChanges('review');
    return form.saveStep('review').then(
      () => true,
      () => false
    );
  }

  async function handlePress(): Promise<void> {
    if (await trySaveDraft()) {
      showToast('success', 'Draft saved. Find it under Listings.');
    } else {
      showToast('info', 'Your changes are kept on this phone. Open the draft later to save them.');
    }
    onExit();
  }

  return (
    <TextButton
      color="navy"
      label={isOnline ? 'Save and exit' : 'Exit'}
      isDisabled={form.isSaving}
      onPress={handlePress}
    />
  );
}
