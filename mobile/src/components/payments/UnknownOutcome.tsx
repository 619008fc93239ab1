import type { ReactElement } from 'react';
import { PaymentOutcome } from './PaymentOutcome';
import { WaitingStatus } from './WaitingStatus';

export function UnknownOutcome(): ReactElement {
  return (
    <PaymentOutcome
      icon="shield-checkmark"
      message="Please do not pay again. If the money left your account, it counts for this booking. If not, you can try again here.">
      <WaitingStatus title="Waiting for your bank" />
    </PaymentOutcome>
  );
}
