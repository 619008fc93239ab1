import type { Payment, PaymentInstructions } from '@zaure/domain/payments';
import type { ReactElement } from 'react';
import { ChangeMethodButton } from './ChangeMethodButton';
import { TransferDetails } from './TransferDetails';
import { UssdDetails } from './UssdDetails';

interface PaymentAttemptProps {
  payment: Payment;
  instructions: PaymentInstructions;
}

/** How to complete a pending payment outside the app. A card payment has CardPaymentSheet. */
export function PaymentAttempt({ payment, instructions }: PaymentAttemptProps): ReactElement {
  const { amountKobo } = payment;

  return (
    <>
      {instructions.method === 'bank_transfer' && (
        <TransferDetails instructions={instructions} amountKobo={amountKobo} />
      )}
      {instructions.method === 'ussd' && (
        <UssdDetails code={instructions.code} amountKobo={amountKobo} />
      )}
      <ChangeMethodButton payment={payment} />
    </>
  );
}
