import { listNights } from '@zaure/domain/calendarDates';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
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

function listOverbookedNights(listing, bookings) {
  const nights = bookings
    .filter(
      ({ listingId, paidAt, cancellationReason }) =>
        listingId === listing.id && paidAt && !cancellationReason
    )
    .flatMap(listNights);
  return nights.filter(
    (night) => nights.filter((otherNight) => otherNight === night).length > listing.roomCount
  );
}

async function runSequence(steps) {
  const scenario = await createScenario();
  for (const step of steps) await runStep(scenario, step);
  await runJobs();

  const bookings = await Promise.all(scenario.bookings.map(reloadBooking));
  return {
    paidKobo: sumAmounts([...scenario.completedPayments].map(({ amountKobo }) => amountKobo)),
    accountedKobo: await getAccountedKobo(scenario, bookings),
    overbookedNights: scenario.listings.flatMap((listing) =>
      listOverbookedNights(listing, bookings)
    ),
  };
}

describe('after random sequences of actions', () => {
  const results = [];

  beforeAll(async () => {
    const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 40, maxLength: 60 });
    for (const steps of fc.sample(sequenceArbitrary, { seed: 2027, numRuns: 10 })) {
      results.push(await runSequence(steps));
    }
  }, 180_000);

  test('every kobo that was paid is accounted for', () => {
    expect(results.map(({ accountedKobo }) => accountedKobo)).toEqual(
      results.map(({ paidKobo }) => paidKobo)
    );
  });

  test('no night has more bookings than rooms', () => {
    expect(results.flatMap(({ overbookedNights }) => overbookedNights)).toEqual([]);
  });
});
