import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@zaure/domain/bookings';
import { formatDateRange } from '@zaure/domain/calendarDates';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookingStatusBadge } from '../bookings/BookingStatusBadge';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ListingRow } from '../listings/ListingRow';

export function AdminBookingCard({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('AdminBooking', { bookingId: booking.id })}
      className="gap-3 p-3">
      <ListingRow isLarge listing={booking.listing}>
        <AppText variant="small" weight="semibold">
          {booking.tenant.displayName} · {formatDateRange(booking)}
        </AppText>
      </ListingRow>
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge tone="neutral" label={booking.reference} />
        <BookingStatusBadge booking={booking} />
        <AppText weight="extrabold" color="brand" className="ml-auto">
          {formatNaira(booking.totalKobo)}
        </AppText>
      </View>
    </Card>
  );
}
