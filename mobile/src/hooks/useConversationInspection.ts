import { isInspectable, type Inspection } from '@zaure/domain/inspections';
import type { Conversation } from '@zaure/domain/messages';
import { useLatestInspectionQuery } from '../api/inspections';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** The latest inspection, or null for none. Undefined while loading or when none can be arranged. */
export function useConversationInspection({
  listing,
  tenant,
}: Conversation): Inspection | null | undefined {
  const listingId = listing && isInspectable(listing) ? listing.id : undefined;
  const latestQuery = useLatestInspectionQuery({ listingId, tenantId: tenant.id });
  useRefetchOnFocus(latestQuery);
  return latestQuery.data?.inspection;
}
