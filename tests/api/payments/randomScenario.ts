import { addToDate, addToInstant, getLagosDate } from '@zaure/domain/calendarDates';
import fc from 'fast-check';
import { expect } from 'vitest';
import { signUpOwner, signUpTenant } from '../../support/accounts';
import {
  createApartmentListing,
  requestAcceptance,
  requestBooking,
  requestCancellation,
  requestDecline,
} from '../../support/bookings';
import { runJobs, setClock, TEST_START_TIME } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { requestPayment, setPaymentOutcome } from '../../support/payments';
import { addPayoutAccount } from '../../support/payouts';

/** One owner, whose prices have odd kobo so that every rounding rule applies. */
export async function createScenario() {
  await setClock(TEST_START_TIME);
  const owner = await signUpOwner();
  return {
    now: new Date(TEST_START_TIME),
    owner,
    accountNumber: await addPayoutAccount(owner),
    tenants: await Promise.all([signUpTenant(), signUpTenant()]),
    listings: await Promise.all([
      createVerifiedListing({ priceKobo: 20_000_01, cancellationPolicy: 'moderate' }, owner),
      createVerifiedListing({ priceKobo: 33_333_33, type: 'hotel', roomCount: 2 }, owner),
      createApartmentListing({ priceKobo: 150_000_10 }, owner),
    ]),
    bookings: [],
    payments: [],
    completedPayments: new Set(),
  };
}

async function startAttempt(scenario, booking) {
  const response = await requestPayment(booking);
  if (response.ok && !scenario.payments.some(({ id }) => id === response.body.id)) {
    scenario.payments.push(response.body);
  }
  return response;
}

function completePayment(scenario, payment) {
  scenario.completedPayments.add(payment);
  return setPaymentOutcome(payment, 'succeeded');
}

async function checkOut(
  scenario,
  { tenantIndex, listingIndex, startOffsetDays, periodCount, isPaidImmediately }
) {
  const tenant = scenario.tenants[tenantIndex];
  const startDate = addToDate(getLagosDate(scenario.now), startOffsetDays, 'day');
  const response = await requestBooking(tenant, scenario.listings[listingIndex], {
    startDate,
    periodCount,
  });
  if (!response.ok || scenario.bookings.some(({ id }) => id === response.body.id)) return response;

  const booking = { ...response.body, tenant, owner: scenario.owner };
  scenario.bookings.push(booking);
  const paymentResponse = await startAttempt(scenario, booking);
  if (isPaidImmediately) await completePayment(scenario, paymentResponse.body);
  return paymentResponse;
}

async function advanceClock(scenario, { minuteCount, shouldRunJobs }) {
  scenario.now = addToInstant(scenario.now, minuteCount, 'minute');
  await setClock(scenario.now);
  if (shouldRunJobs) await runJobs();
}

const ACTIONS = {
  pay: ({ scenario, payment }) => completePayment(scenario, payment),
  fail: ({ payment }) => setPaymentOutcome(payment, 'failed'),
  retry: ({ scenario, booking }) => startAttempt(scenario, booking),
  accept: ({ booking }) => requestAcceptance(booking),
  decline: ({ booking }) => requestDecline(booking),
  cancelAsTenant: ({ booking }) => requestCancellation(booking.tenant, booking),
  cancelAsOwner: ({ booking }) => requestCancellation(booking.owner, booking),
};

/** Acts on one of the latest bookings or payments, whether or not its status allows the action. */
async function applyAction(scenario, { action, offset }) {
  const booking = scenario.bookings.at(-offset);
  const payment = scenario.payments.at(-offset);
  if (!booking) return undefined;
  return ACTIONS[action]({ scenario, booking, payment });
}

const STEP_HANDLERS = { checkOut, advanceClock, applyAction };

const checkoutStep = fc.record({
  handler: fc.constant('checkOut'),
  tenantIndex: fc.nat(1),
  // The moderate listing is chosen twice as often, because only it has partial refunds.
  listingIndex: fc.constantFrom(0, 0, 1, 2),
  startOffsetDays: fc.constantFrom(0, 2, 7, 8, 11),
  periodCount: fc.integer({ min: 1, max: 3 }),
  isPaidImmediately: fc.boolean(),
});
const clockStep = fc.record({
  handler: fc.constant('advanceClock'),
  minuteCount: fc.constantFrom(5, 22, 24 * 60, 49 * 60),
  shouldRunJobs: fc.boolean(),
});
const actionStep = fc.record({
  handler: fc.constant('applyAction'),
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  offset: fc.integer({ min: 1, max: 3 }),
});

export const stepArbitrary = fc.oneof(
  { arbitrary: checkoutStep, weight: 3 },
  { arbitrary: clockStep, weight: 1 },
  { arbitrary: actionStep, weight: 5 }
);

/** A step may be refused, but never with a server error. */
export async function runStep(scenario, step) {
  const response = await STEP_HANDLERS[step.handler](scenario, step);
  expect(response?.serverError).toBeFalsy();
}
