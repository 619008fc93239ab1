import { formatDate, formatDateRange } from '@zaure/domain/calendarDates';
import { formatCompactNaira } from '@zaure/domain/displayedPrice';
import type { SearchCount } from '@zaure/domain/search';
import { formatCount } from '@zaure/domain/text';
import type { ListingFilters, SearchCriteria } from '../../lib/searchCriteria';
import {
  AMENITY_DISPLAY,
  FURNISHING_LABELS,
  LISTING_TYPE_DISPLAY,
} from '../listings/listingLabels';
import { CONSTANT_POWER_LABEL } from '../livingConditions/powerLabels';

const MAX_NAMED_AMENITY_COUNT = 3;

// Each findXLabel returns undefined when its filter is not in use.

export function findDatesLabel({ startDate, endDate }: ListingFilters): string | undefined {
  if (!startDate) return undefined;
  return endDate
    ? formatDateRange({ startDate, endDate })
    : `From ${formatDate(startDate, 'D MMM YYYY')}`;
}

export function findTypeLabel({ type }: ListingFilters): string | undefined {
  return type && LISTING_TYPE_DISPLAY[type].label;
}

export function findPriceLabel({
  minPriceKobo,
  maxPriceKobo,
  priceUnit,
}: ListingFilters): string | undefined {
  const minText = minPriceKobo !== undefined && formatCompactNaira(minPriceKobo);
  const maxText = maxPriceKobo !== undefined && formatCompactNaira(maxPriceKobo);
  const unitSuffix = priceUnit ? ` a ${priceUnit}` : '';
  if (minText && maxText) return `${minText} – ${maxText}${unitSuffix}`;
  if (minText) return `From ${minText}${unitSuffix}`;
  return maxText ? `Up to ${maxText}${unitSuffix}` : undefined;
}

export function findGuestsLabel({ guestCount }: ListingFilters): string | undefined {
  return guestCount ? formatCount(guestCount, 'guest') : undefined;
}

export function findBedroomsLabel({ minBedroomCount }: ListingFilters): string | undefined {
  return minBedroomCount ? `${minBedroomCount}+ bedrooms` : undefined;
}

function findFurnishingLabel({ furnishing = 'any' }: ListingFilters): string | undefined {
  return furnishing === 'any' ? undefined : FURNISHING_LABELS[furnishing];
}

/** One label for each filter in use. */
export function listFilterLabels(filters: ListingFilters): string[] {
  return [
    findDatesLabel(filters),
    findGuestsLabel(filters),
    findTypeLabel(filters),
    findPriceLabel(filters),
    findBedroomsLabel(filters),
    findFurnishingLabel(filters),
    filters.hasConstantPower ? CONSTANT_POWER_LABEL : undefined,
    ...(filters.amenities ?? []).map((amenity) => AMENITY_DISPLAY[amenity].label),
  ].filter((label) => label !== undefined);
}

function listSummaryLabels(filters: ListingFilters): string[] {
  const { amenities = [], ...otherFilters } = filters;
  if (amenities.length <= MAX_NAMED_AMENITY_COUNT) return listFilterLabels(filters);
  return [...listFilterLabels(otherFilters), `${amenities.length} amenities`];
}

/** The line under an area's name: "12 – 15 Mar · 2 guests". */
export function summarizeSearch({ area, filters }: SearchCriteria): string {
  const { radiusKm } = area.filters;
  const labels = [...(radiusKm ? [`Within ${radiusKm} km`] : []), ...listSummaryLabels(filters)];
  return labels.join(' · ') || 'Any type · Any dates';
}

export function formatResultCount({ totalCount, isTotalCountCapped }: SearchCount): string {
  return isTotalCountCapped ? `${totalCount}+ places` : formatCount(totalCount, 'place');
}
