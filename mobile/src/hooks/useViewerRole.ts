import type { BookingRole } from '@zaure/domain/bookings';
import { useCurrentUser } from '../stores/sessionStore';

/** The signed-in user's role in a booking, a conversation or an inspection. */
export function useViewerRole({ owner }: { owner: { id: string } }): BookingRole {
  return useCurrentUser()?.id === owner.id ? 'owner' : 'tenant';
}
