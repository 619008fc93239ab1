import type { PublicUser } from './accounts';
import type { CalendarDate } from './calendarDates';
import type { LivingConditions, PowerReports, PowerSupply } from './livingConditions';
import type { Coordinates, Location } from './locations';
import type { PriceUnit } from './pricing';

export const LISTING_TYPES = ['shortlet', 'apartment', 'hotel'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

/** The unit in which most listings of `type` are priced. */
export function getDefaultPriceUnit(type: ListingType | null | undefined): PriceUnit {
  return type === 'apartment' ? 'year' : 'night';
}

export const LISTING_STATUSES = ['draft', 'pending', 'verified', 'rejected', 'paused'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const CANCELLATION_POLICIES = ['flexible', 'moderate'] as const;
export type CancellationPolicy = (typeof CANCELLATION_POLICIES)[number];

export const FURNISHING_OPTIONS = ['any', 'furnished', 'unfurnished'] as const;
export type Furnishing = (typeof FURNISHING_OPTIONS)[number];

export const AMENITIES = [
  'wifi',
  'air_conditioning',
  'generator',
  'inverter',
  'prepaid_meter',
  'borehole',
  'water_heater',
  'security',
  'parking',
  'kitchen',
  'washing_machine',
  'tv',
  'workspace',
  'pool',
  'gym',
  'elevator',
  'balcony',
  'breakfast',
] as const;
export type Amenity = (typeof AMENITIES)[number];

export interface Photo {
  id: string;
  /** The copy of at most 2,000 px, for the full-screen viewer only. */
  url: string;
  /** A WebP variant for full-width cards and the detail pager. */
  cardUrl: string;
  /** A WebP variant for compact cards and rows. */
  thumbnailUrl: string;
  /** A base64 ThumbHash that is shown while a variant loads. */
  placeholderHash: string;
}

/** The fields of a listing card. The coordinates are the approximate pin. */
export interface ListingSummary extends Coordinates, PowerSupply {
  id: string;
  status: ListingStatus;
  title: string;
  type: ListingType;
  location: Location;
  /** The owner's price for one priceUnit, without the service fee. */
  priceKobo: number;
  priceUnit: PriceUnit;
  minPeriodCount: number;
  /** The first date that fits the minimum stay of a long let. Null when that is today. */
  availableFromDate: CalendarDate | null;
  bedroomCount: number;
  bathroomCount: number;
  maxGuests: number;
  isFurnished: boolean;
  /** Zero while ratingCount is zero. */
  ratingAverage: number;
  ratingCount: number;
  /** Null after the owner's data was erased. */
  coverPhoto: Photo | null;
}

/** A submitted listing. The coordinates are exact only when address is not null. */
export interface Listing extends ListingSummary, LivingConditions, PowerReports {
  revision: number;
  owner: PublicUser;
  description: string;
  /** Only for the owner, an admin or a tenant with a confirmed booking or an accepted inspection. */
  address: string | null;
  amenities: Amenity[];
  roomCount: number;
  cancellationPolicy: CancellationPolicy;
  tourUrl: string | null;
  photos: Photo[];
}
