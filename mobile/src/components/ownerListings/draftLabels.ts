import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import { LISTING_TYPE_DISPLAY } from '../listings/listingLabels';

export function formatListingTitle({ title }: OwnerListingSummary): string {
  return title ?? 'Untitled listing';
}

/** "Short-let · Ikeja", without the parts that a draft does not have yet. */
export function formatListingSubtitle({ type, location }: OwnerListingSummary): string {
  return [type && LISTING_TYPE_DISPLAY[type].label, location?.name].filter(Boolean).join(' · ');
}
