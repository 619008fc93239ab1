import type { AdminAccount } from '@zaure/domain/admin';
import type { ReactElement } from 'react';
import { useRestoreAccountMutation } from '../../api/adminAccounts';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { showToast } from '../../lib/toasts';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { MenuRow } from '../common/Menu';

const ACCOUNT_DISPLAY = {
  row: { icon: 'refresh-outline', title: 'Restore account' },
  sheet: {
    title: 'Restore this account?',
    message:
      'They can sign in again, their hidden listings return to search, and any payouts that are due are sent.',
    confirmLabel: 'Restore',
  },
  successMessage: 'The account is restored.',
} as const;

const ERASED_ACCOUNT_DISPLAY = {
  row: { icon: 'wallet-outline', title: 'Release payouts' },
  sheet: {
    title: 'Release their payouts?',
    message:
      'The money that the suspension holds goes to the owner’s bank account. Refund any guest first, because you cannot afterwards.',
    confirmLabel: 'Release',
  },
  successMessage: 'The payouts are released.',
} as const;

/** Ends a suspension. On success this row unmounts, which closes its sheet. */
export function RestoreRow({ account }: { account: AdminAccount }): ReactElement {
  const restoreMutation = useRestoreAccountMutation(account.id);
  const sheet = useMutationSheet(restoreMutation);
  const display = account.erasedAt ? ERASED_ACCOUNT_DISPLAY : ACCOUNT_DISPLAY;

  function restoreAccount(): void {
    restoreMutation.mutate(undefined, {
      onSuccess: () => showToast('success', display.successMessage),
    });
  }

  return (
    <>
      <MenuRow {...display.row} onPress={sheet.open} />
      <ConfirmationSheet
        {...sheet.props}
        {...display.sheet}
        variant="primary"
        onConfirm={restoreAccount}
      />
    </>
  );
}
