import { useNavigation } from '@react-navigation/native';
import type { ListingSummary } from '@zaure/domain/listings';
import type { RentalResponse } from '@zaure/domain/rentalRequests';
import type { ReactElement, ReactNode } from 'react';
import { formatElapsedTime } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ListingCardPrice } from '../listings/ListingCardPrice';
import { ListingRow } from '../listings/ListingRow';

const LISTING_CLASS_NAME = 'rounded-card bg-surfaceSubtle p-2';

function LinkedListing({ listing }: { listing: ListingSummary }): ReactElement {
  const navigation = useNavigation();

  if (listing.status !== 'verified') {
    return (
      <ListingRow isLarge listing={listing} className={LISTING_CLASS_NAME}>
        <AppText variant="small" weight="bold" color="textMuted">
          Not listed right now
        </AppText>
      </ListingRow>
    );
  }
  return (
    <ListingRow
      isLarge
      listing={listing}
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
      className={LISTING_CLASS_NAME}>
      <ListingCardPrice listing={listing} />
    </ListingRow>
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
        subtitle={formatElapsedTime(response.createdAt)}
        leading={<Avatar user={response.owner} />}
      />
      <AppText variant="small">{response.message}</AppText>
      {response.listing && <LinkedListing listing={response.listing} />}
      {children}
    </Card>
  );
}
