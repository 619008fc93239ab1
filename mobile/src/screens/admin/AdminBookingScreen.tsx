import type { StaticScreenProps } from '@react-navigation/native';
import { canRefundBooking } from '@zaure/domain/admin';
import type { ReactElement } from 'react';
import { useAdminBookingQuery } from '../../api/adminPayments';
import { AdminBookingContent } from '../../components/admin/AdminBookingContent';
import { DisputeActions } from '../../components/admin/DisputeActions';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScrollBody } from '../../components/common/ScrollBody';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getCurrentTime } from '../../lib/clock';

export function AdminBookingScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const bookingQuery = useAdminBookingQuery(route.params.bookingId);
  const booking = bookingQuery.data;
  const hasActions =
    booking && (booking.isPayoutFrozen || canRefundBooking(booking, getCurrentTime()));
  useRefetchOnFocus(bookingQuery);

  return (
    <>
      <StackHeader title="Booking" />
      {booking ? (
        <ScrollBody
          onRefresh={bookingQuery.refetch}
          footer={hasActions && <DisputeActions booking={booking} />}>
          <AdminBookingContent booking={booking} />
        </ScrollBody>
      ) : (
        <QueryFallback query={bookingQuery} skeleton={<CardListSkeleton />} />
      )}
    </>
  );
}
