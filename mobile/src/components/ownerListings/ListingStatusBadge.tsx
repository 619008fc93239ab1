import type { ListingStatus } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../common/Badge';

export const LISTING_STATUS_DISPLAY: Record<ListingStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'pencil' },
  pending: { label: 'Pending', tone: 'warning', icon: 'time-outline' },
  verified: { label: 'Verified', tone: 'success', icon: 'shield-checkmark' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close-circle' },
  paused: { label: 'Paused', tone: 'neutral', icon: 'pause' },
};

export function ListingStatusBadge({ status }: { status: ListingStatus }): ReactElement {
  return <Badge {...LISTING_STATUS_DISPLAY[status]} />;
}
