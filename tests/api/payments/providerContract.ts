// The behaviour that the server relies on in every provider. See docs/payment-providers.md.
import { PAYMENT_METHODS } from '@zaure/domain/payments';
import type { PaymentProvider } from '@zaure/server/lib/paymentProvider';
import type { BankAccount, PayoutProvider } from '@zaure/server/lib/payoutProvider';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

interface PaymentProviderHarness {
  getProvider(): PaymentProvider;
  /** Acts as the customer on the provider's card page. */
  completePayment(ref: string, outcome: 'succeeded' | 'failed'): Promise<unknown>;
  /** Returns the webhook that the provider would send about `ref`. */
  createWebhook(ref: string): { body: string; headers: Record<string, string> };
}

interface PayoutProviderHarness {
  getProvider(): PayoutProvider;
  existingAccount: BankAccount;
  missingAccountNumber: string;
  /** The money that existingAccount has received. */
  getReceivedKobo(): Promise<number>;
}

const CUSTOMER = { name: 'Amaka Obi', email: null, phone: '+2348031234567' };

export function definePaymentProviderTests(harness: PaymentProviderHarness) {
  const { getProvider } = harness;
  const bookingId = randomUUID();

  function createPayment(ref, method = 'card') {
    return getProvider().createPayment(bookingId, {
      ref,
      method,
      amountKobo: 63_000_00,
      customer: CUSTOMER,
    });
  }

  async function createCompletedPayment(outcome = 'succeeded') {
    const ref = randomUUID();
    await createPayment(ref);
    await harness.completePayment(ref, outcome);
    return ref;
  }

  /** Repeats the call while the refund is pending, as the server does. */
  function expectRefund(ref, amountKobo, idempotencyKey = randomUUID()) {
    return expect.poll(() => getProvider().refund(ref, { amountKobo, idempotencyKey }));
  }

  test.each(PAYMENT_METHODS)('repeats the %s instructions for a repeated ref', async (method) => {
    const ref = randomUUID();
    const instructions = await createPayment(ref, method);

    expect(await createPayment(ref, method)).toEqual({ ...instructions, method });
  });

  test('reports an uncompleted payment as pending', async () => {
    const ref = randomUUID();
    await createPayment(ref);

    expect(await getProvider().getStatus(ref)).toMatchObject({ status: 'pending' });
  });

  test('reports an unknown ref as pending', async () => {
    expect(await getProvider().getStatus(randomUUID())).toMatchObject({ status: 'pending' });
  });

  test('reports the amount of a successful payment in kobo', async () => {
    const ref = await createCompletedPayment();

    expect(await getProvider().getStatus(ref)).toEqual({
      status: 'succeeded',
      amountKobo: 63_000_00,
    });
  });

  test('reports a refused payment as failed', async () => {
    const ref = await createCompletedPayment('failed');

    expect(await getProvider().getStatus(ref)).toMatchObject({ status: 'failed' });
  });

  test('refunds once for a repeated idempotencyKey', async () => {
    const ref = await createCompletedPayment();
    const idempotencyKey = randomUUID();

    await expectRefund(ref, 31_500_00, idempotencyKey).toBe('succeeded');
    await expectRefund(ref, 31_500_00, idempotencyKey).toBe('succeeded');

    // The other half can be refunded only if the repeated call left it.
    await expectRefund(ref, 31_500_00).toBe('succeeded');
  });

  test('fails a refund that exceeds the unrefunded amount', async () => {
    const ref = await createCompletedPayment();
    await expectRefund(ref, 31_500_00).toBe('succeeded');

    await expectRefund(ref, 31_500_01).toBe('failed');
  });

  test('returns the ref of a signed webhook', () => {
    const { body, headers } = harness.createWebhook('payment-1');

    expect(getProvider().parseWebhook(Buffer.from(body), headers)).toBe('payment-1');
  });

  test('returns no ref for a webhook whose body was changed', () => {
    const { body, headers } = harness.createWebhook('payment-1');
    const changedBody = Buffer.from(body.replace('payment-1', 'payment-2'));

    expect(getProvider().parseWebhook(changedBody, headers)).toBeUndefined();
  });

  test('returns no ref for an unsigned body that is not JSON', () => {
    expect(getProvider().parseWebhook(Buffer.from('not JSON'), {})).toBeUndefined();
  });
}

export function definePayoutProviderTests(harness: PayoutProviderHarness) {
  const { getProvider, existingAccount } = harness;

  test('lists banks with the codes that accounts use', async () => {
    const banks = await getProvider().listBanks();

    expect(banks).toContainEqual({
      code: existingAccount.bankCode,
      name: existingAccount.bankName,
    });
  });

  test("resolves an account holder's name", async () => {
    expect(await getProvider().resolveAccountName(existingAccount)).toBe(
      existingAccount.accountName
    );
  });

  test('resolves no name for an account that does not exist', async () => {
    const account = { ...existingAccount, accountNumber: harness.missingAccountNumber };

    expect(await getProvider().resolveAccountName(account)).toBeUndefined();
  });

  test('reports no status for an unknown transfer ref', async () => {
    expect(await getProvider().getTransferStatus(randomUUID())).toBeUndefined();
  });

  test('pays once for concurrent transfers with one ref', async () => {
    const transfer = { ref: randomUUID(), amountKobo: 60_000_00, destination: existingAccount };
    const previousKobo = await harness.getReceivedKobo();

    await Promise.all([
      getProvider().createTransfer(transfer),
      getProvider().createTransfer(transfer),
    ]);

    await expect.poll(() => getProvider().getTransferStatus(transfer.ref)).toBe('succeeded');
    expect(await harness.getReceivedKobo()).toBe(previousKobo + 60_000_00);
  });
}
