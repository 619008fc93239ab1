import type { ListingFields, OwnerListing } from '@zaure/domain/listingDrafts';
import { getDefaultPriceUnit, type ListingType } from '@zaure/domain/listings';
import type { LivingConditions } from '@zaure/domain/livingConditions';
import type { Coordinates, Location } from '@zaure/domain/locations';
import { formatAmountText } from './amountText';

export type EditorTextName =
  'title' | 'description' | 'address' | 'tourUrl' | 'priceText' | 'roomCountText';

type ChoiceFields = Pick<
  ListingFields,
  | 'type'
  | 'priceUnit'
  | 'minPeriodCount'
  | 'amenities'
  | 'isFurnished'
  | 'maxGuests'
  | 'bedroomCount'
  | 'bathroomCount'
  | 'cancellationPolicy'
>;

/** A listing as the editor's controls hold it. Text is as typed, so it can be invalid. */
export interface EditorValues
  extends ChoiceFields, LivingConditions, Record<EditorTextName, string> {
  location: Location | null;
  pin: Coordinates | null;
}
export type EditorFieldName = keyof EditorValues;

/** The values that the owner has changed since the last save. */
export type ListingEdits = Partial<EditorValues>;

export function toEditorValues(listing: OwnerListing): EditorValues {
  const { latitude, longitude } = listing;
  return {
    ...listing,
    title: listing.title ?? '',
    description: listing.description ?? '',
    address: listing.address ?? '',
    tourUrl: listing.tourUrl ?? '',
    priceText: formatAmountText(listing.priceKobo),
    roomCountText: String(listing.roomCount),
    pin: latitude !== null && longitude !== null ? { latitude, longitude } : null,
  };
}

/** The type with the values that most listings of that type have. */
export function getTypeDefaults(
  type: ListingType
): Pick<EditorValues, 'type' | 'priceUnit' | 'minPeriodCount' | 'isFurnished'> {
  return {
    type,
    priceUnit: getDefaultPriceUnit(type),
    minPeriodCount: 1,
    isFurnished: type !== 'apartment',
  };
}
