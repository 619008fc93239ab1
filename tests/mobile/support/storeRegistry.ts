import type { StoreApi } from 'zustand';

/** Every store that the app has created. The zustand mock adds to it. */
export const stores: StoreApi<unknown>[] = [];

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
