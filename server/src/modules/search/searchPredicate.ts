import { getLagosDate } from '@zaure/domain/calendarDates';
import type { SearchFilters } from '@zaure/domain/search';
import type { MapArea } from '@zaure/domain/searchMap';
import { MAX_PERIOD_COUNTS } from '@zaure/domain/stays';
import { sql, type RawBuilder } from 'kysely';
import { isListingAvailable } from '../availability/availability.repository';

type FilterName = keyof SearchFilters;

/** Returns a filter as SQL text, or SQL NULL when it is not set. */
type FilterReader = (name: FilterName) => RawBuilder<unknown>;

/** A condition on the search_entries row `entry`. It applies when the filter is set. */
interface FilterCondition {
  filterName: FilterName;
  build(read: FilterReader, now: Date): RawBuilder<unknown>;
}

type Bounds = Record<keyof MapArea, RawBuilder<number>>;

const KM_PER_DEGREE = 111;

function selectPriceBound(read: FilterReader, name: FilterName): RawBuilder<number> {
  return sql`get_comparable_price(${read(name)}::bigint, ${read('priceUnit')}::price_unit)`;
}

function hasComparableUnit(read: FilterReader): RawBuilder<boolean> {
  const isNightly = sql`${read('priceUnit')} = 'night'`;
  // An ordered index scan can use a range of the enum, but not a list of its values.
  return sql`entry.price_unit
    BETWEEN CASE WHEN ${isNightly} THEN 'night'::price_unit ELSE 'month' END
    AND CASE WHEN ${isNightly} THEN 'night'::price_unit ELSE 'year' END`;
}

function hasAmenities(read: FilterReader): RawBuilder<boolean> {
  const mask = sql`get_amenity_mask(${read('amenities')}::jsonb)`;
  // The first comparison follows from the second, and lets an index narrow the scan. The second
  // is an equality, but for `=` the planner would assume that only 0.5% of rows match.
  return sql`entry.amenity_mask >= ${mask} AND (entry.amenity_mask & ${mask}) >= ${mask}`;
}

function isWithinBounds({ south, north, west, east }: Bounds): RawBuilder<boolean> {
  // The bands select ranges of the map index. coalesce hides the exact latitude from the planner,
  // which would otherwise apply its selectivity twice.
  return sql`
    entry.longitude BETWEEN ${west} AND ${east}
    AND coalesce(entry.latitude BETWEEN ${south} AND ${north}, false)
    AND get_latitude_band(entry.latitude) = ANY (list_latitude_bands(${south}, ${north}))
  `;
}

function isInMapArea(read: FilterReader): RawBuilder<boolean> {
  return isWithinBounds({
    south: sql`${read('south')}::float8`,
    north: sql`${read('north')}::float8`,
    west: sql`${read('west')}::float8`,
    east: sql`${read('east')}::float8`,
  });
}

function isWithinRadius(read: FilterReader): RawBuilder<boolean> {
  const latitude = sql`${read('latitude')}::float8`;
  const longitude = sql`${read('longitude')}::float8`;
  const radius = sql`${read('radiusKm')}::float8 / cos(radians(${latitude}))`;
  const degrees = sql`${radius} / ${sql.lit(KM_PER_DEGREE)}`;
  // The planner can estimate the enclosing square, but not the distance.
  const isInEnclosingSquare = isWithinBounds({
    south: sql`${latitude} - ${degrees}`,
    north: sql`${latitude} + ${degrees}`,
    west: sql`${longitude} - ${degrees}`,
    east: sql`${longitude} + ${degrees}`,
  });
  return sql`
    ${isInEnclosingSquare}
    AND project_coordinates(entry.latitude, entry.longitude)
      <-> project_coordinates(${latitude}, ${longitude}) <= ${radius}
  `;
}

function isAvailableForDates(read: FilterReader, now: Date): RawBuilder<boolean> {
  // The startDate of a saved search can be in the past.
  const startDate = sql`greatest(${read('startDate')}::date, ${getLagosDate(now)}::date)`;
  const endDate = sql`${read('endDate')}::date`;
  // A part of a month or a year is booked as a whole one, so it counts toward the minimum.
  const hasValidLength = sql`
    ${endDate} > add_periods(${startDate}, entry.min_period_count - 1, entry.price_unit)
    AND (entry.price_unit <> 'night' OR ${endDate} - ${startDate} <= ${MAX_PERIOD_COUNTS.night})
  `;
  const earliestEndDate = sql`add_periods(${startDate}, entry.min_period_count, entry.price_unit)`;
  const nights = sql`daterange(${startDate}, greatest(${endDate}, ${earliestEndDate}))`;
  return sql`
    (${endDate} IS NULL OR ${hasValidLength})
    AND ${isListingAvailable(sql`entry.listing_id`, nights, now)}
  `;
}

const FILTER_CONDITIONS: FilterCondition[] = [
  { filterName: 'type', build: (read) => sql`entry.type = ${read('type')}::listing_type` },
  { filterName: 'priceUnit', build: hasComparableUnit },
  {
    filterName: 'minPriceKobo',
    build: (read) => sql`entry.comparable_price_kobo >= ${selectPriceBound(read, 'minPriceKobo')}`,
  },
  {
    filterName: 'maxPriceKobo',
    build: (read) => sql`entry.comparable_price_kobo <= ${selectPriceBound(read, 'maxPriceKobo')}`,
  },
  { filterName: 'amenities', build: hasAmenities },
  {
    filterName: 'furnishing',
    build: (read) => sql`entry.is_furnished = (${read('furnishing')} = 'furnished')`,
  },
  { filterName: 'hasConstantPower', build: () => sql`entry.has_constant_power` },
  {
    filterName: 'guestCount',
    build: (read) => sql`entry.max_guests >= ${read('guestCount')}::integer`,
  },
  {
    filterName: 'minBedroomCount',
    build: (read) => sql`entry.bedroom_count >= ${read('minBedroomCount')}::integer`,
  },
  { filterName: 'north', build: isInMapArea },
  { filterName: 'radiusKm', build: isWithinRadius },
  { filterName: 'startDate', build: isAvailableForDates },
];

function joinConditions(conditions: RawBuilder<unknown>[]): RawBuilder<boolean> {
  return conditions.length > 0 ? sql.join(conditions, sql` AND `).$castTo() : sql.lit(true);
}

/** True when `entry` satisfies `filters`, which are the result of normalizeFilters. */
export function matchesFilters(filters: SearchFilters, now: Date): RawBuilder<boolean> {
  const read: FilterReader = (name) => {
    const value = filters[name] ?? null;
    return sql.val(Array.isArray(value) ? JSON.stringify(value) : value);
  };
  return joinConditions(
    FILTER_CONDITIONS.filter(({ filterName }) => filters[filterName] !== undefined).map(
      ({ build }) => build(read, now)
    )
  );
}

/** The conditions of matchesFilters, for filters that are stored in a jsonb column. */
export function matchesStoredFilters(filtersColumn: string, now: Date): RawBuilder<boolean> {
  const read: FilterReader = (name) => sql`(${sql.ref(filtersColumn)} ->> ${sql.lit(name)})`;
  return joinConditions(
    FILTER_CONDITIONS.map(
      ({ filterName, build }) => sql`(${read(filterName)} IS NULL OR ${build(read, now)})`
    )
  );
}
