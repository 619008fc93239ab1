import { getDisplayedPrice } from '@zaure/domain/displayedPrice';
import { formatNaira } from '@zaure/domain/money';
import type { NotificationPayload } from '@zaure/domain/notifications';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import type { Job } from '../../lib/jobQueue';
import {
  findListing,
  isSubmittedListing,
  type SubmittedListingRow,
} from '../listings/listings.repository';
import { listVerifiedListings } from '../listings/visibility.repository';
import { findLocation } from '../locations/locations.repository';
import { notifyUsers } from '../notifications/delivery.service';
import { insertSearchAlerts } from './alerts.repository';

// Matching occupies a database core, so concurrent alert jobs would slow requests.
const ALERTS_QUEUE_NAME = 'search_alerts';

/** recordId is the id of the listing that became verified. */
export const SEND_SEARCH_ALERTS_JOB: Job = {
  name: 'send_search_alerts',
  queueName: ALERTS_QUEUE_NAME,
  run: sendSearchAlerts,
};

/** recordId is the id of a restored owner, who can have hundreds of listings. */
export const SEND_RESTORED_LISTING_ALERTS_JOB: Job = {
  name: 'send_restored_listing_alerts',
  queueName: ALERTS_QUEUE_NAME,
  async run(context, ownerId) {
    for (const { id } of await listVerifiedListings(context.database, ownerId)) {
      await sendSearchAlerts(context, id);
    }
  },
};

async function createAlertPayload(
  database: Database,
  listing: SubmittedListingRow
): Promise<NotificationPayload> {
  const location = await findLocation(database, listing.locationId);
  const { totalKobo, periodLabel } = getDisplayedPrice(listing);
  return {
    title: `New match in ${location?.name ?? 'your saved search'}`,
    body: `${listing.title} · ${formatNaira(totalKobo)} ${periodLabel}, with fees`,
    path: `listings/${listing.id}`,
    mode: 'tenant',
    listingId: listing.id,
  };
}

async function sendSearchAlerts(context: ServerContext, listingId: string): Promise<void> {
  const { database, clock } = context;
  const listing = await findListing(database, listingId);
  if (!listing || !isSubmittedListing(listing)) return;
  const payload = await createAlertPayload(database, listing);

  await database.transaction().execute(async (transaction) => {
    const userIds = await insertSearchAlerts(transaction, listingId, clock.getCurrentTime());
    await notifyUsers(context, transaction, userIds, 'saved_search_match', payload);
  });
}
