import type { Booking } from '@zaure/domain/bookings';
import { formatNaira } from '@zaure/domain/money';
import {
  isPaymentMethodAvailable,
  MAX_USSD_AMOUNT_KOBO,
  PAYMENT_METHODS,
  type Payment,
  type PaymentMethod,
} from '@zaure/domain/payments';
import { PAYMENT_METHOD_LABELS } from '@zaure/domain/receipts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStartPaymentMutation } from '../../api/payments';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { getErrorMessage } from '../../lib/errors';
import { Notice } from '../common/Notice';
import { OptionRow } from '../common/OptionRow';
import { SubmitButton } from '../common/SubmitButton';
import { findPaymentFailureMessage, PAYMENT_METHOD_DISPLAY } from './paymentLabels';
import { PaymentSummary } from './PaymentSummary';

const USSD_LIMIT_MESSAGE = `Only up to ${formatNaira(MAX_USSD_AMOUNT_KOBO)}`;

interface PaymentMethodFormProps {
  booking: Booking;
  lastPayment: Payment | null;
}

export function PaymentMethodForm({ booking, lastPayment }: PaymentMethodFormProps): ReactElement {
  const startMutation = useStartPaymentMutation(booking.id);
  const isShortWindow = useIsShortWindow();
  const [selectedMethod, setSelectedMethod] = useState<PaymentMethod>(
    lastPayment?.method ?? 'card'
  );
  const failureMessage = startMutation.error
    ? getErrorMessage(startMutation.error)
    : findPaymentFailureMessage(lastPayment);
  const isRetry = failureMessage !== undefined && selectedMethod === lastPayment?.method;

  return (
    <>
      {/* In a short window, the summary and a failure together would hide the button. */}
      {!(isShortWindow && failureMessage) && <PaymentSummary booking={booking} />}
      {failureMessage && <Notice tone="danger" message={failureMessage} />}
      <View role="radiogroup" aria-label="How to pay" className="gap-2.5">
        {PAYMENT_METHODS.map((method) => {
          const { subtitle, icon } = PAYMENT_METHOD_DISPLAY[method];
          const isAvailable = isPaymentMethodAvailable(method, booking.totalKobo);
          return (
            <OptionRow
              key={method}
              title={PAYMENT_METHOD_LABELS[method]}
              subtitle={isAvailable ? subtitle : USSD_LIMIT_MESSAGE}
              icon={icon}
              isSelected={method === selectedMethod}
              isDisabled={!isAvailable}
              onSelect={() => setSelectedMethod(method)}
            />
          );
        })}
      </View>
      <SubmitButton
        icon="lock-closed"
        label={isRetry ? 'Try again' : `Pay by ${PAYMENT_METHOD_DISPLAY[selectedMethod].name}`}
        offlineAction="pay"
        isLoading={startMutation.isPending}
        onPress={() => startMutation.mutate(selectedMethod)}
      />
    </>
  );
}
