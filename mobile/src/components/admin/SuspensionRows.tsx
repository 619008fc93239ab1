import { SUSPENSION_REASONS, type AdminAccount, type SuspensionReason } from '@zaure/domain/admin';
import { getFirstName } from '@zaure/domain/text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRestoreAccountMutation, useSuspendAccountMutation } from '../../api/adminAccounts';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { showToast } from '../../lib/toasts';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { MenuRow } from '../common/Menu';
import { OptionRow } from '../common/OptionRow';
import { SUSPENSION_REASON_LABELS } from './suspensionLabels';

// Each row is replaced by the other when its mutation succeeds, which also closes its sheet.

export function SuspendRow({ account }: { account: AdminAccount }): ReactElement {
  const suspendMutation = useSuspendAccountMutation(account.id);
  const sheet = useMutationSheet(suspendMutation);
  const [reason, setReason] = useState<SuspensionReason>();

  function selectReason(selectedReason: SuspensionReason): void {
    if (suspendMutation.isError) suspendMutation.reset();
    setReason(selectedReason);
  }

  function suspendAccount(): void {
    suspendMutation.mutate(
      { reason },
      { onSuccess: () => showToast('success', 'The account is suspended.') }
    );
  }

  return (
    <>
      <MenuRow isDestructive icon="ban-outline" title="Suspend account" onPress={sheet.open} />
      <ConfirmationSheet
        {...sheet.props}
        title={`Suspend ${getFirstName(account.displayName)}?`}
        message="They are signed out at once, their listings are hidden and their payouts wait. Bookings continue, so refund any stay that should not go ahead."
        confirmLabel="Suspend"
        onConfirm={suspendAccount}>
        <View role="radiogroup" aria-label="Reason" className="gap-2">
          {SUSPENSION_REASONS.map((option) => (
            <OptionRow
              key={option}
              title={SUSPENSION_REASON_LABELS[option]}
              isSelected={option === reason}
              onSelect={() => selectReason(option)}
            />
          ))}
        </View>
      </ConfirmationSheet>
    </>
  );
}

export function RestoreRow({ account }: { account: AdminAccount }): ReactElement {
  const restoreMutation = useRestoreAccountMutation(account.id);
  const sheet = useMutationSheet(restoreMutation);

  function restoreAccount(): void {
    restoreMutation.mutate(undefined, {
      onSuccess: () => showToast('success', 'The account is restored.'),
    });
  }

  return (
    <>
      <MenuRow icon="refresh-outline" title="Restore account" onPress={sheet.open} />
      <ConfirmationSheet
        {...sheet.props}
        title={`Restore ${getFirstName(account.displayName)}?`}
        message="They can sign in again, their hidden listings return to search, and any payouts that are due are sent."
        variant="primary"
        confirmLabel="Restore"
        onConfirm={restoreAccount}
      />
    </>
  );
}
