import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBookingQuery } from '../../api/bookings';
import { QueryFallback } from '../../components/common/QueryFallback';
import { RowListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { ProblemForm } from '../../components/support/ProblemForm';

export function ProblemFormScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const bookingQuery = useBookingQuery(route.params.bookingId);

  if (bookingQuery.data) return <ProblemForm booking={bookingQuery.data} />;
  return (
    <>
      <StackHeader title="Report a problem" />
      <QueryFallback query={bookingQuery} skeleton={<RowListSkeleton />} />
    </>
  );
}
