import { formatDateRange } from '@zaure/domain/calendarDates';
import type { TicketBooking } from '@zaure/domain/support';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { PhotoImage } from '../common/PhotoImage';

interface TicketBookingCardProps {
  booking: TicketBooking;
  onPress(): void;
  /** Actions on the booking, under the part that opens it. */
  children?: ReactNode;
}

/** The booking that a ticket refers to, above its messages. */
export function TicketBookingCard({
  booking,
  onPress,
  children,
}: TicketBookingCardProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    // Hidden and not unmounted, because the keyboard can belong to a sheet among `children`.
    <Card className={clsx('mx-4 mb-2 gap-2.5 p-2.5', isKeyboardVisible ? 'hidden' : 'flex')}>
      <ListRow
        title={booking.listing.title}
        maxTitleLines={1}
        subtitle={`${booking.reference} · ${formatDateRange(booking)}`}
        leading={
          <PhotoImage
            photo={booking.listing.coverPhoto}
            variant="thumbnail"
            className="h-12 w-12 rounded-field"
          />
        }
        onPress={onPress}>
        {booking.isPayoutFrozen && (
          <AppText variant="small" weight="bold" color="warning">
            Payout on hold
          </AppText>
        )}
      </ListRow>
      {children}
    </Card>
  );
}
