import { useNavigation } from '@react-navigation/native';
import type { Booking, BookingRole } from '@zaure/domain/bookings';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatStayDates } from '../checkout/stayLabels';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PhotoImage } from '../common/PhotoImage';
import { BookingStatusBadge } from './BookingStatusBadge';

interface BookingListItemProps {
  booking: Booking;
  /** An owner sees the tenant's name and their own share. A tenant sees the area and the total. */
  viewerRole: BookingRole;
  /** The booking's next action, under the part that opens it. */
  children?: ReactNode;
}

export function BookingListItem({
  booking,
  viewerRole,
  children,
}: BookingListItemProps): ReactElement {
  const navigation = useNavigation();
  const { listing, tenant } = booking;
  const { title, subtitle, amountKobo } =
    viewerRole === 'owner'
      ? { title: tenant.displayName, subtitle: listing.title, amountKobo: booking.ownerAmountKobo }
      : { title: listing.title, subtitle: listing.location.name, amountKobo: booking.totalKobo };

  return (
    <Card className="gap-3 p-3">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
        className="flex-row gap-3 active:opacity-70">
        <PhotoImage
          photo={listing.coverPhoto}
          variant="thumbnail"
          className="min-h-24 w-[30%] rounded-field"
        />
        <View className="flex-1">
          <AppText weight="bold" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="small" color="textMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
          <AppText variant="small" weight="semibold">
            {formatStayDates(booking, booking.priceUnit)}
          </AppText>
          <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <BookingStatusBadge booking={booking} />
            {amountKobo > 0 && (
              <AppText weight="extrabold" color="brand">
                {formatNaira(amountKobo)}
              </AppText>
            )}
          </View>
        </View>
      </Pressable>
      {children}
    </Card>
  );
}
