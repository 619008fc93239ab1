import type { MissingItem, OwnerListingSummary } from '@zaure/domain/listingDrafts';
import { formatCount } from '@zaure/domain/text';

export function formatListingTitle({ title }: OwnerListingSummary): string {
  return title ?? 'Untitled listing';
}

export function formatDraftProgress(missingItems: MissingItem[]): string {
  if (missingItems.length === 0) return 'Ready to submit for verification.';
  return `${formatCount(missingItems.length, 'thing')} to add before you submit.`;
}
