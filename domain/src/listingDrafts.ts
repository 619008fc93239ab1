import { array, object, type InferType, type NumberSchema, type StringSchema } from 'yup';
import type { PublicUser } from './accounts';
import type { CalendarDate } from './calendarDates';
import {
  AMENITIES,
  CANCELLATION_POLICIES,
  LISTING_STATUSES,
  LISTING_TYPES,
  type Amenity,
  type CancellationPolicy,
  type ListingStatus,
  type ListingType,
  type Photo,
} from './listings';
import {
  livingConditionsSchema,
  type LivingConditions,
  type PowerReports,
} from './livingConditions';
import { createLocationIdSchema, type Location } from './locations';
import { formatNaira } from './money';
import { pageQuerySchema } from './pagination';
import { MAX_PRICE_KOBO, MIN_PRICE_KOBO, PRICE_UNITS, type PriceUnit } from './pricing';
import { MAX_PERIOD_COUNTS } from './stays';
import {
  createBooleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
} from './validation';

export const MIN_PHOTO_COUNT = 3;
export const MAX_PHOTO_COUNT = 30;
export const MAX_PHOTO_SIDE_PX = 2000;
export const MAX_TITLE_LENGTH = 100;
export const MAX_DESCRIPTION_LENGTH = 5000;
export const MAX_GUEST_COUNT = 50;
export const MAX_BEDROOM_COUNT = 20;
export const MAX_BATHROOM_COUNT = 20;
const MAX_ROOM_COUNT = 500;

/** The editable fields. Outside a draft, only tourUrl and the living conditions can be null. */
export interface ListingFields extends LivingConditions {
  title: string | null;
  type: ListingType | null;
  description: string | null;
  address: string | null;
  locationId: number | null;
  latitude: number | null;
  longitude: number | null;
  priceKobo: number | null;
  priceUnit: PriceUnit | null;
  minPeriodCount: number;
  amenities: Amenity[];
  isFurnished: boolean;
  maxGuests: number;
  bedroomCount: number;
  bathroomCount: number;
  roomCount: number;
  cancellationPolicy: CancellationPolicy;
  tourUrl: string | null;
}
export type ListingFieldName = keyof ListingFields;

/** A row of the owner's list. */
export interface OwnerListingSummary extends Pick<
  ListingFields,
  'title' | 'type' | 'priceKobo' | 'priceUnit' | 'roomCount'
> {
  id: string;
  status: ListingStatus;
  location: Location | null;
  coverPhoto: Photo | null;
  ratingAverage: number;
  ratingCount: number;
  /** Null unless status is rejected. */
  rejectionReason: string | null;
  submittedAt: string | null;
  missingItems: MissingItem[];
}

/** The owner's and admins' view, with the exact pin. Once submitted it is also a valid Listing. */
export interface OwnerListing extends OwnerListingSummary, ListingFields, PowerReports {
  availableFromDate: CalendarDate | null;
  revision: number;
  owner: PublicUser;
  photos: Photo[];
}

/** Blank text clears the field. */
function createDraftTextSchema(
  label: string,
  maxLength: number
): StringSchema<string | null | undefined> {
  return createTextSchema(label, maxLength)
    .nullable()
    .transform((value: unknown) => (value === '' ? null : value));
}

/** `message` replaces the default one, which would show min and max in their stored unit. */
function createRangeSchema(label: string, min: number, max: number, message: string): NumberSchema {
  return createNumberSchema(label, min, max).min(min, message).max(max, message);
}

/** Prepends a missing scheme, and converts a capitalized https scheme to lower case. */
function normalizeTourUrl(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const hasScheme = /^[a-z]+:/i.test(value);
  return hasScheme ? value.replace(/^https:/i, 'https:') : `https://${value}`;
}

