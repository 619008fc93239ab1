import { isHoldLive } from '@zaure/domain/bookingTransitions';
import { formatNaira } from '@zaure/domain/money';
import {
  isPaymentMethodAvailable,
  MAX_USSD_AMOUNT_KOBO,
  type Payment,
  type PaymentMethod,
} from '@zaure/domain/payments';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { createFieldError, createNotFoundError, HttpError } from '../../lib/httpError';
import { callProvider } from '../../lib/providerCalls';
import type { UserRow } from '../accounts/users.repository';
import { listUnavailableDates } from '../availability/availability.repository';
import { findBooking, lockBooking, type BookingRow } from '../bookings/bookings.repository';
import { createDateConflictError } from '../bookings/dateConflict';
import { findListing } from '../listings/listings.repository';
import { toPayment } from './payments.mapper';
import {
  findPayment,
  insertPayment,
  markPaymentFailed,
  updatePayment,
  type PaymentRow,
} from './payments.repository';
import { createPaymentPendingError } from './polling.service';
import { createPaymentsUnavailableError, getPaymentProvider } from './providerAccess';
import { reconcilePayment } from './reconciliation.service';

/** Starts an attempt. While one is pending, a request for the same method returns that one. */
export async function startPayment(
  context: ServerContext,
  tenant: UserRow,
  bookingId: string,
  method: PaymentMethod
): Promise<Payment> {
  const { database, clock } = context;
  const booking = await findBooking(database, bookingId);
  if (booking?.tenantId !== tenant.id) throw createNotFoundError('booking');
  if (!isPaymentMethodAvailable(method, booking.totalKobo)) {
    const message = `USSD takes up to ${formatNaira(MAX_USSD_AMOUNT_KOBO)}. Pay by card or bank transfer.`;
    throw createFieldError('method', message);
  }

  const lastAttempt = await findPayment(database, { bookingId, status: 'pending' });
  if (lastAttempt) await reconcilePayment(context, lastAttempt);

  const payment = await database
    .transaction()
    .execute((transaction) =>
      findOrInsertAttempt(transaction, bookingId, method, clock.getCurrentTime())
    );
  return toPayment(
    payment.instructions ? payment : await addInstructions(context, tenant, payment)
  );
}

async function findOrInsertAttempt(
  transaction: Transaction,
  bookingId: string,
  method: PaymentMethod,
  now: Date
): Promise<PaymentRow> {
  // The row lock serializes concurrent requests, so the second finds the attempt of the first.
  const booking = await lockBooking(transaction, bookingId);
  await assertPayable(transaction, booking, now);

  const pendingAttempt = await findPayment(transaction, { bookingId, status: 'pending' });
  if (pendingAttempt?.method === method && !pendingAttempt.isOutcomeUnknown) return pendingAttempt;
  if (pendingAttempt) throw createPaymentPendingError();

  return insertPayment(transaction, {
    bookingId,
    providerRef: randomUUID(),
    method,
    amountKobo: booking.totalKobo,
    createdAt: now,
    nextCheckAt: now,
  });
}

async function addInstructions(
  context: ServerContext,
  tenant: UserRow,
  payment: PaymentRow
): Promise<PaymentRow> {
  const { id, bookingId, providerRef: ref, amountKobo, method } = payment;
  const provider = getPaymentProvider(context);
  const customer = { name: tenant.displayName, email: tenant.email, phone: tenant.phone };
  const instructions = await callProvider(context, `createPayment for paymentId ${id}`, () =>
    provider.createPayment(bookingId, { ref, amountKobo, method, customer })
  );
  if (instructions) return updatePayment(context.database, id, { instructions });

  // The tenant got no instructions and cannot pay this attempt, so another one is safe.
  await markPaymentFailed(context.database, id, 'provider_unavailable');
  throw createPaymentsUnavailableError();
}

async function assertPayable(
  transaction: Transaction,
  booking: BookingRow,
  now: Date
): Promise<void> {
  if (isHoldLive(booking, now)) return;
  if (booking.cancellationReason && booking.cancellationReason !== 'hold_expired') {
    throw new HttpError(409, 'invalid_transition', `This booking was ${booking.status}.`);
  }
  if (booking.paidAt) throw new HttpError(409, 'already_paid', 'This booking is already paid for.');

  const listing = await findListing(transaction, booking.listingId);
  const unavailableDates = listing
    ? await listUnavailableDates(transaction, listing.id, booking, now)
    : [];
  if (unavailableDates.length > 0) throw createDateConflictError();
  const message = 'Your dates are no longer held, but they are still free. Book them again.';
  throw new HttpError(409, 'hold_expired', message);
}
