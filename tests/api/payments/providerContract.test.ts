import { createWebhook } from '@zaure/dev/server/fakes/webhooks';
import { describe } from 'vitest';
import { setPaymentOutcome } from '../../support/payments';
import { getReceivedKobo } from '../../support/payouts';
import { testServer } from '../support/testServer';
import { definePaymentProviderTests, definePayoutProviderTests } from './providerContract';

describe('the fake payment provider', () => {
  definePaymentProviderTests({
    getProvider: () => testServer.fakes.paymentProvider,
    completePayment: (providerRef, outcome) => setPaymentOutcome({ providerRef }, outcome),
    createWebhook,
  });
});

describe('the fake payout provider', () => {
  definePayoutProviderTests({
    getProvider: () => testServer.fakes.payoutProvider,
    existingAccount: {
      bankCode: '058',
      bankName: 'GTBank',
      accountNumber: '0123454821',
      accountName: 'Tunde Bakare',
    },
    missingAccountNumber: '0123454820',
    getReceivedKobo: () => getReceivedKobo('0123454821'),
  });
});
