import { LISTING_TYPES } from '@zaure/domain/listings';
import type { SearchFilters, SearchSort } from '@zaure/domain/search';
import { sql, type RawBuilder } from 'kysely';

export interface SearchOrder {
  sortValue: RawBuilder<number>;
  sortValueType: 'bigint' | 'float8';
  direction: 'ASC' | 'DESC';
  /** FROM items that split a scope into index ranges, each of which is read in order. */
  partitions?: RawBuilder<unknown>;
  /** Selects an index range without changing the set of matches. */
  indexCondition: RawBuilder<boolean>;
}

// Nightly prices are lower than rents, so in one range the cheapest apartment would follow every
// short-let.
const PRICE_ORDER: Omit<SearchOrder, 'direction'> = {
  sortValue: sql`entry.comparable_price_kobo`,
  sortValueType: 'bigint',
  partitions: sql`
    unnest(enum_range(NULL::listing_type)) partition_type,
    unnest(enum_range(NULL::price_unit)) partition_unit,
  `,
  indexCondition: sql`entry.type = partition_type AND entry.price_unit = partition_unit`,
};

const DESCENDING_ORDER: Omit<SearchOrder, 'sortValue'> = {
  sortValueType: 'bigint',
  direction: 'DESC',
  // Always true. It lets the planner use the price index for a narrow price range.
  indexCondition: sql`entry.type = ANY (${LISTING_TYPES})`,
};

const ORDERS: Record<SearchSort, SearchOrder> = {
  recommended: { ...DESCENDING_ORDER, sortValue: sql`entry.rating_score` },
  newest: { ...DESCENDING_ORDER, sortValue: sql`entry.verified_at_ms` },
  price_asc: { ...PRICE_ORDER, direction: 'ASC' },
  price_desc: { ...PRICE_ORDER, direction: 'DESC' },
};

/** Nearest first, within radiusKm of the position. */
export function createDistanceOrder(
  latitude: RawBuilder<unknown>,
  longitude: RawBuilder<unknown>,
  radiusKm: number
): SearchOrder {
  const pin = sql`project_coordinates(entry.latitude, entry.longitude)`;
  const center = sql`project_coordinates(${latitude}, ${longitude})`;
  return {
    sortValue: sql`${pin} <-> ${center}`,
    sortValueType: 'float8',
    direction: 'ASC',
    indexCondition: sql`${pin} <@ circle(${center}, ${radiusKm} / cos(radians(${latitude})))`,
  };
}

export function getSearchOrder(
  sort: SearchSort,
  { latitude, longitude, radiusKm }: SearchFilters
): SearchOrder {
  if (sort !== 'recommended' || radiusKm === undefined) return ORDERS[sort];
  return createDistanceOrder(sql.val(latitude), sql.val(longitude), radiusKm);
}
