import type { Booking, BookingRole } from '@zaure/domain/bookings';
import { canTransition } from '@zaure/domain/bookingTransitions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { CancellationPolicyRow } from '../checkout/CancellationPolicyRow';
import { Avatar } from '../common/Avatar';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { OwnerRow } from '../listings/OwnerRow';
import { ResponseDeadlineBadge } from '../ownerBookings/ResponseDeadlineBadge';
import { BookingSupportMenu, PayoutHoldNotice } from '../support/BookingSupport';
import { BookingAmounts } from './BookingAmounts';
import { formatStaySize } from './bookingLabels';
import { BookingMenu } from './BookingMenu';
import { BookingTimeline } from './BookingTimeline';
import { StayCard } from './StayCard';
import { listTimelineSteps } from './timelineSteps';

interface BookingDetailsProps {
  booking: Booking;
  viewerRole: BookingRole;
}

function TenantRow({ booking }: { booking: Booking }): ReactElement {
  const titlePrefix = booking.confirmedAt ? 'Booked by' : 'Requested by';

  return (
    <ListRow
      title={`${titlePrefix} ${booking.tenant.displayName}`}
      subtitle={formatStaySize(booking)}
      leading={<Avatar user={booking.tenant} />}
      trailing={<ResponseDeadlineBadge booking={booking} />}
    />
  );
}

/** Everything under BookingHero, which its first card overlaps. */
export function BookingDetails({ booking, viewerRole }: BookingDetailsProps): ReactElement {
  const now = useCurrentTime(10_000);
  const isTenant = viewerRole === 'tenant';
  const canCancel = canTransition(booking, 'cancelled', viewerRole, now);

  return (
    <View className="-mt-8 gap-4 px-6">
      <StayCard booking={booking} />
      <PayoutHoldNotice booking={booking} viewerRole={viewerRole} />
      {!isTenant && <TenantRow booking={booking} />}
      <BookingTimeline steps={listTimelineSteps(booking, viewerRole, now)} />
      <Divider />
      {isTenant && <OwnerRow owner={booking.owner} />}
      {isTenant && canCancel && booking.status === 'confirmed' && (
        <CancellationPolicyRow policy={booking.cancellationPolicy} startDate={booking.startDate} />
      )}
      <BookingAmounts booking={booking} viewerRole={viewerRole} />
      <BookingMenu booking={booking} viewerRole={viewerRole} canCancel={canCancel} />
      <BookingSupportMenu booking={booking} viewerRole={viewerRole} />
    </View>
  );
}
