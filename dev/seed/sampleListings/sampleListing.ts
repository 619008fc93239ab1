import type { ListingInput } from '@zaure/domain/listingDrafts';
import type { Amenity, ListingStatus } from '@zaure/domain/listings';
import type { LoginName } from '../testLogins';

export interface SampleListing extends ListingInput {
  owner: LoginName;
  /** How long ago the listing was created. */
  ageDays: number;
  /** File names in dev/seed/images without the extension, cover first. */
  images: string[];
  /** Defaults to verified. */
  status?: ListingStatus;
}

export const SHORTLET_AMENITIES: Amenity[] = [
  'wifi',
  'air_conditioning',
  'generator',
  'kitchen',
  'tv',
  'water_heater',
];
export const HOTEL_AMENITIES: Amenity[] = [
  'wifi',
  'air_conditioning',
  'generator',
  'tv',
  'security',
  'parking',
];
export const APARTMENT_AMENITIES: Amenity[] = ['prepaid_meter', 'borehole', 'parking'];
