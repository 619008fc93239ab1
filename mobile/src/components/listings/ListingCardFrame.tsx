import { useNavigation } from '@react-navigation/native';
import type { DateRange } from '@zaure/domain/calendarDates';
import type { ListingSummary } from '@zaure/domain/listings';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { WishlistButton } from '../wishlist/WishlistButton';

/** The dates and guests of a search, which carry through to the listing and its checkout. */
export interface RequestedStay extends Partial<DateRange> {
  guestCount?: number;
}

const LAYOUTS = {
  large: { frame: 'rounded-sheet', content: 'rounded-sheet', button: 'right-2.5 top-2.5' },
  compact: { frame: 'w-[220px] rounded-card', content: 'rounded-card', button: 'right-1 top-1' },
  horizontal: {
    frame: 'rounded-card border border-border',
    content: 'flex-row rounded-card',
    button: 'left-0.5 top-0.5',
  },
};

interface ListingCardFrameProps {
  listing: ListingSummary;
  stay?: RequestedStay;
  layout: keyof typeof LAYOUTS;
  children: ReactNode;
}

/** The surface of a card: a button that opens the listing, with the wishlist button over it. */
export function ListingCardFrame({
  listing,
  stay = {},
  layout,
  children,
}: ListingCardFrameProps): ReactElement {
  const navigation = useNavigation();
  const classNames = LAYOUTS[layout];

  function openListing(): void {
    const { startDate, endDate, guestCount } = stay;
    navigation.navigate('Listing', { listingId: listing.id, startDate, endDate, guestCount });
  }

  return (
    <View style={SHADOWS.card} className={clsx('bg-surface', classNames.frame)}>
      <Pressable
        role="button"
        onPress={openListing}
        className={clsx('grow overflow-hidden active:opacity-80', classNames.content)}>
        {children}
      </Pressable>
      <WishlistButton
        listing={listing}
        variant={layout === 'large' ? 'onPhoto' : 'onThumbnail'}
        className={clsx('absolute', classNames.button)}
      />
    </View>
  );
}
