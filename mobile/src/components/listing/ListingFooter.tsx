import { useNavigation } from '@react-navigation/native';
import { calculateQuote } from '@zaure/domain/bookings';
import { formatDateRange } from '@zaure/domain/calendarDates';
import { getDisplayedPrice, type DisplayedPrice } from '@zaure/domain/displayedPrice';
import type { Listing } from '@zaure/domain/listings';
import type { Stay } from '@zaure/domain/stays';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useOwnBooking } from '../../hooks/useOwnBooking';
import type { StayChoice } from '../../hooks/useStayChoice';
import { useIsOnline } from '../../stores/connectionStore';
import { useCurrentUser } from '../../stores/sessionStore';
import { DatesTakenNotice } from '../checkout/DatesTakenNotice';
import { Notice } from '../common/Notice';
import { OfflineHint } from '../common/OfflineHint';
import { ListingMessageButton } from '../messages/MessageButtons';
import { PriceBar } from './PriceBar';

interface ListingFooterProps {
  listing: Listing;
  choice: StayChoice;
  onBook(): void;
}

function getStayPrice(rate: Pick<Listing, 'priceKobo' | 'priceUnit'>, stay?: Stay): DisplayedPrice {
  if (!stay) return getDisplayedPrice(rate);
  const quote = calculateQuote(rate, stay);
  const periodLabel =
    rate.priceUnit === 'night'
      ? formatDateRange(quote)
      : formatCount(stay.periodCount, rate.priceUnit);
  return { totalKobo: quote.totalKobo, periodLabel };
}

/** The price with the viewer's next action. Render it inside ScreenFooter. */
export function ListingFooter({ listing, choice, onBook }: ListingFooterProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isOwnListing = useCurrentUser()?.id === listing.owner.id;
  const ownBooking = useOwnBooking(listing, choice);
  const price = getStayPrice(listing, choice.stay);

  if (isOwnListing) {
    const openEditor = (): void => navigation.navigate('ListingEditor', { listingId: listing.id });
    return (
      <PriceBar
        price={price}
        action={{ variant: 'tint', label: 'Edit listing', onPress: openEditor }}
      />
    );
  }
  if (listing.status !== 'verified') {
    return (
      <Notice tone="warning" message="This place is not listed now, so it cannot be booked." />
    );
  }
  if (ownBooking) {
    const label = ownBooking.paidAt ? 'Your booking' : 'Finish paying';
    const openBooking = (): void => navigation.navigate('Booking', { bookingId: ownBooking.id });
    return (
      <PriceBar
        price={getStayPrice(ownBooking, ownBooking)}
        action={{ label, onPress: openBooking }}
      />
    );
  }
  return (
    <>
      {choice.isTaken && <DatesTakenNotice />}
      <PriceBar
        price={price}
        action={{ label: 'Book', isDisabled: !isOnline, onPress: onBook }}
        secondaryAction={<ListingMessageButton listingId={listing.id} />}
      />
      <OfflineHint action="book" />
    </>
  );
}
