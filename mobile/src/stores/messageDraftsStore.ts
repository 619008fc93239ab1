import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { subscribeToSignOut } from './sessionStore';

interface MessageDraftsState {
  /** A thread is a conversation or a ticket. */
  draftsByThreadId: Record<string, string>;
}

export const useMessageDraftsStore = create(
  persist<MessageDraftsState>(() => ({ draftsByThreadId: {} }), {
    name: 'messageDrafts',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
);

export function useMessageDraft(threadId: string): string {
  return useMessageDraftsStore((state) => state.draftsByThreadId[threadId] ?? '');
}

export function setMessageDraft(threadId: string, text: string): void {
  useMessageDraftsStore.setState((state) => {
    const draftsByThreadId = { ...state.draftsByThreadId, [threadId]: text };
    if (text === '') delete draftsByThreadId[threadId];
    return { draftsByThreadId };
  });
}

subscribeToSignOut(() => useMessageDraftsStore.setState({ draftsByThreadId: {} }));
