import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@zaure/domain/bookings';
import type { Conversation } from '@zaure/domain/messages';
import { listCachedConversations, useStartConversationMutation } from '../api/conversations';
import { showToast } from '../lib/toasts';
import { useIsOnline } from '../stores/connectionStore';
import { getSession } from '../stores/sessionStore';
import { useSignInGuard } from './useSignInGuard';

interface ConversationOpener {
  openConversation(): void;
  isOpening: boolean;
}

/** Opens the viewer's conversation about listingId, or that of the booking's tenant and owner. */
export function useOpenConversation(listingId: string, booking?: Booking): ConversationOpener {
  const navigation = useNavigation();
  const runSignedIn = useSignInGuard();
  const isOnline = useIsOnline();
  const startMutation = useStartConversationMutation();

  function showConversation({ id: conversationId }: Conversation): void {
    // pop returns to the chat when this screen was opened from it.
    navigation.navigate('Conversation', { conversationId }, { pop: true });
  }

  function openSignedIn(): void {
    const tenantId = booking?.tenant.id ?? getSession()?.user.id;
    const cachedConversation = listCachedConversations().find(
      ({ listing, tenant }) => listing?.id === listingId && tenant.id === tenantId
    );
    if (cachedConversation) return showConversation(cachedConversation);
    if (!isOnline) return showToast('info', 'Connect to the internet to start this conversation.');

    const input = booking ? { bookingId: booking.id } : { listingId };
    startMutation.mutate(input, { onSuccess: showConversation });
  }

  return { openConversation: () => runSignedIn(openSignedIn), isOpening: startMutation.isPending };
}
