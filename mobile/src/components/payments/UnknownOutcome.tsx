import type { ReactElement } from 'react';
import { PaymentOutcome } from './PaymentOutcome';
import { WaitingStatus } from './WaitingStatus';

export function UnknownOutcome(): ReactElement {
  return (
    <PaymentOutcome
      icon="shield-checkmark"
      message="Please do not pay again yet. If the money left your account, it counts for this booking. If it did not, we will tell you here.">
      <WaitingStatus title="Waiting for your bank" />
    </PaymentOutcome>
  );
}
