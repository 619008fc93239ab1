import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { Amenity, Furnishing, ListingType } from '@zaure/domain/listings';
import type { PriceUnit } from '@zaure/domain/pricing';
import { formatCount } from '@zaure/domain/text';
import { preventBreaks } from '../../lib/noBreakText';
import type { IconName } from '../common/Icon';

export const LISTING_TYPE_DISPLAY: Record<ListingType, { label: string; icon: IconName }> = {
  shortlet: { label: 'Short-let', icon: 'key-outline' },
  apartment: { label: 'Apartment', icon: 'business-outline' },
  hotel: { label: 'Hotel', icon: 'bed-outline' },
};

export const AMENITY_DISPLAY: Record<Amenity, { label: string; icon: IconName }> = {
  wifi: { label: 'Wi-Fi', icon: 'wifi-outline' },
  air_conditioning: { label: 'Air conditioning', icon: 'snow-outline' },
  generator: { label: 'Generator', icon: 'flash-outline' },
  inverter: { label: 'Inverter', icon: 'battery-charging-outline' },
  prepaid_meter: { label: 'Prepaid meter', icon: 'speedometer-outline' },
  borehole: { label: 'Borehole', icon: 'water-outline' },
  water_heater: { label: 'Water heater', icon: 'thermometer-outline' },
  security: { label: 'Security', icon: 'shield-outline' },
  parking: { label: 'Parking', icon: 'car-outline' },
  kitchen: { label: 'Kitchen', icon: 'restaurant-outline' },
  washing_machine: { label: 'Washing machine', icon: 'shirt-outline' },
  tv: { label: 'TV', icon: 'tv-outline' },
  workspace: { label: 'Workspace', icon: 'laptop-outline' },
  pool: { label: 'Swimming pool', icon: 'help-buoy-outline' },
  gym: { label: 'Gym', icon: 'barbell-outline' },
  elevator: { label: 'Lift', icon: 'swap-vertical-outline' },
  balcony: { label: 'Balcony', icon: 'sunny-outline' },
  breakfast: { label: 'Breakfast', icon: 'cafe-outline' },
};

export const PRICE_UNIT_LABELS: Record<PriceUnit, string> = {
  night: 'A night',
  month: 'A month',
  year: 'A year',
};

export const PERIOD_COUNT_LABELS: Record<PriceUnit, string> = {
  night: 'Nights',
  month: 'Months',
  year: 'Years',
};

export const FURNISHING_LABELS: Record<Furnishing, string> = {
  any: 'Any',
  furnished: 'Furnished',
  unfurnished: 'Unfurnished',
};

export function formatBedroomCount(bedroomCount: number): string {
  return bedroomCount === 0 ? 'Self-contain' : formatCount(bedroomCount, 'bedroom');
}

export function formatFurnishing({ isFurnished }: { isFurnished: boolean }): string {
  return FURNISHING_LABELS[isFurnished ? 'furnished' : 'unfurnished'];
}

/** "Short-let · Ikeja", without the parts that a draft does not have yet. */
export function formatListingSubtitle({
  type,
  location,
}: Pick<OwnerListingSummary, 'type' | 'location'>): string {
  // The number of "Lekki Phase 1" must not wrap alone.
  const locationName = location?.name.replace(/ \d+$/, preventBreaks);
  return [type && LISTING_TYPE_DISPLAY[type].label, locationName].filter(Boolean).join(' · ');
}
