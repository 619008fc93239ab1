import { MAX_CANCELLATION_NOTE_LENGTH } from '@zaure/domain/bookings';
import { formatNaira } from '@zaure/domain/money';
import { getFirstName } from '@zaure/domain/text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDeclineBookingMutation } from '../../api/bookings';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { showToast } from '../../lib/toasts';
import { Chip } from '../common/Chip';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { FieldLayout } from '../common/FieldLayout';
import { PillButton } from '../common/PillButton';
import { TextField } from '../common/TextField';
import type { RequestButtonProps } from './AcceptRequestButton';

const CUSTOM_REASON = 'Another reason';
const REASONS = ['Already let', 'Under repair', 'The dates do not work', CUSTOM_REASON];

export function DeclineRequestButton({ booking, isDisabled }: RequestButtonProps): ReactElement {
  const declineMutation = useDeclineBookingMutation(booking.id);
  const sheet = useMutationSheet(declineMutation);
  const [selectedReason, setSelectedReason] = useState<string>();
  const [customReason, setCustomReason] = useState('');
  const firstName = getFirstName(booking.tenant.displayName);
  const reason = selectedReason === CUSTOM_REASON ? customReason : selectedReason;

  function handleSuccess(): void {
    showToast('success', `Request declined. ${firstName} gets a full refund.`);
    sheet.close();
  }

  return (
    <>
      <PillButton
        isCompact
        variant="secondary"
        label="Decline"
        className="flex-1"
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        {...sheet.props}
        title={`Decline ${firstName}’s request?`}
        message={`${firstName} gets the full ${formatNaira(booking.totalKobo)} back and the dates open to other tenants. You cannot undo this.`}
        confirmLabel="Decline and refund"
        onConfirm={() => declineMutation.mutate({ reason }, { onSuccess: handleSuccess })}>
        <FieldLayout label={`Tell ${firstName} why (optional)`}>
          <View className="flex-row flex-wrap gap-2">
            {REASONS.map((option) => (
              <Chip
                key={option}
                label={option}
                isSelected={option === selectedReason}
                onPress={() => setSelectedReason(option === selectedReason ? undefined : option)}
              />
            ))}
          </View>
        </FieldLayout>
        {selectedReason === CUSTOM_REASON && (
          <TextField
            label="Your reason"
            autoFocus
            returnKeyType="done"
            maxLength={MAX_CANCELLATION_NOTE_LENGTH}
            defaultValue={customReason}
            onChangeText={setCustomReason}
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
