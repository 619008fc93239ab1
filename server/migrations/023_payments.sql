CREATE TYPE payment_method AS ENUM ('card', 'bank_transfer', 'ussd');
CREATE TYPE payment_status AS ENUM ('pending', 'succeeded', 'failed', 'refunded');
CREATE TYPE payment_failure_reason AS ENUM ('declined', 'abandoned', 'provider_unavailable');

-- One row per attempt, written before the provider is called.
CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  provider_ref text NOT NULL UNIQUE,
  method payment_method NOT NULL,
  status payment_status NOT NULL DEFAULT 'pending',
  amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
  received_kobo bigint NOT NULL DEFAULT 0,
  -- The amount of the payment's refund, whatever its status. The check limits that amount.
  refund_total_kobo bigint NOT NULL DEFAULT 0 CHECK (refund_total_kobo BETWEEN 0 AND received_kobo),
  -- Whether this payment paid for the booking. Any other money that is received is refunded.
  is_applied boolean NOT NULL DEFAULT false CHECK (NOT is_applied OR received_kobo = amount_kobo),
  instructions jsonb,
  failure_reason payment_failure_reason,
  is_outcome_unknown boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  paid_at timestamptz(3),
  -- When the periodic task next queries the provider. Null once the outcome is final.
  next_check_at timestamptz(3),
  CONSTRAINT payments_paid_check CHECK ((status IN ('succeeded', 'refunded')) = (paid_at IS NOT NULL)),
  CONSTRAINT payments_failed_check CHECK ((status = 'failed') = (failure_reason IS NOT NULL)),
  CONSTRAINT payments_refunded_check CHECK (status <> 'refunded' OR refund_total_kobo = received_kobo)
);
COMMENT ON COLUMN payments.instructions IS '@type import("@zaure/domain/payments").PaymentInstructions | null';
CREATE INDEX ON payments (booking_id);
CREATE UNIQUE INDEX payments_pending_key ON payments (booking_id) WHERE status = 'pending';
CREATE UNIQUE INDEX payments_applied_key ON payments (booking_id) WHERE is_applied;
CREATE INDEX ON payments (next_check_at) WHERE next_check_at IS NOT NULL;

CREATE TYPE refund_status AS ENUM ('pending', 'succeeded', 'failed');
CREATE TYPE refund_reason AS ENUM ('cancellation', 'late_payment', 'wrong_amount', 'duplicate_payment');

-- The id is the provider's idempotency key in every attempt.
CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  payment_id uuid NOT NULL UNIQUE REFERENCES payments,
  booking_id uuid NOT NULL REFERENCES bookings,
  amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
  status refund_status NOT NULL DEFAULT 'pending',
  reason refund_reason NOT NULL,
  created_at timestamptz(3) NOT NULL,
  refunded_at timestamptz(3),
  CONSTRAINT refunds_succeeded_check CHECK ((status = 'succeeded') = (refunded_at IS NOT NULL))
);
CREATE INDEX ON refunds (booking_id);
CREATE INDEX ON refunds (status, sequence_number) WHERE status <> 'succeeded';
CREATE INDEX ON refunds (created_at, id) WHERE status = 'failed';
