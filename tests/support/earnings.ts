import { createCompletedBooking } from './bookings';
import { addPayoutAccount, listPayouts, setTransferOutcome } from './payouts';

/** Pays out ₦60,000 that was due on 2 March 2027, and leaves the clock at 09:00 on 5 March. */
export async function createPayout(listing, transferOutcome: 'succeeded' | 'failed') {
  const accountNumber = await addPayoutAccount(listing.owner);
  await setTransferOutcome(accountNumber, transferOutcome);
  const booking = await createCompletedBooking(listing);
  const payouts = await listPayouts(listing.owner);
  return { ...payouts.find(({ bookingIds }) => bookingIds.includes(booking.id)), accountNumber };
}
