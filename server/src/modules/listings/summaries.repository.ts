import type { ListingSummary } from '@zaure/domain/listings';
import { expressionBuilder, sql, type NotNull, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { DB } from '../../lib/database.generated';
import { selectLocation } from '../locations/locations.repository';
import { selectCoverPhoto, type PhotoRow } from '../photos/photos.repository';

export interface ListingSummaryRow extends Omit<ListingSummary, 'coverPhoto'> {
  coverPhoto: PhotoRow | null;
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
        'summary.bedroomCount',
        'summary.bathroomCount',
        'summary.maxGuests',
        'summary.isFurnished',
        'summary.ratingAverage',
        'summary.ratingCount',
        'summary.approximateLatitude as latitude',
        'summary.approximateLongitude as longitude',
        selectLocation('summary.locationId').$notNull().as('location'),
        selectCoverPhoto('summary.id').as('coverPhoto'),
      ])
      .where('summary.id', '=', sql.ref<string>(listingIdColumn))
      .$narrowType<
        Record<'title' | 'type' | 'priceKobo' | 'priceUnit' | 'latitude' | 'longitude', NotNull>
      >()
  ).$notNull();
}
