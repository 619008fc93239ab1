import { useNavigation } from '@react-navigation/native';
import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { Menu } from '../common/Menu';
import { PhotoImage } from '../common/PhotoImage';
import { Section } from '../common/Section';
import { TextButton } from '../common/TextButton';
import { formatDraftProgress, formatListingTitle } from '../ownerListings/draftLabels';

function formatNextStep({ status, rejectionReason, missingItems }: OwnerListingSummary): string {
  if (status === 'rejected') return `Rejected: ${rejectionReason}`;
  if (status === 'pending') return 'We are checking this listing.';
  return `Draft. ${formatDraftProgress(missingItems)}`;
}

export function UnverifiedListingsSection({
  listings,
}: {
  listings: OwnerListingSummary[];
}): ReactElement | null {
  const navigation = useNavigation();
  if (listings.length === 0) return null;

  const seeAllButton = (
    <TextButton
      label="See all"
      accessibilityLabel="See all listings"
      className="-my-2"
      onPress={() => navigation.navigate('Tabs', { screen: 'OwnerListings' })}
    />
  );
  return (
    <Section title="Not live yet" action={seeAllButton}>
      <Menu>
        {listings.map((listing) => (
          <ListRow
            key={listing.id}
            title={formatListingTitle(listing)}
            maxTitleLines={2}
            leading={
              <PhotoImage
                photo={listing.coverPhoto}
                variant="thumbnail"
                className="h-[52px] w-[52px] rounded-field"
              />
            }
            className="py-3"
            onPress={() => navigation.navigate('ListingEditor', { listingId: listing.id })}>
            <AppText
              variant="small"
              color={listing.status === 'rejected' ? 'danger' : 'textMuted'}
              numberOfLines={2}>
              {formatNextStep(listing)}
            </AppText>
          </ListRow>
        ))}
      </Menu>
    </Section>
  );
}
