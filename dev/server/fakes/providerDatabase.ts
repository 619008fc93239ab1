import { createPool } from '@zaure/server/lib/database';
import type { ProviderStatus } from '@zaure/server/lib/paymentProvider';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { pino } from 'pino';
import type { FakeOutcome } from './fakeOutcomes';

export interface FakePaymentRow {
  ref: string;
  amountKobo: number;
  outcome: FakeOutcome;
  /** From this instant on the payment has succeeded, whatever its outcome column holds. */
  succeedsAt: Date | null;
  refundOutcome: FakeOutcome;
}

interface ProviderTables {
  payments: FakePaymentRow;
  /** Only refunds that moved money. */
  refunds: { idempotencyKey: string; ref: string; amountKobo: number };
  bankAccounts: { accountNumber: string; transferOutcome: FakeOutcome };
  transfers: { ref: string; accountNumber: string; amountKobo: number; status: ProviderStatus };
}

export type ProviderDatabase = Kysely<ProviderTables>;

const POOL_SIZE = 3;

// The statements run as one transaction, and the lock serializes servers that start together.
const CREATE_SCHEMA_SQL = `
  SELECT pg_advisory_xact_lock(hashtext('fake_providers'));
  CREATE SCHEMA IF NOT EXISTS fake_providers;
  CREATE TABLE IF NOT EXISTS fake_providers.payments (
    ref text PRIMARY KEY,
    amount_kobo bigint NOT NULL,
    outcome text NOT NULL,
    succeeds_at timestamptz,
    refund_outcome text NOT NULL
  );
  CREATE TABLE IF NOT EXISTS fake_providers.refunds (
    ref text REFERENCES fake_providers.payments,
    idempotency_key text,
    amount_kobo bigint NOT NULL,
    PRIMARY KEY (ref, idempotency_key)
  );
  CREATE TABLE IF NOT EXISTS fake_providers.bank_accounts (
    account_number text PRIMARY KEY,
    transfer_outcome text NOT NULL
  );
  CREATE TABLE IF NOT EXISTS fake_providers.transfers (
    ref text PRIMARY KEY,
    account_number text NOT NULL,
    amount_kobo bigint NOT NULL,
    status text NOT NULL
  );
`;

/** The fakes' own schema. Their state survives a restart and is shared by server processes. */
export async function openProviderDatabase(databaseUrl: string): Promise<ProviderDatabase> {
  const pool = createPool(databaseUrl, pino({ level: 'silent' }), POOL_SIZE);
  const dialect = new PostgresDialect({ pool });
  const database = new Kysely<ProviderTables>({ dialect, plugins: [new CamelCasePlugin()] });
  await sql.raw(CREATE_SCHEMA_SQL).execute(database);
  return database.withSchema('fake_providers');
}
