import type { User } from './accounts';
import { addToInstant, formatLagosTime } from './calendarDates';

/** Leaves two days for retries within the 30 days that the privacy notice promises. */
export const ERASURE_DELAY_DAYS = 28;

export const DATA_EXPORT_FILE_NAME = 'zaure-data.json';

/** The consequences of a deletion request, worded once for the app and the web page. */
export const DELETION_EFFECTS = {
  hidden: {
    title: 'Hidden at once',
    description: 'Your listings and rental requests. Saved-search alerts stop too.',
  },
  erased: {
    title: `Erased within ${ERASURE_DELAY_DAYS} days`,
    description:
      'Your name, email, phone number, password, photos, saved items and everything you wrote.',
  },
  cancelled: {
    title: 'Cancelled when we erase',
    description:
      'Stays that have not started. Yours follow their cancellation policy, and your guests get all their money back.',
  },
  retained: {
    title: 'What we keep',
    description:
      'Bookings, payments and star ratings, under “Deleted user”. Bank details stay only until we have paid what we owe you, and a place’s address until its guest leaves.',
  },
};

/** The effects of an erasure on its due date on the user's bookings and payouts. */
export interface ErasureImpact {
  cancelledStayCount: number;
  cancelledGuestStayCount: number;
  /** True when money is owed to the user and there is no bank account to send it to. */
  isBankAccountMissing: boolean;
}

/** A user who has requested deletion and is not erased yet. */
export interface DeletionRequest extends User {
  deletionRequestedAt: string;
}

export function getErasureTime(deletionRequestedAt: Date | string): Date {
  return addToInstant(deletionRequestedAt, ERASURE_DELAY_DAYS, 'day');
}

/** "1 March 2027". */
export function formatErasureDate(deletionRequestedAt: Date | string): string {
  return formatLagosTime(getErasureTime(deletionRequestedAt), 'D MMMM YYYY');
}

/** "1 Feb 2027, 9:00 am". */
export function formatRequestTime(deletionRequestedAt: Date | string): string {
  return formatLagosTime(deletionRequestedAt, 'D MMM YYYY, h:mm a');
}
