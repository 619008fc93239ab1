import { addToInstant } from '@zaure/domain/calendarDates';
import type { PaymentInstructions } from '@zaure/domain/payments';
import type { Clock } from '@zaure/server/lib/clock';
import type { PaymentProvider, PaymentRequest } from '@zaure/server/lib/paymentProvider';
import { createHash } from 'node:crypto';
import { toProviderStatus } from './fakeOutcomes';
import { findFakePayment, insertFakePayment, refundFakePayment } from './fakePayments.repository';
import type { ProviderDatabase } from './providerDatabase';
import { parseWebhook } from './webhooks';

export const CARD_PAGE_PATH = '/test-pay';
const SETTLEMENT_DELAY_SECONDS = 15;

export interface FakePaymentProvider extends PaymentProvider {
  /** The origin of the card page, which is known only once the server listens. */
  publicUrl: string;
}

/** When a transfer, a USSD payment or a card payment that timed out succeeds by itself. */
export function calculateSettlementTime(clock: Clock): Date {
  return addToInstant(clock.getCurrentTime(), SETTLEMENT_DELAY_SECONDS, 'second');
}

/** The digits depend only on the ref, so a repeated request gets the same instructions. */
function createInstructions(
  publicUrl: string,
  { ref, method }: PaymentRequest
): PaymentInstructions {
  const digits = String(createHash('sha256').update(ref).digest().readUInt32BE()).padStart(10, '0');
  switch (method) {
    case 'card':
      return { method, checkoutUrl: `${publicUrl}${CARD_PAGE_PATH}/${ref}` };
    case 'bank_transfer':
      return {
        method,
        bankName: 'Test Bank',
        accountNumber: digits,
        accountName: 'Zaure Checkout',
      };
    case 'ussd':
      // No bank uses the prefix *000, so dialling the code on a real phone moves no money.
      return { method, code: `*000*${digits.slice(-4)}#` };
  }
}

export function createFakePaymentProvider(
  database: ProviderDatabase,
  clock: Clock
): FakePaymentProvider {
  const provider: FakePaymentProvider = {
    publicUrl: '',

    async createPayment(_bookingId, request) {
      await insertFakePayment(database, {
        ref: request.ref,
        amountKobo: request.amountKobo,
        outcome: 'pending',
        succeedsAt: request.method === 'card' ? null : calculateSettlementTime(clock),
        refundOutcome: 'succeeded',
      });
      return createInstructions(provider.publicUrl, request);
    },

    async getStatus(ref) {
      const payment = await findFakePayment(database, ref, clock.getCurrentTime());
      if (!payment) return { status: 'pending', amountKobo: 0 };
      return { status: toProviderStatus(payment.outcome, ref), amountKobo: payment.amountKobo };
    },

    async refund(ref, request) {
      const outcome = await refundFakePayment(database, ref, request, clock.getCurrentTime());
      return toProviderStatus(outcome, ref);
    },

    parseWebhook,
  };
  return provider;
}
