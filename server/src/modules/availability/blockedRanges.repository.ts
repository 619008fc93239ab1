import type { DateRange } from '@zaure/domain/calendarDates';
import { sql, type RawBuilder } from 'kysely';

/**
 * The blocked nights of the listings row `listingAlias`, in ascending order, by one primary key
 * lookup. Empty unless it is a long let: an apartment, or one room priced by the month or year.
 */
export function selectLongLetBlockedRanges(listingAlias: string): RawBuilder<DateRange[]> {
  const listing = sql.id(listingAlias);
  return sql`to_json(ARRAY(
    SELECT json_build_object('startDate', lower(blocked_range), 'endDate', upper(blocked_range))
    FROM listing_blocked_ranges ranges, unnest(ranges.nights) blocked_range
    WHERE ranges.listing_id = ${listing}.id
      AND ${listing}.room_count = 1
      AND (${listing}.type = 'apartment' OR ${listing}.price_unit <> 'night')
    ORDER BY blocked_range
  ))`;
}
