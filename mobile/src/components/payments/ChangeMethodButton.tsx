import type { Payment } from '@zaure/domain/payments';
import type { ReactElement } from 'react';
import { useAbandonPaymentMutation } from '../../api/payments';
import { ErrorNotice } from '../common/Notice';
import { SubmitButton } from '../common/SubmitButton';

/** Abandons a pending payment, with the server's refusal above the button. */
export function ChangeMethodButton({ payment }: { payment: Payment }): ReactElement {
  const abandonMutation = useAbandonPaymentMutation(payment);

  return (
    <>
      {abandonMutation.error && <ErrorNotice error={abandonMutation.error} />}
      <SubmitButton
        variant="secondary"
        label="Pay another way"
        offlineAction="see your payment’s progress"
        isLoading={abandonMutation.isPending}
        onPress={abandonMutation.mutate}
      />
    </>
  );
}
