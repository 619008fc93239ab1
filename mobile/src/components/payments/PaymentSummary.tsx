import type { Booking } from '@zaure/domain/bookings';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { formatStayDates } from '../checkout/stayLabels';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { Skyline } from '../common/Skyline';

export function PaymentSummary({ booking }: { booking: Booking }): ReactElement {
  return (
    <BrandGradient direction="diagonal" className="overflow-hidden rounded-sheet px-5 py-4">
      <Skyline className="opacity-50" />
      <AppText variant="small" weight="bold" color="navy" numberOfLines={1}>
        {booking.listing.title}
      </AppText>
      <AppText variant="display" color="navy" numberOfLines={1} adjustsFontSizeToFit>
        {formatNaira(booking.totalKobo)}
      </AppText>
      <AppText variant="small" weight="bold" color="navy">
        {formatStayDates(booking, booking.priceUnit)}
      </AppText>
    </BrandGradient>
  );
}
