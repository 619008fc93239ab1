import type { PublicUser } from '@zaure/domain/accounts';
import { getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useUserBlockMutation } from '../../api/blockedUsers';
import { showErrorToast, showToast } from '../../lib/toasts';
import { useIsOnline } from '../../stores/connectionStore';
import { PillButton } from '../common/PillButton';

export function UnblockButton({ user }: { user: PublicUser }): ReactElement {
  const isOnline = useIsOnline();
  const unblockMutation = useUserBlockMutation(user.id, 'unblock');

  // Success unmounts this button, and mutate() drops its callbacks on unmount.
  function handlePress(): void {
    const message = `You unblocked ${getFirstName(user.displayName)}.`;
    unblockMutation.mutateAsync().then(() => showToast('success', message), showErrorToast);
  }

  return (
    <PillButton
      isCompact
      variant="tint"
      label="Unblock"
      isDisabled={!isOnline}
      isLoading={unblockMutation.isPending}
      onPress={handlePress}
    />
  );
}
