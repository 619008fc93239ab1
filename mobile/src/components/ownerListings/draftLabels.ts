import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';

export function formatListingTitle({ title }: OwnerListingSummary): string {
  return title ?? 'Untitled listing';
}
