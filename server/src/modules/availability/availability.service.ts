import type { Availability } from '@zaure/domain/availability';
import type { DateRange } from '@zaure/domain/calendarDates';
import type { ServerContext } from '../../lib/context';
import { createNotFoundError } from '../../lib/httpError';
import type { UserRow } from '../accounts/users.repository';
import { findListing, type ListingRow } from '../listings/listings.repository';
import { listUnavailableDates } from './availability.repository';

/** A listing that was ever verified can have tenants who still view it. */
function canViewAvailability(listing: ListingRow, viewer: UserRow | undefined): boolean {
  if (listing.verifiedAt) return true;
  return viewer !== undefined && (viewer.id === listing.ownerId || viewer.roles.includes('admin'));
}

export async function getAvailability(
  { database, clock }: ServerContext,
  viewer: UserRow | undefined,
  listingId: string,
  range: DateRange
): Promise<Availability> {
  const listing = await findListing(database, listingId);
  if (!listing || !canViewAvailability(listing, viewer)) throw createNotFoundError('listing');
  return {
    unavailableDates: await listUnavailableDates(
      database,
      listingId,
      range,
      clock.getCurrentTime()
    ),
  };
}
