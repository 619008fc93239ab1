import { useNavigation } from '@react-navigation/native';
import { formatPhoneNumber } from '@zaure/domain/identifiers';
import { formatCount } from '@zaure/domain/text';
import { MAX_VERIFIED_LISTING_COUNT, type ListingVerification } from '@zaure/domain/verification';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatEmail } from '../../lib/emailFormat';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { OwnerPrice } from '../ownerListings/OwnerPrice';
import { ChangesPanel } from './ChangesPanel';
import { PhotoStrip } from './PhotoStrip';

function formatVerifiedCount(listingCount: number): string {
  if (listingCount === 0) return 'No verified listings yet';
  if (listingCount === MAX_VERIFIED_LISTING_COUNT) return `${listingCount}+ verified listings`;
  return formatCount(listingCount, 'verified listing');
}

function formatReportCount(reportCount: number): string {
  return reportCount === 0 ? 'no reports' : formatCount(reportCount, 'report');
}

/** The photos, address, price, history and owner of a listing under verification. */
export function VerificationSummary({
  verification,
}: {
  verification: ListingVerification;
}): ReactElement {
  const navigation = useNavigation();
  const { listing, owner, verifiedListingCount, lastApproval, lastRejectionReason } = verification;
  const contactText = owner.phone ? formatPhoneNumber(owner.phone) : formatEmail(owner.email ?? '');

  return (
    <>
      <PhotoStrip photos={listing.photos} approvedPhotoIds={lastApproval?.photoIds} />
      <View>
        <AppText role="heading" variant="heading">
          {listing.title}
        </AppText>
        <AppText variant="small" color="textMuted">
          {`${listing.address}, ${listing.location.name}`}
        </AppText>
        <OwnerPrice listing={listing} />
      </View>
      {lastApproval && <ChangesPanel approval={lastApproval} listing={listing} />}
      {lastRejectionReason && (
        <Notice tone="warning" message={`Last rejected with: “${lastRejectionReason}”`} />
      )}
      <ListRow
        title={owner.displayName}
        subtitle={`${formatVerifiedCount(verifiedListingCount)} · ${formatReportCount(verification.reportCount)}`}
        leading={<Avatar user={owner} />}
        onPress={() => navigation.navigate('AdminAccount', { userId: owner.id })}>
        <AppText variant="small" color="textMuted">
          {contactText}
        </AppText>
      </ListRow>
    </>
  );
}
