import type { Booking } from './bookings';
import type { OwnerListingSummary } from './listingDrafts';
import type { Payout } from './payouts';

export interface BookingGroup {
  count: number;
  /** The first bookings of the group, which can be fewer than count. */
  bookings: Booking[];
}

export type PayoutPreview = Pick<Payout, 'id' | 'amountKobo' | 'dueAt'>;

export interface Dashboard {
  hasListings: boolean;
  hasPayoutAccount: boolean;
  /** The payouts of every status that are due in the current Lagos month. */
  earnedThisMonthKobo: number;
  /** The earliest scheduled payout. Its dueAt includes the delay after a change of bank account. */
  nextPayout: PayoutPreview | null;
  /** The earliest failed payout. */
  failedPayout: PayoutPreview | null;
  /** The requests that can still be accepted, the earliest deadline first. */
  requests: BookingGroup;
  /** The confirmed bookings that start today. */
  arrivals: BookingGroup;
  /** The confirmed bookings that end today. */
  departures: BookingGroup;
  /** The newest rejected, draft and pending listings, in that order. */
  unverifiedListings: OwnerListingSummary[];
  /** Over the reviews of all the owner's listings. Zero while ratingCount is zero. */
  ratingAverage: number;
  ratingCount: number;
}
