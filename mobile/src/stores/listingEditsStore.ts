import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { EditorFieldName, ListingEdits } from '../lib/editorValues';
import { subscribeToSignOut } from './sessionStore';

const NO_EDITS: ListingEdits = {};

// Keyed by listing id. It is persisted, so typed text survives an exit, a failed save and a restart.
const useListingEditsStore = create(
  persist<Record<string, ListingEdits | undefined>>(() => ({}), {
    name: 'listingEdits',
    storage: createJSONStorage(() => AsyncStorage),
  })
);

export function useListingEdits(listingId: string): ListingEdits {
  return useListingEditsStore((state) => state[listingId] ?? NO_EDITS);
}

export function addListingEdits(listingId: string, edits: ListingEdits): void {
  useListingEditsStore.setState((state) => ({ [listingId]: { ...state[listingId], ...edits } }));
}

/** Removes the edits to `fields`, except one that changed again while savedEdits was being saved. */
export function removeSavedEdits(
  listingId: string,
  fields: EditorFieldName[],
  savedEdits: ListingEdits
): void {
  const edits = { ...useListingEditsStore.getState()[listingId] };
  for (const field of fields) {
    if (edits[field] === savedEdits[field]) delete edits[field];
  }
  useListingEditsStore.setState({ [listingId]: edits });
}

export function discardListingEdits(listingId: string): void {
  useListingEditsStore.setState({ [listingId]: undefined });
}

subscribeToSignOut(() => useListingEditsStore.setState({}, true));
