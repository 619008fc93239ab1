import { isFreezingPayout, type Ticket } from '@zaure/domain/support';
import type { ReactElement } from 'react';
import { useResolveTicketMutation } from '../../api/tickets';
import { useFormCompletion } from '../../hooks/useFormCompletion';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { showToast } from '../../lib/toasts';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { PillButton } from '../common/PillButton';
import { TicketStatusBadge } from './TicketStatusBadge';

/** While the ticket's payout is frozen, it says what must happen first. */
export function ResolveButton({ ticket }: { ticket: Ticket }): ReactElement {
  const resolveMutation = useResolveTicketMutation(ticket.id);
  const completeForm = useFormCompletion();
  const sheet = useMutationSheet(resolveMutation);

  function handlePress(): void {
    if (isFreezingPayout(ticket)) {
      showToast('info', 'Release the payout or refund the tenant first.');
      return;
    }
    sheet.open();
  }

  function resolveTicket(): void {
    resolveMutation.mutate(undefined, {
      onSuccess: () => {
        sheet.close();
        completeForm('Ticket resolved.');
      },
    });
  }

  return (
    <>
      {ticket.status === 'open' ? (
        <PillButton isCompact variant="tint" label="Resolve" onPress={handlePress} />
      ) : (
        <TicketStatusBadge ticket={ticket} />
      )}
      <ConfirmationSheet
        {...sheet.props}
        title="Resolve this ticket?"
        message="We send a closing message. Any reply opens the ticket again."
        variant="primary"
        confirmLabel="Resolve ticket"
        onConfirm={resolveTicket}
      />
    </>
  );
}
