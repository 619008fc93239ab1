import { getLagosDate } from '@zaure/domain/calendarDates';
import type { SearchFilters } from '@zaure/domain/search';
import { MAX_PERIOD_COUNTS } from '@zaure/domain/stays';
import { sql, type RawBuilder } from 'kysely';
import { isListingAvailable } from '../availability/availability.repository';
import type { FilterCondition, FilterName, FilterReader } from './filterCondition';
import { MAP_AREA_CONDITION, RADIUS_CONDITION } from './geographicConditions';

const HALF_MONTH_NIGHT_COUNT = 15;
const HALF_YEAR_NIGHT_COUNT = 183;

function selectPriceBound(readFilter: FilterReader, name: FilterName): RawBuilder<number> {
  return sql`get_comparable_price(${readFilter(name)}::bigint, ${readFilter('priceUnit')}::price_unit)`;
}

function hasComparableUnit(readFilter: FilterReader): RawBuilder<boolean> {
  const isNightly = sql`${readFilter('priceUnit')} = 'night'`;
  // An ordered index scan can use a range of the enum, but not a list of its values.
  return sql`entry.price_unit
    BETWEEN CASE WHEN ${isNightly} THEN 'night'::price_unit ELSE 'month' END
    AND CASE WHEN ${isNightly} THEN 'night'::price_unit ELSE 'year' END`;
}

function selectAmenityMask(readFilter: FilterReader): RawBuilder<number> {
  return sql`get_amenity_mask(${readFilter('amenities')}::jsonb)`;
}

function hasAmenities(readFilter: FilterReader): RawBuilder<boolean> {
  const mask = selectAmenityMask(readFilter);
  // This is an equality, but for `=` the planner would assume that only 0.5% of rows match.
  return sql`(entry.amenity_mask & ${mask}) >= ${mask}`;
}

/** A short range omits long lets, unless the type or the price unit asks for them. */
function hasUnitForRangeLength(readFilter: FilterReader): RawBuilder<boolean> {
  const nightCount = sql`${readFilter('endDate')}::date - ${readFilter('startDate')}::date`;
  return sql`entry.price_unit <= CASE
    WHEN ${readFilter('type')} = 'apartment' OR ${readFilter('priceUnit')} <> 'night'
      THEN 'year'::price_unit
    WHEN ${nightCount} >= ${HALF_YEAR_NIGHT_COUNT} THEN 'year'
    WHEN ${nightCount} >= ${HALF_MONTH_NIGHT_COUNT} THEN 'month'
    ELSE 'night'
  END`;
}

function isAvailableForDates(readFilter: FilterReader, now: Date): RawBuilder<boolean> {
  // The startDate of a saved search can be in the past.
  const startDate = sql`greatest(${readFilter('startDate')}::date, ${getLagosDate(now)}::date)`;
  const endDate = sql`${readFilter('endDate')}::date`;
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
  {
    filterName: 'type',
    buildCondition: (readFilter) => sql`entry.type = ${readFilter('type')}::listing_type`,
  },
  { filterName: 'priceUnit', buildCondition: hasComparableUnit },
  {
    filterName: 'minPriceKobo',
    buildCondition: (readFilter) =>
      sql`entry.comparable_price_kobo >= ${selectPriceBound(readFilter, 'minPriceKobo')}`,
  },
  {
    filterName: 'maxPriceKobo',
    buildCondition: (readFilter) =>
      sql`entry.comparable_price_kobo <= ${selectPriceBound(readFilter, 'maxPriceKobo')}`,
  },
  {
    filterName: 'amenities',
    buildCondition: hasAmenities,
    buildIndexCondition: (readFilter) =>
      sql`entry.amenity_mask >= ${selectAmenityMask(readFilter)}`,
  },
  {
    filterName: 'furnishing',
    buildCondition: (readFilter) =>
      sql`entry.is_furnished = (${readFilter('furnishing')} = 'furnished')`,
  },
  { filterName: 'hasConstantPower', buildCondition: () => sql`entry.has_constant_power` },
  {
    filterName: 'guestCount',
    buildCondition: (readFilter) => sql`entry.max_guests >= ${readFilter('guestCount')}::integer`,
  },
  {
    filterName: 'minBedroomCount',
    buildCondition: (readFilter) =>
      sql`entry.bedroom_count >= ${readFilter('minBedroomCount')}::integer`,
  },
  MAP_AREA_CONDITION,
  RADIUS_CONDITION,
  { filterName: 'endDate', buildCondition: hasUnitForRangeLength },
];

const AVAILABILITY_CONDITION: FilterCondition = {
  filterName: 'startDate',
  buildCondition: isAvailableForDates,
};

function joinConditions(conditions: RawBuilder<unknown>[]): RawBuilder<boolean> {
  return conditions.length > 0 ? sql.join(conditions, sql` AND `).$castTo() : sql.lit(true);
}

function createFilterReader(filters: SearchFilters): FilterReader {
  return (name) => {
    const value = filters[name] ?? null;
    return sql.val(Array.isArray(value) ? JSON.stringify(value) : value);
  };
}

/** True when `entry` can be booked for the dates of `filters`, which must have a startDate. */
export function matchesAvailability(filters: SearchFilters, now: Date): RawBuilder<boolean> {
  return isAvailableForDates(createFilterReader(filters), now);
}

/** True when `entry` satisfies the normalized `filters`, apart from availability. */
export function matchesFilters(filters: SearchFilters, now: Date): RawBuilder<boolean> {
  const readFilter = createFilterReader(filters);
  const conditions = FILTER_CONDITIONS.filter(
    ({ filterName }) => filters[filterName] !== undefined
  );
  return joinConditions([
    ...conditions.flatMap(({ buildIndexCondition }) => buildIndexCondition?.(readFilter) ?? []),
    ...conditions.map(({ buildCondition }) => buildCondition(readFilter, now)),
  ]);
}

/** Combines matchesFilters and matchesAvailability, for filters stored in a jsonb column. */
export function matchesStoredFilters(filtersColumn: string, now: Date): RawBuilder<boolean> {
  const readFilter: FilterReader = (name) => sql`(${sql.ref(filtersColumn)} ->> ${sql.lit(name)})`;
  return joinConditions(
    [...FILTER_CONDITIONS, AVAILABILITY_CONDITION].map(
      ({ filterName, buildCondition }) =>
        sql`(${readFilter(filterName)} IS NULL OR ${buildCondition(readFilter, now)})`
    )
  );
}
