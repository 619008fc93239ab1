import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { ReactElement } from 'react';
import { Notice } from '../common/Notice';
import { formatDraftProgress } from './draftLabels';

/** Says why tenants cannot find the listing. A verified listing has no notice. */
export function ListingStatusNotice({
  listing,
}: {
  listing: OwnerListingSummary;
}): ReactElement | null {
  if (listing.rejectionReason) {
    return <Notice tone="danger" isAlert={false} message={listing.rejectionReason} />;
  }

  switch (listing.status) {
    case 'draft':
      return (
        <Notice
          tone="neutral"
          icon="list-outline"
          message={formatDraftProgress(listing.missingItems)}
        />
      );
    case 'pending':
      return (
        <Notice
          tone="neutral"
          icon="hourglass-outline"
          message="We will tell you once it is checked."
        />
      );
    case 'paused':
      return <Notice tone="neutral" icon="eye-off-outline" message="Hidden until you resume it." />;
    default:
      return null;
  }
}
