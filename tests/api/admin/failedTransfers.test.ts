import { beforeEach, describe, expect, test } from 'vitest';
import { getAsAdmin, listAuditEntries, postAsAdmin } from '../../support/admin';
import {
  completeBooking,
  createConfirmedBooking,
  requestCancellation,
} from '../../support/bookings';
import { runJobs } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { getRefundedKobo, setRefundOutcome } from '../../support/payments';
import { addPayoutAccount, getReceivedKobo, setTransferOutcome } from '../../support/payouts';

let booking;

beforeEach(async () => {
  booking = await createConfirmedBooking(await createVerifiedListing());
});

async function findFailedTransfer(kind: 'refund' | 'payout', user) {
  const { items } = await getAsAdmin(`/failed-${kind}s`);
  return items.find(({ recipient }) => recipient.id === user.id);
}

describe('a failed refund', () => {
  let refund;

  beforeEach(async () => {
    await setRefundOutcome(booking.payment, 'failed');
    await requestCancellation(booking.tenant, booking);
    await runJobs();
    await setRefundOutcome(booking.payment, 'succeeded');
    refund = await findFailedTransfer('refund', booking.tenant);
  });

  test('is listed with its booking', () => {
    expect(refund).toMatchObject({
      amountKobo: 63_000_00,
      booking: { reference: booking.reference },
    });
  });

  test('is refunded after a retry', async () => {
    await postAsAdmin(`/refunds/${refund.id}/retry`);
    await runJobs();

    expect(await getRefundedKobo(booking.payment)).toBe(63_000_00);
  });

  test('is no longer listed after a retry', async () => {
    await postAsAdmin(`/refunds/${refund.id}/retry`);

    expect(await findFailedTransfer('refund', booking.tenant)).toBeUndefined();
  });

  test('has one audit entry after concurrent retries', async () => {
    const path = `/refunds/${refund.id}/retry`;

    await Promise.all([postAsAdmin(path), postAsAdmin(path)]);

    expect(await listAuditEntries(booking.tenant)).toMatchObject([
      { action: 'refund_retried', recordId: refund.id, details: { amountKobo: 63_000_00 } },
    ]);
  });
});

describe('a failed payout', () => {
  let accountNumber;
  let payout;

  beforeEach(async () => {
    accountNumber = await addPayoutAccount(booking.owner);
    await setTransferOutcome(accountNumber, 'failed');
    await completeBooking(booking);
    await setTransferOutcome(accountNumber, 'succeeded');
    payout = await findFailedTransfer('payout', booking.owner);
  });

  test('is listed with a masked account number', () => {
    expect(payout).toMatchObject({
      amountKobo: 60_000_00,
      destination: { accountNumberSuffix: '4821' },
    });
    expect(JSON.stringify(payout)).not.toContain(accountNumber);
  });

  test('is paid once after concurrent retries', async () => {
    const path = `/payouts/${payout.id}/retry`;

    await Promise.all([postAsAdmin(path), postAsAdmin(path)]);
    await runJobs();

    expect(await getReceivedKobo(accountNumber)).toBe(60_000_00);
  });

  test('has an audit entry after a retry', async () => {
    await postAsAdmin(`/payouts/${payout.id}/retry`);

    const [entry] = await listAuditEntries(booking.owner);
    expect(entry).toMatchObject({ action: 'payout_retried', details: { amountKobo: 60_000_00 } });
  });
});
