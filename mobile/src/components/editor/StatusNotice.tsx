import type { OwnerListing } from '@zaure/domain/listingDrafts';
import type { ReactElement } from 'react';
import { Notice } from '../common/Notice';

export function StatusNotice({ listing }: { listing: OwnerListing }): ReactElement {
  switch (listing.status) {
    case 'draft':
      return (
        <Notice
          tone="neutral"
          icon="create-outline"
          message="Draft. Only you can see it for now."
        />
      );
    case 'pending':
      return (
        <Notice
          tone="warning"
          icon="time-outline"
          message="Pending. We will notify you as soon as it has been checked."
        />
      );
    case 'verified':
      return (
        <Notice
          tone="success"
          icon="shield-checkmark"
          message="Verified. Tenants can find and book it."
        />
      );
    case 'paused':
      return (
        <Notice
          tone="neutral"
          icon="pause-circle-outline"
          message="Paused. Tenants cannot find or book it."
        />
      );
    case 'rejected':
      return (
        <Notice tone="danger" isAlert={false} message={`Rejected: ${listing.rejectionReason}`} />
      );
  }
}
