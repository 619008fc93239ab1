import { beforeEach, expect, test } from 'vitest';
import { refundBooking } from '../../support/admin';
import { completeBooking, createConfirmedBooking } from '../../support/bookings';
import { runJobs, runJobsAt, setClock } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { getRefundedKobo } from '../../support/payments';
import { addPayoutAccount, getReceivedKobo, setTransferOutcome } from '../../support/payouts';
import { reportProblem } from '../../support/tickets';

const DUE_TIME = '2027-03-02T13:00:00Z';

let listing;
let booking;
let accountNumber;

beforeEach(async () => {
  listing = await createVerifiedListing({ type: 'hotel', roomCount: 2 });
  booking = await createConfirmedBooking(listing);
  accountNumber = await addPayoutAccount(listing.owner);
});

test('pays the other shares of a payout that has a frozen booking', async () => {
  await createConfirmedBooking(listing, { periodCount: 1 });
  await reportProblem(booking);

  await completeBooking(booking);

  expect(await getReceivedKobo(accountNumber)).toBe(20_000_00);
});

test.each(['succeeded', 'pending', 'failed'])(
  'refuses a support refund after the transfer outcome %s',
  async (outcome) => {
    await setTransferOutcome(accountNumber, outcome);
    await runJobsAt(DUE_TIME);

    const response = await refundBooking(booking, 21_000_00);

    expect(response.body.code).toBe('payout_started');
  }
);

test(
  'either refunds or pays out when a support refund races the transfer',
  { repeats: 3 },
  async () => {
    await setClock(DUE_TIME);

    await Promise.all([runJobs(), refundBooking(booking, 63_000_00)]);
    await runJobs();

    expect({
      refundedKobo: await getRefundedKobo(booking.payment),
      paidOutKobo: await getReceivedKobo(accountNumber),
    }).toBeOneOf([
      { refundedKobo: 63_000_00, paidOutKobo: 0 },
      { refundedKobo: 0, paidOutKobo: 60_000_00 },
    ]);
  }
);
