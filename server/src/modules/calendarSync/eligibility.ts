import { canSyncCalendar } from '@zaure/domain/calendarSync';
import type { Transaction } from '../../lib/database';
import { HttpError } from '../../lib/httpError';
import type { ListingRow } from '../listings/listings.repository';
import { listFeeds } from './feeds.repository';

export function assertCanSyncCalendar(listing: ListingRow): void {
  if (canSyncCalendar(listing)) return;
  throw new HttpError(409, 'several_rooms', 'Calendar sync is for listings with one room.');
}

/** For an edit that adds rooms: an imported event would block all of them. */
export async function assertNoFeeds(transaction: Transaction, listingId: string): Promise<void> {
  const feeds = await listFeeds(transaction, listingId);
  if (feeds.length === 0) return;
  const message = 'Calendar sync is for one room. Remove your other calendars before adding rooms.';
  throw new HttpError(409, 'calendar_feeds_exist', message, { roomCount: message });
}
