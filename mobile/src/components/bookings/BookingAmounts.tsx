import type { Booking, BookingRole } from '@zaure/domain/bookings';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { PriceBreakdown } from '../checkout/PriceBreakdown';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ValueRow } from '../common/ValueRow';
import { formatStaySize } from './bookingLabels';

interface BookingAmountsProps {
  booking: Booking;
  viewerRole: BookingRole;
}

export function BookingAmounts({ booking, viewerRole }: BookingAmountsProps): ReactElement {
  return (
    <Card className="gap-2 p-4">
      {viewerRole === 'tenant' && <AppText weight="bold">{formatStaySize(booking)}</AppText>}
      <PriceBreakdown rate={booking} periodCount={booking.periodCount} />
      {viewerRole === 'owner' && booking.paidAt && (
        <ValueRow
          isTotal
          label={booking.status === 'requested' ? 'You get, if you accept' : 'You get'}
          value={formatNaira(booking.ownerAmountKobo)}
        />
      )}
    </Card>
  );
}
