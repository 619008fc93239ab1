CREATE TYPE booking_status AS ENUM (
  'pending_payment', 'requested', 'confirmed', 'declined', 'cancelled', 'completed'
);
CREATE TYPE cancellation_reason AS ENUM (
  'hold_expired', 'tenant_cancelled', 'owner_cancelled', 'support_cancelled',
  'owner_declined', 'request_expired'
);

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders bookings that have the same date or instant.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  reference text NOT NULL UNIQUE,
  listing_id uuid NOT NULL REFERENCES listings,
  owner_id uuid NOT NULL REFERENCES users,
  tenant_id uuid NOT NULL REFERENCES users CHECK (tenant_id <> owner_id),
  status booking_status NOT NULL DEFAULT 'pending_payment',
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date > start_date),
  period_count integer NOT NULL CHECK (period_count > 0),
  guest_count integer NOT NULL CHECK (guest_count > 0),

  -- The listing's terms when the booking was created.
  price_kobo bigint NOT NULL CHECK (price_kobo > 0),
  price_unit price_unit NOT NULL,
  cancellation_policy cancellation_policy NOT NULL,
  requires_approval boolean NOT NULL,

  subtotal_kobo bigint NOT NULL CHECK (subtotal_kobo = price_kobo * period_count),
  service_fee_kobo bigint NOT NULL CHECK (service_fee_kobo >= 0),
  total_kobo bigint NOT NULL CHECK (total_kobo = subtotal_kobo + service_fee_kobo),
  owner_amount_kobo bigint NOT NULL CHECK (owner_amount_kobo BETWEEN 0 AND subtotal_kobo),
  -- Deferred, because a payout is deleted just before its last booking stops referring to it.
  payout_id uuid REFERENCES payouts DEFERRABLE INITIALLY DEFERRED,
  payout_frozen_at timestamptz(3),

  cancellation_reason cancellation_reason,
  cancellation_note text,
  created_at timestamptz(3) NOT NULL,
  hold_expires_at timestamptz(3) NOT NULL,
  -- The owner sees the booking only once paid_at is set.
  paid_at timestamptz(3),
  response_due_at timestamptz(3),
  confirmed_at timestamptz(3),
  closed_at timestamptz(3),

  CONSTRAINT bookings_paid_check CHECK (
    status = 'cancelled' OR (status = 'pending_payment') = (paid_at IS NULL)
  ),
  CONSTRAINT bookings_requested_check CHECK (status <> 'requested' OR response_due_at IS NOT NULL),
  CONSTRAINT bookings_confirmed_check CHECK (
    status = 'cancelled' OR (status IN ('confirmed', 'completed')) = (confirmed_at IS NOT NULL)
  ),
  CONSTRAINT bookings_closed_check CHECK (
    (status IN ('declined', 'cancelled', 'completed')) = (closed_at IS NOT NULL)
  ),
  CONSTRAINT bookings_cancellation_check CHECK (
    (status IN ('declined', 'cancelled')) = (cancellation_reason IS NOT NULL)
  ),
  -- Money that is owed to the owner is in a payout unless it is frozen.
  CONSTRAINT bookings_payout_check CHECK (
    (payout_id IS NOT NULL) =
      (confirmed_at IS NOT NULL AND owner_amount_kobo > 0 AND payout_frozen_at IS NULL)
  )
);
CREATE INDEX ON bookings (listing_id, end_date);
CREATE INDEX ON bookings (payout_id) WHERE payout_id IS NOT NULL;

-- The tenant's and the owner's lists.
CREATE INDEX ON bookings (tenant_id, start_date, sequence_number) WHERE closed_at IS NULL;
CREATE INDEX ON bookings (tenant_id, closed_at, sequence_number);
CREATE INDEX ON bookings (owner_id, response_due_at, sequence_number) WHERE status = 'requested';
CREATE INDEX ON bookings (owner_id, start_date, sequence_number) WHERE status = 'confirmed';
CREATE INDEX ON bookings (owner_id, closed_at, sequence_number) WHERE paid_at IS NOT NULL;

-- An owner's holds and frozen earnings, which an erasure reads.
CREATE INDEX ON bookings (owner_id) WHERE status = 'pending_payment';
CREATE INDEX ON bookings (owner_id) WHERE payout_frozen_at IS NOT NULL;

-- The deadlines that periodic tasks read.
CREATE INDEX ON bookings (listing_id, hold_expires_at) WHERE status = 'pending_payment';
CREATE INDEX ON bookings (response_due_at) WHERE status = 'requested';
CREATE INDEX ON bookings (end_date) WHERE status = 'confirmed';
