import { formatDateRange } from '@zaure/domain/calendarDates';
import { FEED_FAILURE_MESSAGES, type FeedFailure } from '@zaure/domain/calendarSync';
import type { NotificationPayload } from '@zaure/domain/notifications';
import type { ServerContext } from '../../lib/context';
import type { BookingSummaryRow } from '../bookings/bookingSummaries.repository';
import type { LockedListing } from '../bookings/transitions.service';
import { notifyUser } from '../notifications/delivery.service';
import type { FeedRow } from './feeds.repository';

function getNotificationTarget(listingId: string): Omit<NotificationPayload, 'title' | 'body'> {
  return { path: `owner/listings/${listingId}/calendar-sync`, mode: 'owner', listingId };
}

export function notifySyncFailed(
  context: ServerContext,
  { transaction, listing }: LockedListing,
  feed: FeedRow,
  failure: FeedFailure
): Promise<void> {
  return notifyUser(context, transaction, listing.ownerId, 'calendar_sync_failed', {
    ...getNotificationTarget(listing.id),
    title: `${feed.name} is not syncing`,
    body: `${FEED_FAILURE_MESSAGES[failure]} Its nights stay blocked on ${listing.title ?? 'your listing'}.`,
  });
}

export function notifyConflict(
  context: ServerContext,
  { transaction, listing }: LockedListing,
  feed: FeedRow,
  booking: BookingSummaryRow
): Promise<void> {
  return notifyUser(context, transaction, listing.ownerId, 'calendar_conflict', {
    ...getNotificationTarget(listing.id),
    bookingId: booking.id,
    title: `Possible double booking, ${formatDateRange(booking)}`,
    body: `${feed.name} clashes with a Zaure booking at ${listing.title}. Nothing has been cancelled.`,
  });
}

/** A probable copy of `booking` can still be a real stay with the same dates. */
export function notifyMatchingDates(
  context: ServerContext,
  { transaction, listing }: LockedListing,
  feed: FeedRow,
  booking: BookingSummaryRow
): Promise<void> {
  return notifyUser(context, transaction, listing.ownerId, 'calendar_conflict', {
    ...getNotificationTarget(listing.id),
    bookingId: booking.id,
    title: `Check ${formatDateRange(booking)} on your other calendar`,
    body: `${feed.name} now shows these nights as taken. That is probably your Zaure booking at ${listing.title}. Make sure it is not another guest.`,
  });
}
