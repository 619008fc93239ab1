import { listNights } from '@zaure/domain/calendarDates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reloadBooking } from '../../support/bookings';
import { runJobs } from '../../support/control';
import { getRefundedKobo } from '../../support/payments';
import { getReceivedKobo, listPayouts } from '../../support/payouts';
import { createScenario, runStep, stepArbitrary } from './randomScenario';

function sumAmounts(amounts) {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** Derives the fee from the refund alone, so that a wrong ownerAmountKobo breaks the balance. */
function calculateKeptFeeKobo({ confirmedAt, refunds, totalKobo, subtotalKobo, serviceFeeKobo }) {
  const refund = refunds.find(({ reason }) => reason === 'cancellation');
  if (!confirmedAt || refund?.amountKobo === totalKobo) return 0;
  return refund ? Math.floor(totalKobo / 2) - Math.floor(subtotalKobo / 2) : serviceFeeKobo;
}

/** Refunds and payouts are read from the providers, and the money still held from the API. */
async function getAccountedKobo(scenario, bookings) {
  const payouts = await listPayouts(scenario.owner, { limit: 50 });
  return sumAmounts([
    ...(await Promise.all(scenario.payments.map(getRefundedKobo))),
    await getReceivedKobo(scenario.accountNumber),
    ...bookings.map(calculateKeptFeeKobo),
    ...bookings.filter(({ status }) => status === 'requested').map(({ totalKobo }) => totalKobo),
    ...payouts.filter(({ status }) => status !== 'paid').map(({ amountKobo }) => amountKobo),
  ]);
}

function listOversoldNights(listing, bookings) {
  const nights = bookings
    .filter(
      ({ listingId, paidAt, cancellationReason }) =>
        listingId === listing.id && paidAt && !cancellationReason
    )
    .flatMap(listNights);
  return nights.filter(
    (night) => nights.filter((other) => other === night).length > listing.roomCount
  );
}

test(
  'keeps the money and room invariants through random sequences of actions',
  { timeout: 180_000 },
  async () => {
    const sequences = fc.array(stepArbitrary, { minLength: 40, maxLength: 60 });

    const property = fc.asyncProperty(sequences, async (steps) => {
      const scenario = await createScenario();

      for (const step of steps) await runStep(scenario, step);
      await runJobs();

      const bookings = await Promise.all(scenario.bookings.map(reloadBooking));
      const paidKobo = sumAmounts(
        [...scenario.completedPayments].map(({ amountKobo }) => amountKobo)
      );
      expect(await getAccountedKobo(scenario, bookings)).toBe(paidKobo);
      expect(scenario.listings.flatMap((listing) => listOversoldNights(listing, bookings))).toEqual(
        []
      );
    });

    await fc.assert(property, { seed: 2027, numRuns: 10, endOnFailure: true });
  }
);
