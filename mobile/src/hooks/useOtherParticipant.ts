import type { PublicUser } from '@zaure/domain/accounts';
import type { BookingRole } from '@zaure/domain/bookings';
import { useViewerRole } from './useViewerRole';

/** `participants` is a booking or a conversation. */
export function useOtherParticipant(participants: Record<BookingRole, PublicUser>): PublicUser {
  return useViewerRole(participants) === 'tenant' ? participants.owner : participants.tenant;
}
