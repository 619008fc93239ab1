import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@zaure/domain/bookings';
import { formatDateRange } from '@zaure/domain/calendarDates';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookingStatusBadge } from '../bookings/BookingStatusBadge';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FactLabel } from '../common/FactLabel';
import { ListingRow } from '../listings/ListingRow';

const ROW_CLASS_NAME = 'flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1';

export function AdminBookingCard({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('AdminBooking', { bookingId: booking.id })}
      className="gap-3 p-3">
      <View className={ROW_CLASS_NAME}>
        <AppText variant="small" weight="extrabold">
          {booking.reference}
        </AppText>
        <BookingStatusBadge booking={booking} />
      </View>
      <ListingRow isLarge listing={booking.listing}>
        <AppText variant="small" weight="semibold" numberOfLines={1}>
          {booking.tenant.displayName}
        </AppText>
      </ListingRow>
      <View className={ROW_CLASS_NAME}>
        <FactLabel icon="calendar-outline" text={formatDateRange(booking)} />
        <AppText weight="extrabold" color="brand">
          {formatNaira(booking.totalKobo)}
        </AppText>
      </View>
    </Card>
  );
}