// The host is a domain name with no credentials, so the displayed host is the one that loads.
const HTTPS_URL_PATTERN = /^https:\/\/([a-z\d-]+\.)+[a-z]{2,}(:\d{1,4})?([/?#]\S*)?$/i;
const PIN_MESSAGE = 'Place the pin inside Nigeria.';
const PRICE_MESSAGE = `Enter a price from ${formatNaira(MIN_PRICE_KOBO)} to ${formatNaira(MAX_PRICE_KOBO)}.`;

/** An absent field keeps its value, and null clears it. */
export const listingInputSchema = object({
  title: createDraftTextSchema('the title', MAX_TITLE_LENGTH),
  type: createEnumSchema('the property type', LISTING_TYPES).nullable(),
  description: createDraftTextSchema('the description', MAX_DESCRIPTION_LENGTH),
  address: createDraftTextSchema('the address', 200),
  locationId: createLocationIdSchema().nullable(),
  latitude: createRangeSchema('the pin', 4, 14, PIN_MESSAGE).nullable(),
  longitude: createRangeSchema('the pin', 2.6, 14.7, PIN_MESSAGE).nullable(),
  priceKobo: createRangeSchema('the price', MIN_PRICE_KOBO, MAX_PRICE_KOBO, PRICE_MESSAGE)
    .integer()
    .nullable(),
  priceUnit: createEnumSchema('the price period', PRICE_UNITS).nullable(),
  minPeriodCount: createIntegerSchema('the minimum stay', 1, MAX_PERIOD_COUNTS.night),
  amenities: array(createEnumSchema('the amenities', AMENITIES).required())
    .label('the amenities')
    .max(AMENITIES.length),
  isFurnished: createBooleanSchema('the furnishing'),
  maxGuests: createIntegerSchema('the number of guests', 1, MAX_GUEST_COUNT),
  bedroomCount: createIntegerSchema('the number of bedrooms', 0, MAX_BEDROOM_COUNT),
  bathroomCount: createIntegerSchema('the number of bathrooms', 0, MAX_BATHROOM_COUNT),
  roomCount: createIntegerSchema('the number of rooms', 1, MAX_ROOM_COUNT),
  cancellationPolicy: createEnumSchema('the cancellation policy', CANCELLATION_POLICIES),
  tourUrl: createDraftTextSchema('the tour link', 500)
    .transform(normalizeTourUrl)
    .matches(HTTPS_URL_PATTERN, 'Enter a tour link that starts with https://'),
}).concat(livingConditionsSchema);
export type ListingInput = InferType<typeof listingInputSchema>;

const NO_EXTRA_FEES_MESSAGE = 'Confirm that you charge no extra fees.';

export const submissionInputSchema = object({
  hasNoExtraFees: createBooleanSchema('the fee confirmation')
    .required(NO_EXTRA_FEES_MESSAGE)
    .isTrue(NO_EXTRA_FEES_MESSAGE),
});

export const duplicationInputSchema = object({
  shouldCopyPhotos: createBooleanSchema('whether to copy the photos').default(true),
});
export type DuplicationInput = InferType<typeof duplicationInputSchema>;

export const ownerListingsQuerySchema = pageQuerySchema.shape({
  status: createEnumSchema('the status', LISTING_STATUSES),
});
export type OwnerListingsQuery = InferType<typeof ownerListingsQuerySchema>;

export function canSubmitListing(status: ListingStatus): boolean {
  return status === 'draft' || status === 'rejected';
}

export interface MissingItem {
  field: ListingFieldName | 'photos';
  message: string;
}

const REQUIRED_FIELDS: { field: ListingFieldName; message: string }[] = [
  { field: 'type', message: 'Choose the property type.' },
  { field: 'locationId', message: 'Choose the area or LGA.' },
  { field: 'address', message: 'Enter the street address.' },
  { field: 'latitude', message: 'Place the pin on the map.' },
  { field: 'title', message: 'Enter a title.' },
  { field: 'description', message: 'Enter a description.' },
  { field: 'priceKobo', message: 'Enter the price.' },
  { field: 'priceUnit', message: 'Choose whether the price is per night, month or year.' },
];

export function listMissingFields(listing: ListingFields): MissingItem[] {
  return REQUIRED_FIELDS.filter(({ field }) => listing[field] === null);
}

/** Returns the fields and photos that `listing` lacks for submission. */
export function listMissingItems(listing: ListingFields, photoCount: number): MissingItem[] {
  const missingFields = listMissingFields(listing);
  if (photoCount >= MIN_PHOTO_COUNT) return missingFields;
  const message = `Add at least ${MIN_PHOTO_COUNT} photos to submit.`;
  return [{ field: 'photos', message }, ...missingFields];
}

export const LISTING_FIELD_NAMES = [
  'title',
  'type',
  'description',
  'address',
  'locationId',
  'latitude',
  'longitude',
  'priceKobo',
  'priceUnit',
  'minPeriodCount',
  'amenities',
  'isFurnished',
  'maxGuests',
  'bedroomCount',
  'bathroomCount',
  'roomCount',
  'cancellationPolicy',
  'tourUrl',
  'gridPowerHours',
  'backupPowerSource',
  'backupPowerHours',
  'meterType',
  'waterSource',
  'floodFrequency',
] as const satisfies ListingFieldName[];

/** Amenities are a set, so their order is not a change. */
function toComparableValue(value: ListingFields[ListingFieldName]): unknown {
  return Array.isArray(value) ? [...value].sort().join() : value;
}

export function listChangedFields(listing: ListingFields, input: ListingInput): ListingFieldName[] {
  return LISTING_FIELD_NAMES.filter((field) => {
    const value = input[field];
    return value !== undefined && toComparableValue(value) !== toComparableValue(listing[field]);
  });
}

const REVERIFIED_FIELDS: ListingFieldName[] = [
  'priceKobo',
  'priceUnit',
  'address',
  'latitude',
  'longitude',
  'locationId',
];

/** Whether saving `input` changes the status of a verified or paused listing to pending. */
export function requiresReverification(
  listing: ListingFields & { status: ListingStatus },
  input: ListingInput
): boolean {
  if (listing.status !== 'verified' && listing.status !== 'paused') return false;
  return listChangedFields(listing, input).some((field) => REVERIFIED_FIELDS.includes(field));
}
