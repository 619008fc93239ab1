import type { Payment, PaymentInstructions } from '@zaure/domain/payments';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAbandonPaymentMutation } from '../../api/payments';
import { getErrorMessage } from '../../lib/errors';
import { EmbeddedPage } from '../common/EmbeddedPage';
import { Notice } from '../common/Notice';
import { SubmitButton } from '../common/SubmitButton';
import { TransferDetails } from './TransferDetails';
import { UssdDetails } from './UssdDetails';

// The sheet's handle, title, countdown, button and padding.
const SHEET_CONTROLS_HEIGHT = 215;

/** Fills the sheet to the top of the screen, which keeps the provider's fields above the keyboard. */
function CardPage({ url }: { url: string }): ReactElement {
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom - SHEET_CONTROLS_HEIGHT;

  return (
    <View style={{ height }} className="-mx-6 border-y border-border">
      <EmbeddedPage url={url} title="Card payment" />
    </View>
  );
}

interface PaymentAttemptProps {
  payment: Payment;
  instructions: PaymentInstructions;
}

/** How to complete a pending payment. */
export function PaymentAttempt({ payment, instructions }: PaymentAttemptProps): ReactElement {
  const abandonMutation = useAbandonPaymentMutation(payment);
  const { amountKobo } = payment;

  return (
    <>
      {instructions.method === 'card' && <CardPage url={instructions.checkoutUrl} />}
      {instructions.method === 'bank_transfer' && (
        <TransferDetails instructions={instructions} amountKobo={amountKobo} />
      )}
      {instructions.method === 'ussd' && (
        <UssdDetails code={instructions.code} amountKobo={amountKobo} />
      )}
      {abandonMutation.error && (
        <Notice tone="danger" message={getErrorMessage(abandonMutation.error)} />
      )}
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
