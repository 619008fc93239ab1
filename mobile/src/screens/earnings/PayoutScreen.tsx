import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePayoutQuery } from '../../api/payouts';
import { QueryFallback } from '../../components/common/QueryFallback';
import { StackHeader } from '../../components/common/StackHeader';
import { PayoutDetails } from '../../components/earnings/PayoutDetails';
import { AmountDetailsSkeleton } from '../../components/transactions/AmountHeadline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

export function PayoutScreen({ route }: StaticScreenProps<{ payoutId: string }>): ReactElement {
  const payoutQuery = usePayoutQuery(route.params.payoutId);
  useRefetchOnFocus(payoutQuery);

  return (
    <>
      <StackHeader title="Payout" />
      {payoutQuery.data ? (
        <PayoutDetails payout={payoutQuery.data} />
      ) : (
        <QueryFallback query={payoutQuery} skeleton={<AmountDetailsSkeleton />} />
      )}
    </>
  );
}
