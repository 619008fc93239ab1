import type { DateRange } from '@zaure/domain/calendarDates';
import type { ListingStatus } from '@zaure/domain/listings';
import type { Location } from '@zaure/domain/locations';
import type { SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../lib/database';
import type { BookingStatus, DB } from '../../lib/database.generated';
import { prepareQuery } from '../../lib/preparedQuery';
import { selectPublicUser, type PublicUserRow } from '../accounts/users.repository';
import { selectLongLetBlockedRanges } from '../availability/blockedRanges.repository';
import { hasAcceptedInspection } from '../inspections/inspections.repository';
import { selectLocation } from '../locations/locations.repository';
import { selectPhotos, type PhotoRow } from '../photos/photos.repository';
import type { ListingRow } from './listings.repository';

export interface ListingDetailRow extends ListingRow {
  owner: PublicUserRow;
  location: Location | null;
  photos: PhotoRow[];
  blockedRanges: DateRange[];
}

interface ViewedListingRow extends ListingDetailRow {
  /** The distinct statuses of the viewer's bookings of this listing. */
  viewerBookings: { status: BookingStatus }[];
  /** Whether an inspection by the viewer is accepted or completed. */
  hasViewerInspection: boolean;
}

interface OwnerListingsFilter {
  status?: ListingStatus;
  beforeSequenceNumber?: number;
  rowCount: number;
}

function selectDetails(database: Database): SelectQueryBuilder<DB, 'listings', ListingDetailRow> {
  return database
    .selectFrom('listings')
    .selectAll('listings')
    .select([
      selectPublicUser('listings.ownerId').as('owner'),
      selectLocation('listings.locationId').as('location'),
      selectPhotos('listings.id').as('photos'),
      selectLongLetBlockedRanges('listings').as('blockedRanges'),
    ]);
}

const queryListingDetail = prepareQuery<
  { listingId: string; viewerId: string | null },
  ViewedListingRow
>((bindArgument, database) => {
  const listingId = bindArgument('listingId');
  const tenantId = bindArgument('viewerId');
  const viewerBookings = database
    .selectFrom('bookings')
    .select('bookings.status')
    .distinct()
    .where('bookings.listingId', '=', listingId)
    .where('bookings.tenantId', '=', tenantId);
  return selectDetails(database)
    .select(jsonArrayFrom(viewerBookings).as('viewerBookings'))
    .select(hasAcceptedInspection({ listingId, tenantId }).as('hasViewerInspection'))
    .where('listings.id', '=', listingId);
});

export async function findListingDetail(
  database: Database,
  listingId: string,
  viewerId: string | null = null
): Promise<ViewedListingRow | undefined> {
  const [row] = await queryListingDetail(database, { listingId, viewerId });
  return row;
}

/** Newest first. */
export function listOwnerListingDetails(
  database: Database,
  ownerId: string,
  { status, beforeSequenceNumber, rowCount }: OwnerListingsFilter
): Promise<ListingDetailRow[]> {
  let query = selectDetails(database).where('ownerId', '=', ownerId);
  if (status) query = query.where('status', '=', status);
  if (beforeSequenceNumber) query = query.where('sequenceNumber', '<', beforeSequenceNumber);
  return query.orderBy('sequenceNumber', 'desc').limit(rowCount).execute();
}
