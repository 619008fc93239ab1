import { SUSPENSION_REASONS, type AdminAccount, type SuspensionReason } from '@zaure/domain/admin';
import { getFirstName } from '@zaure/domain/text';
import { useState, type ReactElement } from 'react';
import { useSuspendAccountMutation } from '../../api/adminAccounts';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { showToast } from '../../lib/toasts';
import { AppText } from '../common/AppText';
import { MenuRow } from '../common/Menu';
import { ErrorNotice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';
import { ReasonPicker } from '../moderation/ReasonPicker';
import { SUSPENSION_REASON_LABELS } from './suspensionLabels';

/** On success RestoreRow replaces this row, which closes its sheet. */
export function SuspendRow({ account }: { account: AdminAccount }): ReactElement {
  const suspendMutation = useSuspendAccountMutation(account.id);
  const sheet = useMutationSheet(suspendMutation);
  const [selectedReason, setSelectedReason] = useState<SuspensionReason | null>(null);

  function suspendAccount(reason: SuspensionReason): void {
    suspendMutation.mutate(
      { reason },
      { onSuccess: () => showToast('success', 'The account is suspended.') }
    );
  }

  return (
    <>
      <MenuRow isDestructive icon="ban-outline" title="Suspend account" onPress={sheet.open} />
      <Sheet
        isOpen={sheet.props.isOpen}
        onClose={sheet.close}
        title={`Suspend ${getFirstName(account.displayName)}?`}>
        <ReasonPicker
          label="Reason"
          reasons={SUSPENSION_REASONS}
          reasonLabels={SUSPENSION_REASON_LABELS}
          selectedReason={selectedReason}
          onChange={setSelectedReason}
        />
        {selectedReason && (
          <>
            <AppText color="textMuted">
              They are signed out at once, their listings are hidden and their payouts wait.
              Bookings continue, so refund any stay that should not go ahead.
            </AppText>
            {suspendMutation.error && <ErrorNotice error={suspendMutation.error} />}
            <SubmitButton
              variant="danger"
              label="Suspend"
              offlineAction="suspend them"
              isLoading={suspendMutation.isPending}
              onPress={() => suspendAccount(selectedReason)}
            />
            <PillButton
              variant="secondary"
              label="Not now"
              onPress={sheet.close}
              className="-mt-1"
            />
          </>
        )}
      </Sheet>
    </>
  );
}
