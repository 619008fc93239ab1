import { HOLD_DURATION_MINUTES, type Booking } from '@zaure/domain/bookings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePolledPayment } from '../../api/payments';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { CardPaymentSheet } from './CardPaymentSheet';
import { HoldCountdown } from './HoldCountdown';
import { PaymentAttempt } from './PaymentAttempt';
import { PAYMENT_METHOD_DISPLAY } from './paymentLabels';
import { PaymentMethodForm } from './PaymentMethodForm';
import { PaymentOutcome } from './PaymentOutcome';
import { getPaymentStep, type PaymentStep } from './paymentStep';
import { UnknownOutcome } from './UnknownOutcome';

const STEP_TITLES = {
  choosing: 'Choose how to pay',
  checking: 'Checking your payment',
  expired: 'Your time ran out',
};

function getStepTitle(step: PaymentStep): string {
  if (step.name !== 'paying') return STEP_TITLES[step.name];
  return `Pay by ${PAYMENT_METHOD_DISPLAY[step.payment.method].name}`;
}

interface PaymentSheetProps {
  booking: Booking;
  isOpen: boolean;
  onClose(): void;
  onBookAgain(): void;
}

/** Polls a pending payment for as long as it is mounted, whether open or closed. */
export function PaymentSheet({
  booking,
  isOpen,
  onClose,
  onBookAgain,
}: PaymentSheetProps): ReactElement {
  const payment = usePolledPayment(booking);
  const step = getPaymentStep(booking, payment, useCurrentTime(1_000));
  const sheetProps = { isOpen, onClose, title: getStepTitle(step) };
  const isAttemptInProgress = step.name === 'paying' || step.name === 'checking';

  if (isAttemptInProgress && payment?.instructions?.method === 'card') {
    return (
      <CardPaymentSheet
        {...sheetProps}
        booking={booking}
        payment={payment}
        checkoutUrl={payment.instructions.checkoutUrl}
        isChecking={step.name === 'checking'}
      />
    );
  }
  return (
    <Sheet {...sheetProps}>
      {(step.name === 'choosing' || step.name === 'paying') && (
        <View className="-mt-3 items-start">
          <HoldCountdown booking={booking} />
        </View>
      )}
      {step.name === 'choosing' && <PaymentMethodForm booking={booking} lastPayment={payment} />}
      {step.name === 'paying' && (
        <PaymentAttempt payment={step.payment} instructions={step.instructions} />
      )}
      {step.name === 'checking' && <UnknownOutcome />}
      {step.name === 'expired' && (
        <PaymentOutcome
          icon="hourglass"
          message={`We hold dates for ${HOLD_DURATION_MINUTES} minutes. If you already sent the money, we will book them if they are still free, or refund you in full.`}>
          <PillButton label="Book again" onPress={onBookAgain} />
        </PaymentOutcome>
      )}
    </Sheet>
  );
}
