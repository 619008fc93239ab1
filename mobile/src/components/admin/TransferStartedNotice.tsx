import type { AdminBooking, ShareStatus } from '@zaure/domain/admin';
import type { ReactElement } from 'react';
import { Notice } from '../common/Notice';

const STARTED_STATUSES: ShareStatus[] = ['in_progress', 'paid', 'failed'];

/** Says why a booking has no refund button. Renders nothing until its transfer has started. */
export function TransferStartedNotice({ booking }: { booking: AdminBooking }): ReactElement | null {
  if (!STARTED_STATUSES.includes(booking.shareStatus)) return null;
  return (
    <Notice
      tone="neutral"
      message="The transfer to the owner has already started, so this booking cannot be refunded in the app."
    />
  );
}
