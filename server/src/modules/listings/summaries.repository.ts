import type { DateRange } from '@zaure/domain/calendarDates';
import type { ListingSummary } from '@zaure/domain/listings';
import { expressionBuilder, sql, type NotNull, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../lib/database';
import type { DB } from '../../lib/database.generated';
import { hideArrayLength, prepareQuery } from '../../lib/preparedQuery';
import { selectLongLetBlockedRanges } from '../availability/blockedRanges.repository';
import { selectLocation } from '../locations/locations.repository';
import { selectCoverPhoto, type PhotoRow } from '../photos/photos.repository';

export interface ListingSummaryRow extends Omit<
  ListingSummary,
  'coverPhoto' | 'availableFromDate'
> {
  coverPhoto: PhotoRow | null;
  blockedRanges: DateRange[];
}

/**
 * Nests the listing that `listingIdColumn` refers to in another query's row, for toListingSummary.
 * The listing must not be a draft.
 */
export function selectListingSummary(listingIdColumn: string): RawBuilder<ListingSummaryRow> {
  return jsonObjectFrom(
    expressionBuilder<DB>()
      .selectFrom('listings as summary')
      .select([
        'summary.id',
        'summary.status',
        'summary.title',
        'summary.type',
        'summary.priceKobo',
        'summary.priceUnit',
        'summary.minPeriodCount',
        'summary.bedroomCount',
        'summary.bathroomCount',
        'summary.maxGuests',
        'summary.isFurnished',
        'summary.gridPowerHours',
        'summary.backupPowerSource',
        'summary.backupPowerHours',
        'summary.ratingAverage',
        'summary.ratingCount',
        'summary.approximateLatitude as latitude',
        'summary.approximateLongitude as longitude',
        selectLocation('summary.locationId').$notNull().as('location'),
        selectCoverPhoto('summary.id').as('coverPhoto'),
        selectLongLetBlockedRanges('summary').as('blockedRanges'),
      ])
      .where('summary.id', '=', sql.ref<string>(listingIdColumn))
      .$narrowType<
        Record<'title' | 'type' | 'priceKobo' | 'priceUnit' | 'latitude' | 'longitude', NotNull>
      >()
  ).$notNull();
}

const queryListingSummaries = prepareQuery<
  { listingIds: string[] },
  { listing: ListingSummaryRow }
>(
  (bindArgument) => sql`
    SELECT ${selectListingSummary('requested.id')} AS listing
    FROM unnest(${hideArrayLength(bindArgument('listingIds'), 'uuid')}) WITH ORDINALITY requested (id)
    ORDER BY ordinality
  `
);

/** Keeps the order of listingIds. */
export async function listListingSummaries(
  database: Database,
  listingIds: string[]
): Promise<ListingSummaryRow[]> {
  const rows = await queryListingSummaries(database, { listingIds });
  return rows.map(({ listing }) => listing);
}
