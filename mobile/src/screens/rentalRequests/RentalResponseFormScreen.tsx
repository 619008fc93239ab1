import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRentalRequestQuery } from '../../api/rentalRequests';
import { QueryFallback } from '../../components/common/QueryFallback';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { ResponseForm } from '../../components/rentalRequests/ResponseForm';

export function RentalResponseFormScreen({
  route,
}: StaticScreenProps<{ rentalRequestId: string }>): ReactElement {
  const requestQuery = useRentalRequestQuery(route.params.rentalRequestId);

  if (requestQuery.data) return <ResponseForm rentalRequest={requestQuery.data} />;
  return (
    <>
      <StackHeader title="Respond" />
      <QueryFallback query={requestQuery} skeleton={<CardListSkeleton />} />
    </>
  );
}
