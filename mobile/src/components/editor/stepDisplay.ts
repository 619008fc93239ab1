import type { OwnerListing } from '@zaure/domain/listingDrafts';
import type { CancellationPolicy } from '@zaure/domain/listings';
import { formatNaira } from '@zaure/domain/money';
import { formatCount } from '@zaure/domain/text';
import type { InputStep } from '../../lib/editorSteps';
import { preventBreakAfterNumbers } from '../../lib/noBreakText';
import { countUploads, type PhotoUpload } from '../../stores/photoUploadsStore';
import type { IconName } from '../common/Icon';
import { formatBedroomCount, LISTING_TYPE_DISPLAY } from '../listings/listingLabels';
import { findPowerLabel } from '../livingConditions/powerLabels';
import { findMinimumStayLabel } from '../minimumStay/stayRuleLabels';

export const STEP_DISPLAY: Record<InputStep, { title: string; icon: IconName }> = {
  type: { title: 'Property type', icon: 'home-outline' },
  location: { title: 'Location', icon: 'location-outline' },
  details: { title: 'Details', icon: 'list-outline' },
  photos: { title: 'Photos', icon: 'images-outline' },
  price: { title: 'Price and policy', icon: 'pricetag-outline' },
};

export const POLICY_DISPLAY: Record<CancellationPolicy, { title: string; subtitle: string }> = {
  flexible: { title: 'Flexible', subtitle: 'Full refund up to 24 hours before check-in' },
  moderate: { title: 'Moderate', subtitle: '50% refund up to 5 days before check-in' },
};

function joinPresentParts(parts: (string | false | null | undefined)[]): string {
  return preventBreakAfterNumbers(parts.filter(Boolean).join(' · '));
}

/** One line per step that says what it holds. */
export function getStepSummaries(
  listing: OwnerListing,
  uploads: PhotoUpload[]
): Record<InputStep, string> {
  const { priceUnit, minPeriodCount } = listing;
  const pendingCount = countUploads(uploads, 'pending');
  const failedCount = uploads.length - pendingCount;

  return {
    type: listing.type ? LISTING_TYPE_DISPLAY[listing.type].label : '',
    location: joinPresentParts([listing.address, listing.location?.name]),
    details: joinPresentParts([
      listing.type === 'hotel'
        ? formatCount(listing.roomCount, 'room')
        : formatBedroomCount(listing.bedroomCount),
      formatCount(listing.maxGuests, 'guest'),
      formatCount(listing.bathroomCount, 'bath'),
      findPowerLabel(listing),
    ]),
    photos: joinPresentParts([
      formatCount(listing.photos.length, 'photo'),
      pendingCount > 0 && `${pendingCount} uploading`,
      failedCount > 0 && `${failedCount} did not upload`,
    ]),
    price: joinPresentParts([
      listing.priceKobo !== null && `${formatNaira(listing.priceKobo)} a ${priceUnit}`,
      priceUnit && findMinimumStayLabel({ priceUnit, minPeriodCount }),
      POLICY_DISPLAY[listing.cancellationPolicy].title,
    ]),
  };
}
