import { yupResolver } from '@hookform/resolvers/yup';
import { supportRefundInputSchema, type AdminBooking } from '@zaure/domain/admin';
import { calculateSupportCancellation, type CancellationAmounts } from '@zaure/domain/cancellation';
import { formatNaira, INVALID_AMOUNT_MESSAGE, parseAmount } from '@zaure/domain/money';
import { createTextSchema } from '@zaure/domain/validation';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useRefundBookingMutation } from '../../api/adminPayments';
import { formatAmountText } from '../../lib/amountText';
import { createSubmitHandler } from '../../lib/forms';
import { showToast } from '../../lib/toasts';
import { AmountField } from '../common/AmountField';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { FormSubmitButton } from '../common/FormSubmitButton';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';
import { ValueRow } from '../common/ValueRow';

const formSchema = supportRefundInputSchema.pick(['note']).shape({
  /** The amount as typed. It has the name of the request's field, so the server's error shows on it. */
  refundKobo: createTextSchema('the refund', 30)
    .required()
    .test('amount', INVALID_AMOUNT_MESSAGE, (text) => !text || parseAmount(text) !== undefined),
});

interface SupportRefundSheetProps {
  booking: AdminBooking;
  isOpen: boolean;
  onClose(): void;
}

function formatSubmitLabel(amounts: CancellationAmounts | undefined): string {
  if (!amounts) return 'Send refund';
  if (amounts.refundKobo === 0) return 'Cancel with no refund';
  return `Refund ${formatNaira(amounts.refundKobo)}`;
}

/** Returns undefined unless amountText is an amount up to the booking's total. */
function findAmounts(booking: AdminBooking, amountText: string): CancellationAmounts | undefined {
  const refundKobo = parseAmount(amountText);
  if (refundKobo === undefined || refundKobo > booking.totalKobo) return undefined;
  return calculateSupportCancellation(booking, refundKobo);
}

export function SupportRefundSheet({
  booking,
  isOpen,
  onClose,
}: SupportRefundSheetProps): ReactElement {
  const { totalKobo } = booking;
  const refundMutation = useRefundBookingMutation(booking.id);
  const form = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { refundKobo: '', note: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'refundKobo' });
  const amounts = findAmounts(booking, field.value);
  const presets = { 'Full refund': totalKobo, Half: Math.ceil(totalKobo / 2) };

  const handleSubmit = createSubmitHandler(form, async ({ note }) => {
    if (!amounts) {
      form.setError('refundKobo', { message: `Enter ${formatNaira(totalKobo)} or less.` });
      return;
    }
    await refundMutation.mutateAsync({ refundKobo: amounts.refundKobo, note });
    onClose();
    showToast('success', 'The booking is cancelled, and both sides have been told.');
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Cancel and refund">
      <AppText color="textMuted">
        {`The tenant paid ${formatNaira(totalKobo)}. Any refund cancels the booking and frees its dates. This cannot be undone.`}
      </AppText>
      <AmountField
        label="Amount to refund"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      <View className="flex-row gap-2">
        {Object.entries(presets).map(([label, amountKobo]) => (
          <Chip
            key={label}
            label={label}
            isHighlighted={amountKobo === amounts?.refundKobo}
            onPress={() => field.onChange(formatAmountText(amountKobo))}
          />
        ))}
      </View>
      <FormTextField
        control={form.control}
        name="note"
        label="Reason (optional)"
        hint="The tenant and the owner both see it."
      />
      {amounts && <ValueRow label="The owner gets" value={formatNaira(amounts.ownerAmountKobo)} />}
      <FormSubmitButton
        control={form.control}
        variant="danger"
        label={formatSubmitLabel(amounts)}
        offlineAction="send a refund"
        onPress={handleSubmit}
      />
    </Sheet>
  );
}
