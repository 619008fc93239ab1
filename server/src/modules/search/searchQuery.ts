import type { SearchFilters, SearchSort } from '@zaure/domain/search';
import { sql, type RawBuilder } from 'kysely';
import { getSearchOrder, type SearchOrder } from './searchOrder';
import { matchesAvailability, matchesFilters } from './searchPredicate';

export const ALL_LISTINGS_SCOPE_ID = 0;

/** A listing matches when it is in any of the scopes and satisfies all the filters. */
export interface SearchCriteria {
  scopeIds: number[];
  filters: SearchFilters;
  now: Date;
}

export interface SearchKeyset {
  sortValue: number;
  sequenceNumber: number;
}

export interface SearchRange {
  sort: SearchSort;
  limit: number;
  keyset?: SearchKeyset;
}

function followsKeyset(order: SearchOrder, keyset: SearchKeyset): RawBuilder<boolean> {
  // The cast through numeric accepts a fraction, which a forged cursor can hold.
  return sql`(${order.sortValue}, entry.sequence_number)
    ${sql.raw(order.direction === 'ASC' ? '>' : '<')}
    (${keyset.sortValue}::numeric::${sql.raw(order.sortValueType)}, ${keyset.sequenceNumber})`;
}

/** Availability is the one costly filter, so it runs on sorted candidates until a page is full. */
function filterByDates(
  candidates: RawBuilder<unknown>,
  order: RawBuilder<unknown>,
  { filters, now }: SearchCriteria
): RawBuilder<unknown> {
  if (!filters.startDate) return candidates;
  // A limit that the planner cannot read keeps the filter above the sort and favours an ordered scan.
  return sql`
    SELECT * FROM (${candidates} ORDER BY ${order} LIMIT (SELECT NULL::bigint)) entry
    WHERE ${matchesAvailability(filters, now)}
  `;
}

/**
 * A subquery of listing_id, sort_value and sequence_number, in order. It reads the first `limit`
 * matches of each scope from an index and merges them, so its cost does not grow with a scope.
 */
export function selectMatches(
  criteria: SearchCriteria,
  { sort, limit, keyset }: SearchRange
): RawBuilder<unknown> {
  const { scopeIds, filters, now } = criteria;
  const order = getSearchOrder(sort, filters);
  const isNearestFirst = order.sortValueType === 'float8';
  const direction = sql.raw(order.direction);
  const fullOrder = sql`sort_value ${direction}, sequence_number ${direction}`;
  // The GiST index orders by distance alone, so WITH TIES leaves ties to the outer query. Other
  // orders omit it, because it turns a top-N sort into a full one.
  const indexOrder = isNearestFirst ? sql`sort_value` : fullOrder;
  const tieOption = isNearestFirst ? sql`WITH TIES` : sql`ONLY`;
  // The geographic indexes are partial, and the planner needs a constant to choose them.
  const scopeId = scopeIds.includes(ALL_LISTINGS_SCOPE_ID) ? ALL_LISTINGS_SCOPE_ID : sql`scope.id`;
  // indexCondition applies the radius. Repeating it would lower the row estimate until the planner
  // sorts a whole city instead of reading the nearest listings.
  const radiusKm = isNearestFirst ? undefined : filters.radiusKm;

  const candidates = sql`
    SELECT listing_id, ${order.sortValue} AS sort_value, sequence_number, price_unit, min_period_count
    FROM search_entries entry
    WHERE entry.scope_id = ${scopeId}
      AND ${order.indexCondition}
      AND ${keyset ? followsKeyset(order, keyset) : true}
      AND ${matchesFilters({ ...filters, radiusKm }, now)}
  `;
  return sql`(
    SELECT DISTINCT listing_id, sort_value, sequence_number
    FROM unnest(${scopeIds}::integer[]) scope (id), ${order.partitions ?? sql``} LATERAL (
      ${filterByDates(candidates, indexOrder, criteria)}
      ORDER BY ${indexOrder} FETCH FIRST ${sql.lit(limit)} ROWS ${tieOption}
    ) scope_matches
    ORDER BY ${fullOrder} LIMIT ${limit}
  )`;
}
