import type { ListingFields } from '@zaure/domain/listingDrafts';
import type { Listing } from '@zaure/domain/listings';
import { formatLocation, type Location } from '@zaure/domain/locations';
import { formatNaira } from '@zaure/domain/money';
import { formatCount } from '@zaure/domain/text';
import type { ListingApproval } from '@zaure/domain/verification';
import {
  AMENITY_DISPLAY,
  formatBedroomCount,
  formatFurnishing,
  LISTING_TYPE_DISPLAY,
} from '../listings/listingLabels';
import { CONDITION_DISPLAYS, NOT_STATED_LABEL } from '../livingConditions/conditionLabels';

interface ListingContent extends Omit<ListingFields, 'locationId'> {
  location: Location | null;
}

export interface ApprovalChange {
  label: string;
  previousText?: string;
  currentText: string;
}

/** "3 bedrooms · 4 bathrooms · 6 guests", and the room count of a hotel. */
export function formatListingSize(content: ListingContent): string {
  const parts = [
    formatBedroomCount(content.bedroomCount),
    formatCount(content.bathroomCount, 'bathroom'),
    formatCount(content.maxGuests, 'guest'),
  ];
  if (content.type === 'hotel') parts.push(formatCount(content.roomCount, 'room'));
  return parts.join(' · ');
}

const FORMATTERS_BY_LABEL: Record<string, (content: ListingContent) => string | null> = {
  Price: ({ priceKobo, priceUnit }) =>
    priceKobo ? `${formatNaira(priceKobo)} a ${priceUnit}` : null,
  'Minimum stay': ({ priceUnit, minPeriodCount }) =>
    priceUnit && minPeriodCount > 1 ? formatCount(minPeriodCount, priceUnit) : null,
  Address: ({ address }) => address,
  Area: ({ location }) => location && formatLocation(location),
  Pin: ({ latitude, longitude }) => `${latitude?.toFixed(5)}, ${longitude?.toFixed(5)}`,
  Title: ({ title }) => title,
  Type: ({ type }) => type && LISTING_TYPE_DISPLAY[type].label,
  Size: formatListingSize,
  Furnishing: formatFurnishing,
  Amenities: ({ amenities }) =>
    amenities
      .map((amenity) => AMENITY_DISPLAY[amenity].label)
      .sort()
      .join(', '),
  Cancellation: ({ cancellationPolicy }) =>
    cancellationPolicy === 'flexible' ? 'Flexible' : 'Moderate',
  'Tour link': ({ tourUrl }) => tourUrl,
  Description: ({ description }) => description,
};

function listPhotoChanges(approvedIds: string[], currentIds: string[]): ApprovalChange[] {
  const addedCount = currentIds.filter((id) => !approvedIds.includes(id)).length;
  const removedCount = approvedIds.filter((id) => !currentIds.includes(id)).length;
  const parts = [
    addedCount > 0 && `${addedCount} added`,
    removedCount > 0 && `${removedCount} removed`,
    approvedIds[0] !== currentIds[0] && 'New cover',
  ].filter(Boolean);
  return parts.length > 0 ? [{ label: 'Photos', currentText: parts.join(' · ') }] : [];
}

export function listApprovalChanges(approval: ListingApproval, listing: Listing): ApprovalChange[] {
  const approvedContent = { ...approval.fields, location: approval.location };
  const fieldComparisons = Object.entries(FORMATTERS_BY_LABEL).map(([label, formatContent]) => ({
    label,
    previousText: formatContent(approvedContent) || 'None',
    currentText: formatContent(listing) || 'None',
  }));
  const conditionComparisons = CONDITION_DISPLAYS.map(({ label, formatAnswer }) => ({
    label,
    previousText: formatAnswer(approvedContent) ?? NOT_STATED_LABEL,
    currentText: formatAnswer(listing) ?? NOT_STATED_LABEL,
  }));
  const fieldChanges = [...fieldComparisons, ...conditionComparisons].filter(
    ({ previousText, currentText }) => previousText !== currentText
  );
  const currentPhotoIds = listing.photos.map(({ id }) => id);
  return [...fieldChanges, ...listPhotoChanges(approval.photoIds, currentPhotoIds)];
}
