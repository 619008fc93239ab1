import { useNavigation } from '@react-navigation/native';
import type { ListingSummary } from '@zaure/domain/listings';
import type { RentalResponse } from '@zaure/domain/rentalRequests';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { PhotoImage } from '../common/PhotoImage';
import { ListingCardPrice } from '../listings/ListingCardPrice';
import { formatBedroomCount } from '../listings/listingLabels';
import { ListingRow } from '../listings/ListingRow';
import { formatPostingTime } from './rentalRequestLabels';

function LinkedListing({ listing }: { listing: ListingSummary }): ReactElement {
  const navigation = useNavigation();

  if (listing.status !== 'verified') {
    return (
      <ListingRow listing={listing} className="rounded-card bg-surfaceSubtle p-2">
        <AppText variant="small" weight="bold" color="textMuted">
          Not listed right now
        </AppText>
      </ListingRow>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
      className="overflow-hidden rounded-card bg-surfaceSubtle active:opacity-80">
      <PhotoImage photo={listing.coverPhoto} variant="card" className="h-32" />
      <ListRow
        title={listing.title}
        maxTitleLines={2}
        subtitle={`${formatBedroomCount(listing.bedroomCount)} · ${listing.location.name}`}
        className="px-3 py-2.5">
        <ListingCardPrice listing={listing} />
      </ListRow>
    </Pressable>
  );
}

interface ResponseCardProps {
  response: RentalResponse;
  /** A button under the response. */
  children?: ReactNode;
}

export function ResponseCard({ response, children }: ResponseCardProps): ReactElement {
  return (
    <Card className="gap-3 p-4">
      <ListRow
        title={response.owner.displayName}
        subtitle={formatPostingTime(response.createdAt)}
        leading={<Avatar user={response.owner} />}
      />
      <AppText variant="small">{response.message}</AppText>
      {response.listing && <LinkedListing listing={response.listing} />}
      {children}
    </Card>
  );
}
