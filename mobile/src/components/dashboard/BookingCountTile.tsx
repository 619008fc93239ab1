import { useNavigation } from '@react-navigation/native';
import type { BookingGroup } from '@zaure/domain/dashboard';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconCircle, type IconCircleProps } from '../common/IconCircle';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { BookingSummaryRow } from '../ownerBookings/BookingSummaryRow';

interface BookingCountTileProps extends IconCircleProps {
  title: string;
  emptyMessage: string;
  group: BookingGroup;
  onSeeAll(): void;
}

/** Counts today's arrivals or departures, and opens a sheet that lists them. */
export function BookingCountTile({
  title,
  emptyMessage,
  group,
  onSeeAll,
  ...iconProps
}: BookingCountTileProps): ReactElement {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openBooking(bookingId: string): void {
    setIsSheetOpen(false);
    navigation.navigate('Booking', { bookingId });
  }

  function handleSeeAll(): void {
    setIsSheetOpen(false);
    onSeeAll();
  }

  return (
    <>
      <Card onPress={() => setIsSheetOpen(true)} className="flex-1 flex-row items-center gap-2 p-3">
        <IconCircle {...iconProps} />
        <View className="flex-1">
          <AppText variant="heading">{group.count}</AppText>
          <AppText variant="caption" color="textMuted">
            {title}
          </AppText>
        </View>
      </Card>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={title}>
        {group.count === 0 && <AppText color="textMuted">{emptyMessage}</AppText>}
        {group.bookings.map((booking) => (
          <BookingSummaryRow
            key={booking.id}
            booking={booking}
            listingTitle={booking.listing.title}
            onOpenBooking={openBooking}
          />
        ))}
        <PillButton
          variant="secondary"
          label="See all bookings"
          className="pt-2"
          onPress={handleSeeAll}
        />
      </Sheet>
    </>
  );
}
