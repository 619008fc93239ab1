import { useNavigation } from '@react-navigation/native';
import type { ListingSummary } from '@zaure/domain/listings';
import type { Conversation } from '@zaure/domain/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRentalRequestQuery } from '../../api/rentalRequests';
import { BookingStatusBadge } from '../bookings/BookingStatusBadge';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { DisclosureIcon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import type { ListRowProps } from '../common/ListRow';
import { PhotoImage } from '../common/PhotoImage';
import { formatListingSubtitle } from '../listings/listingLabels';
import { formatRequestTitle } from '../rentalRequests/rentalRequestLabels';

type SubjectLayoutProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'trailing' | 'onPress'
>;

interface ListingSubjectProps {
  listing: ListingSummary;
  booking: Conversation['booking'];
}

/** Unlike ListRow it never wraps, since it is pinned above the messages. */
function SubjectLayout({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
}: SubjectLayoutProps): ReactElement {
  return (
    <Card onPress={onPress} className="mx-4 mb-2 flex-row items-center gap-3 p-2.5">
      {leading}
      <View className="flex-1">
        <AppText weight="bold" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="small" color="textMuted" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
      {trailing || <DisclosureIcon />}
    </Card>
  );
}

function ListingSubject({ listing, booking }: ListingSubjectProps): ReactElement {
  const navigation = useNavigation();
  const unlistedBadge = listing.status !== 'verified' && (
    <Badge tone="neutral" label="Not listed" />
  );

  function openSubject(): void {
    if (booking) navigation.navigate('Booking', { bookingId: booking.id });
    else navigation.navigate('Listing', { listingId: listing.id });
  }

  return (
    <SubjectLayout
      title={listing.title}
      subtitle={formatListingSubtitle(listing)}
      leading={
        <PhotoImage
          photo={listing.coverPhoto}
          variant="thumbnail"
          className="h-12 w-12 rounded-field"
        />
      }
      trailing={booking ? <BookingStatusBadge booking={booking} /> : unlistedBadge}
      onPress={openSubject}
    />
  );
}

function RentalRequestSubject({
  rentalRequestId,
}: {
  rentalRequestId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const rentalRequest = useRentalRequestQuery(rentalRequestId).data;
  if (!rentalRequest) return null;

  return (
    <SubjectLayout
      title={formatRequestTitle(rentalRequest)}
      subtitle="Rental request"
      leading={<IconCircle icon="megaphone-outline" />}
      trailing={rentalRequest.status === 'closed' && <Badge tone="neutral" label="Closed" />}
      onPress={() => navigation.navigate('RentalRequest', { rentalRequestId })}
    />
  );
}

/** What the conversation is about: its listing with any booking, or else its rental request. */
export function SubjectCard({ conversation }: { conversation: Conversation }): ReactElement | null {
  const { listing, booking, rentalRequestId } = conversation;
  if (listing) return <ListingSubject listing={listing} booking={booking} />;
  return rentalRequestId ? <RentalRequestSubject rentalRequestId={rentalRequestId} /> : null;
}
