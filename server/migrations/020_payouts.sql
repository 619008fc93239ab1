CREATE TABLE payout_accounts (
  owner_id uuid PRIMARY KEY REFERENCES users,
  bank_code text NOT NULL,
  bank_name text NOT NULL,
  account_number text NOT NULL CHECK (account_number ~ '^\d{10}$'),
  account_name text NOT NULL,
  -- No transfer to the account starts before this instant.
  payouts_resume_at timestamptz(3) NOT NULL
);

CREATE TYPE payout_status AS ENUM ('scheduled', 'paid', 'failed');

CREATE TABLE payouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  status payout_status NOT NULL DEFAULT 'scheduled',
  -- The sum of owner_amount_kobo over the bookings that refer to the payout.
  amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
  due_at timestamptz(3) NOT NULL,
  -- When the owner was notified that the payout requires a bank account.
  account_prompted_at timestamptz(3),
  -- The start of the first transfer, which fixes the payout's amount and bookings.
  transfer_started_at timestamptz(3),
  -- The provider's idempotency key. It is replaced only after the provider reports a failure.
  transfer_ref uuid UNIQUE,
  destination jsonb,
  paid_at timestamptz(3),
  CONSTRAINT payouts_paid_check CHECK ((status = 'paid') = (paid_at IS NOT NULL)),
  CONSTRAINT payouts_outcome_check CHECK (status = 'scheduled' OR transfer_ref IS NOT NULL),
  CONSTRAINT payouts_transfer_check CHECK (transfer_ref IS NULL OR transfer_started_at IS NOT NULL)
);
COMMENT ON COLUMN payouts.destination IS '@type import("./payoutProvider").BankAccount | null';
CREATE UNIQUE INDEX payouts_open_key ON payouts (owner_id, due_at) WHERE transfer_started_at IS NULL;
CREATE INDEX ON payouts (owner_id, due_at, id);
CREATE INDEX ON payouts (status, due_at) WHERE status <> 'paid';
