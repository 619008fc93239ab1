import { useNavigation } from '@react-navigation/native';
import { canSubmitListing, type OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { ListingStatus } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../common/Card';
import { CircleButton } from '../common/CircleButton';
import { ListRow } from '../common/ListRow';
import { PhotoImage } from '../common/PhotoImage';
import { PillButton } from '../common/PillButton';
import { formatListingSubtitle } from '../listings/listingLabels';
import { RatingLabel } from '../listings/RatingLabel';
import { formatListingTitle } from './draftLabels';
import { ListingStatusBadge } from './ListingStatusBadge';
import { ListingStatusNotice } from './ListingStatusNotice';
import { OwnerPrice } from './OwnerPrice';
import { ResumeButton } from './ResumeButton';
import { UploadsNotice } from './UploadsNotice';

const EDIT_LABELS: Partial<Record<ListingStatus, string>> = {
  draft: 'Finish listing',
  rejected: 'Fix and resubmit',
};

interface OwnerListingCardProps {
  listing: OwnerListingSummary;
  onOpenActions(): void;
}

export function OwnerListingCard({ listing, onOpenActions }: OwnerListingCardProps): ReactElement {
  const navigation = useNavigation();
  const params = { listingId: listing.id };
  const title = formatListingTitle(listing);
  const needsSubmission = canSubmitListing(listing.status);
  const openEditor = (): void => navigation.navigate('ListingEditor', params);
  const openListing = (): void => navigation.navigate('Listing', params);

  return (
    <Card className="gap-3 p-3">
      <ListRow
        title={title}
        maxTitleLines={2}
        subtitle={formatListingSubtitle(listing)}
        leading={
          <PhotoImage
            photo={listing.coverPhoto}
            variant="thumbnail"
            className="min-h-24 w-[32%] self-stretch rounded-field"
          />
        }
        trailing={false}
        onPress={needsSubmission ? openEditor : openListing}>
        <OwnerPrice listing={listing} />
        <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-1">
          <ListingStatusBadge status={listing.status} />
          {listing.ratingCount > 0 && <RatingLabel isCountShown listing={listing} />}
        </View>
      </ListRow>
      <ListingStatusNotice listing={listing} />
      <UploadsNotice listingId={listing.id} />
      {listing.status === 'paused' && <ResumeButton key={listing.id} listingId={listing.id} />}
      <View className="flex-row items-center gap-2">
        <PillButton
          isCompact
          variant="tint"
          label={EDIT_LABELS[listing.status] ?? 'Edit'}
          onPress={openEditor}
          className="grow"
        />
        {!needsSubmission && (
          <PillButton
            isCompact
            variant="tint"
            label="Calendar"
            onPress={() => navigation.navigate('Availability', params)}
            className="grow"
          />
        )}
        <CircleButton
          icon="ellipsis-horizontal"
          label={`More options for ${title}`}
          onPress={onOpenActions}
        />
      </View>
    </Card>
  );
}
