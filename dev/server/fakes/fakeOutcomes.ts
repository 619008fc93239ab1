import type { ProviderStatus } from '@zaure/server/lib/paymentProvider';

export const FAKE_OUTCOMES = ['pending', 'succeeded', 'failed', 'timeout'] as const;
export type FakeOutcome = (typeof FAKE_OUTCOMES)[number];

/** A timeout throws at once, so that no test waits for one. */
export function toProviderStatus(outcome: FakeOutcome, ref: string): ProviderStatus {
  if (outcome === 'timeout') throw new Error(`The fake provider timed out for ref ${ref}`);
  return outcome;
}
