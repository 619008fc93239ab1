import { cancelBookingAsSupport } from '@zaure/server/modules/bookings/cancellation.service';
import { runWithLockedBooking } from '@zaure/server/modules/bookings/transitions.service';
import {
  freezeBookingPayout,
  releaseBookingPayout,
} from '@zaure/server/modules/payouts/freezing.service';
import { beforeEach, expect, test } from 'vitest';
import { completeBooking, createConfirmedBooking, reloadBooking } from '../../support/bookings';
import { runJobs, setClock } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { getRefundedKobo } from '../../support/payments';
import { addPayoutAccount, getReceivedKobo } from '../../support/payouts';
import { testServer } from '../support/testServer';

let listing;
let booking;
let accountNumber;

beforeEach(async () => {
  listing = await createVerifiedListing({ type: 'hotel', roomCount: 2 });
  booking = await createConfirmedBooking(listing);
  accountNumber = await addPayoutAccount(listing.owner);
});

function runSupportAction(action, input?) {
  const { context } = testServer;
  return runWithLockedBooking(context, booking.id, (locked) => action(context, locked, input));
}

async function getMovedAmounts() {
  return {
    refundedKobo: await getRefundedKobo(booking.payment),
    paidOutKobo: await getReceivedKobo(accountNumber),
  };
}

test('pays the rest of a payout without a frozen booking', async () => {
  await createConfirmedBooking(listing, { periodCount: 1 });

  await runSupportAction(freezeBookingPayout);
  await completeBooking(booking);

  expect(await getReceivedKobo(accountNumber)).toBe(20_000_00);
});

test('pays a frozen booking after its release', async () => {
  await runSupportAction(freezeBookingPayout);
  await completeBooking(booking);

  await runSupportAction(releaseBookingPayout);
  await runJobs();

  expect(await getReceivedKobo(accountNumber)).toBe(60_000_00);
});

test('does not freeze a booking whose payout was sent', async () => {
  await completeBooking(booking);

  await runSupportAction(freezeBookingPayout);

  expect(await reloadBooking(booking)).toMatchObject({ isPayoutFrozen: false });
});

test("reduces a frozen share in proportion to support's refund", async () => {
  await runSupportAction(freezeBookingPayout);
  await completeBooking(booking);

  await runSupportAction(cancelBookingAsSupport, { refundKobo: 21_000_00 });
  await runJobs();

  expect(await getMovedAmounts()).toEqual({ refundedKobo: 21_000_00, paidOutKobo: 40_000_00 });
});

test('refuses a support refund above the total', async () => {
  const cancellation = runSupportAction(cancelBookingAsSupport, { refundKobo: 63_000_01 });

  await expect(cancellation).rejects.toThrow('Enter a refund from ₦0 to ₦63,000.');
});

test('refuses a support refund once the payout was sent', async () => {
  await completeBooking(booking);

  const cancellation = runSupportAction(cancelBookingAsSupport, { refundKobo: 1 });

  await expect(cancellation).rejects.toMatchObject({ code: 'payout_started' });
});

test(
  'either refunds or pays out when a support refund races the transfer',
  { repeats: 3 },
  async () => {
    await setClock('2027-03-02T13:00:00Z');

    await Promise.allSettled([
      runJobs(),
      runSupportAction(cancelBookingAsSupport, { refundKobo: 63_000_00 }),
    ]);
    await runJobs();

    expect(await getMovedAmounts()).toBeOneOf([
      { refundedKobo: 63_000_00, paidOutKobo: 0 },
      { refundedKobo: 0, paidOutKobo: 60_000_00 },
    ]);
  }
);
