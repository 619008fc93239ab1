import type { PublicUser } from '@zaure/domain/accounts';
import { getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useUserBlockMutation } from '../../api/blockedUsers';
import { playSuccessHaptic } from '../../lib/haptics';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

interface BlockSheetProps {
  user: PublicUser;
  isOpen: boolean;
  onClose(): void;
}

export function BlockSheet({ user, isOpen, onClose }: BlockSheetProps): ReactElement {
  const blockMutation = useUserBlockMutation(user.id, 'block');

  function handleBlocked(): void {
    playSuccessHaptic();
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Block ${getFirstName(user.displayName)}?`}
      message="You will not be able to message each other or see each other’s rental requests, and any inspection between you is cancelled. Bookings stay as they are. You can unblock them in Profile."
      confirmLabel="Block"
      mutation={blockMutation}
      onConfirm={() => blockMutation.mutate(undefined, { onSuccess: handleBlocked })}
    />
  );
}
