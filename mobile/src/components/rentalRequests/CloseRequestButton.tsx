import type { ReactElement } from 'react';
import { useCloseRentalRequestMutation } from '../../api/rentalRequests';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { showToast } from '../../lib/toasts';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { SubmitButton } from '../common/SubmitButton';

/** Its parent unmounts it when the request is closed, which also dismisses the sheet. */
export function CloseRequestButton({ rentalRequestId }: { rentalRequestId: string }): ReactElement {
  const closeMutation = useCloseRentalRequestMutation(rentalRequestId);
  const sheet = useMutationSheet(closeMutation);

  function closeRequest(): void {
    closeMutation.mutate(undefined, {
      onSuccess: () => showToast('success', 'Your request is closed.'),
    });
  }

  return (
    <>
      <SubmitButton
        variant="secondary"
        label="Close request"
        offlineAction="close this request"
        onPress={sheet.open}
      />
      <ConfirmationSheet
        {...sheet.props}
        title="Close this request?"
        message="Owners will no longer find it or respond to it. You keep the responses and chats that you already have."
        confirmLabel="Yes, close it"
        cancelLabel="Keep it open"
        onConfirm={closeRequest}
      />
    </>
  );
}
