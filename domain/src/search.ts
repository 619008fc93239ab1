import { array, object, type InferType, type TestConfig } from 'yup';
import { addToDate } from './calendarDates';
import {
  AMENITIES,
  FURNISHING_OPTIONS,
  LISTING_TYPES,
  type ListingSummary,
  type Photo,
} from './listings';
import { createLocationIdSchema, type Location } from './locations';
import { pageQuerySchema, type Page } from './pagination';
import { MAX_PRICE_KOBO, PRICE_UNITS } from './pricing';
import { MAX_PERIOD_COUNTS } from './stays';
import {
  createBooleanSchema,
  createCalendarDateSchema,
  createEnumSchema,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
} from './validation';

export const SEARCH_SORTS = ['recommended', 'newest', 'price_asc', 'price_desc'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

export const MAX_SEARCH_TEXT_LENGTH = 200;
export const DEFAULT_RADIUS_KM = 10;
const MAX_RADIUS_KM = 100;
export const MAX_TOTAL_COUNT = 100;

const latitudeSchema = createNumberSchema('the latitude', -90, 90);
const longitudeSchema = createNumberSchema('the longitude', -180, 180);
// A bound includes the service fee, so it can exceed MAX_PRICE_KOBO.
const MAX_PRICE_BOUND_KOBO = 2 * MAX_PRICE_KOBO;
const priceBoundSchema = createIntegerSchema('the price', 0, MAX_PRICE_BOUND_KOBO).max(
  MAX_PRICE_BOUND_KOBO,
  'Enter ₦2,000,000,000 or less for the price.'
);

/** Five decimals are about a metre. An unrounded value near zero underflows in PostgreSQL. */
function roundCoordinate(degrees: number | null): number | null {
  return degrees && Number(degrees.toFixed(5));
}

const filterFieldsSchema = object({
  /** Ignored when locationId is set. */
  query: createTextSchema('the search', MAX_SEARCH_TEXT_LENGTH),
  locationId: createLocationIdSchema(),
  // Distances are measured in the Mercator projection, which ends near the poles.
  latitude: latitudeSchema.min(-85).max(85).transform(roundCoordinate),
  longitude: longitudeSchema.transform(roundCoordinate),
  radiusKm: createNumberSchema('the distance in km', 1, MAX_RADIUS_KM),
  north: latitudeSchema,
  south: latitudeSchema,
  east: longitudeSchema,
  west: longitudeSchema,
  type: createEnumSchema('the property type', LISTING_TYPES),
  /** 'night' selects nightly listings. 'month' and 'year' each select monthly and yearly ones. */
  priceUnit: createEnumSchema('the price period', PRICE_UNITS),
  /** The bounds are for one priceUnit and include the service fee. */
  minPriceKobo: priceBoundSchema,
  maxPriceKobo: priceBoundSchema,
  // A query string with one occurrence of the key is parsed as a string.
  amenities: array(createEnumSchema('the amenities', AMENITIES).required())
    .label('the amenities')
    .max(AMENITIES.length)
    .transform((value: unknown) => (typeof value === 'string' ? [value] : value)),
  furnishing: createEnumSchema('the furnishing', FURNISHING_OPTIONS),
  /** True selects listings whose stated grid and backup hours total 24. False selects all. */
  hasConstantPower: createBooleanSchema('the power filter'),
  /** Without endDate, a listing must be free for its minimum stay from startDate. */
  startDate: createCalendarDateSchema('the start date'),
  endDate: createCalendarDateSchema('the end date'),
  guestCount: createIntegerSchema('the number of guests', 1, 100),
  minBedroomCount: createIntegerSchema('the number of bedrooms', 0, 100),
});
export type SearchFilters = InferType<typeof filterFieldsSchema>;

function createFilterRule(
  path: keyof SearchFilters,
  message: string,
  isValid: (filters: SearchFilters) => boolean
): TestConfig<SearchFilters> {
  return {
    name: message,
    test: (filters, { createError }) => isValid(filters) || createError({ path, message }),
  };
}

function hasAllOrNone(values: unknown[]): boolean {
  return new Set(values.map((value) => value === undefined)).size === 1;
}

const POSITION_RULE = createFilterRule(
  'latitude',
  'A position needs both a latitude and a longitude.',
  ({ latitude, longitude }) => hasAllOrNone([latitude, longitude])
);

/** The input of GET /search/count and GET /search/map, and the base of the other search inputs. */
export const searchFiltersSchema = filterFieldsSchema
  .test(POSITION_RULE)
  .test(
    createFilterRule('north', 'A map area needs all four edges.', ({ north, south, east, west }) =>
      hasAllOrNone([north, south, east, west])
    )
  )
  .test(
    createFilterRule(
      'north',
      'The edges of that map area are in the wrong order.',
      ({ north = 90, south = -90, east = 180, west = -180 }) => south <= north && west <= east
    )
  )
  .test(
    createFilterRule(
      'maxPriceKobo',
      'The maximum price cannot be lower than the minimum.',
      ({ minPriceKobo = 0, maxPriceKobo = Infinity }) => !(minPriceKobo > maxPriceKobo)
    )
  )
  .test(
    createFilterRule(
      'endDate',
      'Choose an end date after the start date.',
      ({ startDate, endDate }) => !endDate || (startDate !== undefined && startDate < endDate)
    )
  )
  .test(
    createFilterRule(
      'endDate',
      `Choose a stay of at most ${MAX_PERIOD_COUNTS.year} years.`,
      ({ startDate, endDate }) =>
        !startDate || !endDate || endDate <= addToDate(startDate, MAX_PERIOD_COUNTS.year, 'year')
    )
  );

/** GET /listings. With a position, 'recommended' is nearest first; otherwise best rated first. */
export const searchQuerySchema = searchFiltersSchema
  .shape({ sort: createEnumSchema('the order', SEARCH_SORTS).default('recommended') })
  .concat(pageQuerySchema);
export type SearchQuery = InferType<typeof searchQuerySchema>;

/** GET /locations. An empty query suggests the locations with the most listings. */
export const locationQuerySchema = filterFieldsSchema.pick(['query']);

export const homeQuerySchema = filterFieldsSchema
  .pick(['latitude', 'longitude'])
  .test(POSITION_RULE);
export type HomeQuery = InferType<typeof homeQuerySchema>;

export interface LocationSuggestion extends Location {
  listingCount: number;
}

export interface SearchResult extends ListingSummary {
  /** From the search's position to the approximate pin. Null without a position. */
  distanceKm: number | null;
}

export interface SearchCount {
  /** At most MAX_TOTAL_COUNT. */
  totalCount: number;
  /** True when more than totalCount listings match. */
  isTotalCountCapped: boolean;
}

export interface SearchPage extends Page<SearchResult>, SearchCount {
  /** The location name that replaced an inexact query, for "Showing results for Ikeja". */
  correctedQuery: string | null;
  /** The location that locationId names, or the best match for query. */
  location: Location | null;
}

export interface PopularArea {
  location: Location;
  listingCount: number;
  photo: Photo | null;
}

export interface HomeFeed {
  /** Empty without a position. */
  nearby: SearchResult[];
  /** Only listings that average four stars or more. */
  topRated: SearchResult[];
  newest: SearchResult[];
  popularAreas: PopularArea[];
}
