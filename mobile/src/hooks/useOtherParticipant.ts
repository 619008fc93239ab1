import type { PublicUser } from '@zaure/domain/accounts';
import type { Conversation } from '@zaure/domain/messages';
import { useViewerRole } from './useViewerRole';

export function useOtherParticipant(conversation: Conversation): PublicUser {
  return useViewerRole(conversation) === 'tenant' ? conversation.owner : conversation.tenant;
}
