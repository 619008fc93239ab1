import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@zaure/domain/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookingStatusBadge } from '../bookings/BookingStatusBadge';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PhotoImage } from '../common/PhotoImage';
import { LISTING_TYPE_DISPLAY } from '../listings/listingLabels';

function SubjectStatus({ conversation }: { conversation: Conversation }): ReactElement {
  if (conversation.booking) return <BookingStatusBadge booking={conversation.booking} />;
  if (conversation.listing?.status !== 'verified')
    return <Badge tone="neutral" label="Not listed" />;
  return <Icon name="chevron-forward" size={18} color="textMuted" />;
}

/** The listing that the conversation is about. Opens the booking when there is one. */
export function SubjectCard({ conversation }: { conversation: Conversation }): ReactElement | null {
  const navigation = useNavigation();
  const { listing, booking } = conversation;
  if (!listing) return null;

  const openSubject = (): void =>
    booking
      ? navigation.navigate('Booking', { bookingId: booking.id })
      : navigation.navigate('Listing', { listingId: listing.id });

  return (
    <Card onPress={openSubject} className="mx-4 mb-1 mt-3 flex-row items-center gap-3 p-2.5">
      <PhotoImage
        photo={listing.coverPhoto}
        variant="thumbnail"
        className="h-12 w-12 rounded-field"
      />
      <View className="flex-1">
        <AppText weight="bold" numberOfLines={1}>
          {listing.title}
        </AppText>
        <AppText variant="small" color="textMuted" numberOfLines={1}>
          {LISTING_TYPE_DISPLAY[listing.type].label} · {listing.location.name}
        </AppText>
      </View>
      <SubjectStatus conversation={conversation} />
    </Card>
  );
}
