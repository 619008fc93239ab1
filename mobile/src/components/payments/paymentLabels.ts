import { formatNaira } from '@zaure/domain/money';
import type { Payment, PaymentMethod } from '@zaure/domain/payments';
import type { IconName } from '../common/Icon';

interface PaymentMethodDisplay {
  subtitle: string;
  icon: IconName;
  /** Completes "Pay by …" and "Paid by …". */
  name: string;
}

export const PAYMENT_METHOD_DISPLAY: Record<PaymentMethod, PaymentMethodDisplay> = {
  card: { subtitle: 'Verve, Mastercard or Visa', icon: 'card-outline', name: 'card' },
  bank_transfer: {
    subtitle: 'From your bank’s app',
    icon: 'swap-horizontal-outline',
    name: 'bank transfer',
  },
  ussd: { subtitle: 'Dial a code on your phone', icon: 'keypad-outline', name: 'USSD' },
};

/** Why the last attempt did not pay for the booking. Undefined when the tenant abandoned it. */
export function findPaymentFailureMessage(payment: Payment | null): string | undefined {
  if (!payment) return undefined;
  const { method, failureReason, receivedKobo, amountKobo } = payment;

  if (receivedKobo > 0 && receivedKobo !== amountKobo) {
    return `We received ${formatNaira(receivedKobo)} instead of ${formatNaira(amountKobo)}, so we are sending it back. Pay the exact amount to book.`;
  }
  if (failureReason === 'provider_unavailable') {
    return 'We could not start that payment. You were not charged.';
  }
  if (failureReason !== 'declined') return undefined;
  const cause = method === 'card' ? 'Your card was refused' : 'That payment did not go through';
  return `${cause}. You were not charged. Try again, or pay another way.`;
}
