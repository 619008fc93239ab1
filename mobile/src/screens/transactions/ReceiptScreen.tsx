import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useReceiptQuery } from '../../api/transactions';
import { QueryFallback } from '../../components/common/QueryFallback';
import { StackHeader } from '../../components/common/StackHeader';
import { AmountDetailsSkeleton } from '../../components/transactions/AmountHeadline';
import { ReceiptDetails } from '../../components/transactions/ReceiptDetails';

export function ReceiptScreen({ route }: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const receiptQuery = useReceiptQuery(route.params.bookingId);

  return (
    <>
      <StackHeader title="Receipt" />
      {receiptQuery.data ? (
        <ReceiptDetails receipt={receiptQuery.data} />
      ) : (
        <QueryFallback query={receiptQuery} skeleton={<AmountDetailsSkeleton />} />
      )}
    </>
  );
}
