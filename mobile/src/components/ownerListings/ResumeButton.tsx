import type { ReactElement } from 'react';
import { useListingActionMutation } from '../../api/ownerListings';
import { showErrorToast, showToast } from '../../lib/toasts';
import { SubmitButton } from '../common/SubmitButton';

export function ResumeButton({ listingId }: { listingId: string }): ReactElement {
  const resumeMutation = useListingActionMutation('resume');

  function handleResumed(): void {
    showToast('success', 'Your listing is back in search.');
  }

  return (
    <SubmitButton
      isCompact
      label="Resume listing"
      offlineAction="resume it"
      isLoading={resumeMutation.isPending}
      onPress={() =>
        resumeMutation.mutate(listingId, { onSuccess: handleResumed, onError: showErrorToast })
      }
    />
  );
}
