import type { BookingSummary } from '@zaure/domain/bookings';
import { formatDateRange } from '@zaure/domain/calendarDates';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { preventBreakAfterNumbers } from '../../lib/noBreakText';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface BookingSummaryRowProps extends Pick<ListRowProps, 'trailing'> {
  booking: BookingSummary;
  /** For a list that spans several listings. */
  listingTitle?: string;
  /** False leaves more width for the text beside a wide `trailing`. */
  isAvatarShown?: boolean;
  onOpenBooking(bookingId: string): void;
}

export function BookingSummaryRow({
  booking,
  listingTitle,
  isAvatarShown = true,
  onOpenBooking,
  ...rowProps
}: BookingSummaryRowProps): ReactElement {
  const stayText = `${formatDateRange(booking)} · ${formatCount(booking.guestCount, 'guest')}`;

  return (
    <ListRow
      {...rowProps}
      title={booking.tenant.displayName}
      maxTitleLines={2}
      subtitle={preventBreakAfterNumbers(stayText)}
      leading={isAvatarShown && <Avatar user={booking.tenant} />}
      onPress={() => onOpenBooking(booking.id)}>
      {listingTitle !== undefined && (
        <AppText variant="small" color="textMuted" numberOfLines={2}>
          {listingTitle}
        </AppText>
      )}
    </ListRow>
  );
}
