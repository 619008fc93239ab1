import { create } from 'zustand';
import { subscribeToSignOut } from './sessionStore';

export const OWNER_SEGMENTS = ['pending', 'confirmed', 'past'] as const;
export type OwnerSegment = (typeof OWNER_SEGMENTS)[number];

/** The segment that the owner's Bookings tab shows. The Dashboard sets it before opening the tab. */
export const useOwnerSegment = create<OwnerSegment>(() => 'pending');

export function setOwnerSegment(segment: OwnerSegment): void {
  useOwnerSegment.setState(segment);
}

subscribeToSignOut(() => setOwnerSegment('pending'));
