import { create } from 'zustand';
import { subscribeToSignOut } from './sessionStore';

export const OWNER_SEGMENTS = ['pending', 'confirmed', 'past'] as const;
export type OwnerSegment = (typeof OWNER_SEGMENTS)[number];

const useOwnerSegmentStore = create<{ segment?: OwnerSegment }>(() => ({}));

/** The segment of the owner's Bookings tab. Undefined until that tab or the Dashboard sets it. */
export function useOwnerSegment(): OwnerSegment | undefined {
  return useOwnerSegmentStore(({ segment }) => segment);
}

export function setOwnerSegment(segment: OwnerSegment): void {
  useOwnerSegmentStore.setState({ segment });
}

subscribeToSignOut(() => useOwnerSegmentStore.setState({ segment: undefined }));
