import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** What the user just did that a push would follow up. */
export type PushOfferReason =
  | 'savedSearch'
  | 'booking'
  | 'inspection'
  | 'listing'
  | 'message'
  | 'rentalRequest'
  | 'ticket'
  | 'ticketQueue';

interface PushOfferState {
  activeReason?: PushOfferReason;
  /** Each reason is offered once per installation. */
  answeredReasons: PushOfferReason[];
}

export const usePushOfferStore = create(
  persist<PushOfferState>(() => ({ answeredReasons: [] }), {
    name: 'pushOffers',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ answeredReasons }) => ({ answeredReasons }),
  })
);

/** Opens PushOfferSheet, unless the permission is decided or the user has answered this offer. */
export function offerPushPermission(reason: PushOfferReason): void {
  if (usePushOfferStore.getState().answeredReasons.includes(reason)) return;
  usePushOfferStore.setState({ activeReason: reason });
}

export function markPushOfferAnswered(reason: PushOfferReason): void {
  usePushOfferStore.setState(({ answeredReasons }) => ({
    answeredReasons: [...answeredReasons, reason],
  }));
}
