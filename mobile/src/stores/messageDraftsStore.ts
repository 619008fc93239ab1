import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { subscribeToSignOut } from './sessionStore';

interface MessageDraftsState {
  draftsByConversationId: Record<string, string>;
}

export const useMessageDraftsStore = create(
  persist<MessageDraftsState>(() => ({ draftsByConversationId: {} }), {
    name: 'messageDrafts',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
);

export function useMessageDraft(conversationId: string): string {
  return useMessageDraftsStore((state) => state.draftsByConversationId[conversationId] ?? '');
}

export function setMessageDraft(conversationId: string, text: string): void {
  useMessageDraftsStore.setState((state) => {
    const draftsByConversationId = { ...state.draftsByConversationId, [conversationId]: text };
    if (text === '') delete draftsByConversationId[conversationId];
    return { draftsByConversationId };
  });
}

subscribeToSignOut(() => useMessageDraftsStore.setState({ draftsByConversationId: {} }));
