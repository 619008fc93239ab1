import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@zaure/domain/bookings';
import { formatNaira } from '@zaure/domain/money';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { preventBreakAfterNumbers, preventBreaks } from '../../lib/noBreakText';
import { formatStayDate } from '../checkout/stayLabels';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { BookingRequestActions } from './BookingRequestActions';
import { ResponseDeadlineBadge } from './ResponseDeadlineBadge';

export function BookingRequestCard({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const periodText = formatCount(booking.periodCount, booking.priceUnit);
  const startText = preventBreaks(`${formatStayDate(booking.startDate)} · paid`);
  const stayText = `${periodText} from ${startText}`;

  return (
    <Card className="gap-3 p-4">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
        className="gap-3 active:opacity-70">
        <View className="flex-row items-center gap-3">
          <Avatar user={booking.tenant} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
              <AppText weight="bold" numberOfLines={2} className="shrink">
                {booking.tenant.displayName}
              </AppText>
              <ResponseDeadlineBadge booking={booking} />
            </View>
            <AppText variant="small" color="textMuted" numberOfLines={1}>
              {booking.listing.title}
            </AppText>
          </View>
        </View>
        <View className="flex-row items-center gap-3">
          <AppText variant="small" color="textMuted" className="flex-1">
            {preventBreakAfterNumbers(stayText)}
          </AppText>
          <AppText weight="extrabold" color="brand">
            {formatNaira(booking.ownerAmountKobo)}
          </AppText>
        </View>
      </Pressable>
      {/* FlashList recycles this card, and the key keeps one booking's sheet from another. */}
      <BookingRequestActions key={booking.id} booking={booking} />
    </Card>
  );
}
