import type { PublicUser } from '@zaure/domain/accounts';
import type { Conversation } from '@zaure/domain/messages';
import { useCurrentUser } from '../stores/sessionStore';

export function useOtherParticipant({ tenant, owner }: Conversation): PublicUser {
  return useCurrentUser()?.id === tenant.id ? owner : tenant;
}
