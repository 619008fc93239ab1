import { object, type InferType } from 'yup';
import type { PublicUser } from './accounts';
import type { CalendarDate } from './calendarDates';
import {
  FURNISHING_OPTIONS,
  LISTING_TYPES,
  type Furnishing,
  type ListingSummary,
  type ListingType,
} from './listings';
import { createLocationIdSchema, type Location } from './locations';
import { MAX_MESSAGE_LENGTH } from './messages';
import { formatNaira } from './money';
import { pageQuerySchema } from './pagination';
import { MAX_PRICE_KOBO, PRICE_UNITS, type PriceUnit } from './pricing';
import {
  createCalendarDateSchema,
  createEnumSchema,
  createIntegerSchema,
  createTextSchema,
  createUuidSchema,
} from './validation';

export const RENTAL_REQUEST_LIFETIME_DAYS = 30;
export const MAX_UNANSWERED_COUNT = 100;

export interface RentalResponse {
  id: string;
  owner: PublicUser;
  /** Verified when the owner responded. Its status can have changed since. */
  listing: ListingSummary | null;
  message: string;
  /** The conversation that has `message` as one of its messages. */
  conversationId: string;
  createdAt: string;
}

export interface RentalRequest {
  id: string;
  status: 'open' | 'closed';
  tenant: PublicUser;
  type: ListingType;
  /** For one budgetUnit. Null when the tenant stated no budget, or a budget of zero. */
  budgetKobo: number | null;
  budgetUnit: PriceUnit;
  locationId: number;
  location: Location;
  /** A street, estate or landmark within location. Can be empty. */
  locationText: string;
  /** Null when the date is flexible. */
  moveInDate: CalendarDate | null;
  furnishing: Furnishing;
  note: string;
  /** Why an admin removed the request. Only its tenant can read a removed request. */
  takedownReason: string | null;
  responseCount: number;
  /** The viewer's own response to the request. */
  viewerResponse: RentalResponse | null;
  createdAt: string;
  /** When the request closed or, while it is open, when it will close by itself. */
  closesAt: string;
}

/** Counts the open requests that an owner has not responded to, up to MAX_UNANSWERED_COUNT. */
export interface RentalDemand {
  /** Over all of lgas. A request for a whole city is in several of them and counts once. */
  unansweredCount: number;
  /** The LGAs of the owner's verified listings, the one with the most listings first. */
  lgas: { location: Location; unansweredCount: number }[];
}

export const MISSING_LOCATION_MESSAGE = 'Choose the LGA or area where you want to stay.';
export const BUDGET_LIMIT_MESSAGE = `Enter ${formatNaira(MAX_PRICE_KOBO)} or less for your budget.`;

export const budgetSchema = createIntegerSchema('your budget', 0, MAX_PRICE_KOBO)
  .max(MAX_PRICE_KOBO, BUDGET_LIMIT_MESSAGE)
  .nullable();

export const rentalRequestInputSchema = object({
  type: createEnumSchema('the property type', LISTING_TYPES).required(),
  budgetKobo: budgetSchema,
  /** Defaults to getDefaultPriceUnit(type). */
  budgetUnit: createEnumSchema('the budget period', PRICE_UNITS).nullable(),
  locationId: createLocationIdSchema().required(MISSING_LOCATION_MESSAGE),
  locationText: createTextSchema('the location', 200).default(''),
  moveInDate: createCalendarDateSchema('the move-in date').nullable().default(null),
  furnishing: createEnumSchema('the furnishing', FURNISHING_OPTIONS).default('any'),
  note: createTextSchema('your note', 1_000).default(''),
});
export type RentalRequestInput = InferType<typeof rentalRequestInputSchema>;

export const rentalRequestQuerySchema = pageQuerySchema.shape({
  locationId: createLocationIdSchema(),
});
export type RentalRequestQuery = InferType<typeof rentalRequestQuerySchema>;

export const rentalResponseInputSchema = object({
  message: createTextSchema('a message', MAX_MESSAGE_LENGTH).required(),
  listingId: createUuidSchema('the listing').nullable().default(null),
});
export type RentalResponseInput = InferType<typeof rentalResponseInputSchema>;

export function formatBudget(budgetKobo: number | null): string {
  return budgetKobo ? formatNaira(budgetKobo) : 'Not stated';
}
