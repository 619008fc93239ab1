CREATE TYPE furnishing AS ENUM ('any', 'furnished', 'unfurnished');

CREATE TABLE rental_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders rental requests that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  tenant_id uuid NOT NULL REFERENCES users,
  type listing_type NOT NULL,
  -- Null when the tenant stated no budget, or a budget of zero.
  budget_kobo bigint CHECK (budget_kobo BETWEEN 1 AND 100000000000),
  budget_unit price_unit NOT NULL,
  location_id integer NOT NULL REFERENCES locations,
  location_text text NOT NULL CHECK (char_length(location_text) <= 200),
  move_in_date date,
  furnishing furnishing NOT NULL,
  note text NOT NULL CHECK (char_length(note) <= 1000),
  created_at timestamptz(3) NOT NULL,
  -- The request is closed from this instant, also before the periodic task sets closed_at.
  expires_at timestamptz(3) NOT NULL CHECK (expires_at > created_at),
  closed_at timestamptz(3) CHECK (closed_at <= expires_at),
  -- Set when an admin removes the request, which only its tenant can then see.
  takedown_reason text CHECK (takedown_reason IS NULL OR closed_at IS NOT NULL)
);
CREATE INDEX ON rental_requests (tenant_id, sequence_number);
CREATE INDEX ON rental_requests (sequence_number) WHERE closed_at IS NULL;
CREATE INDEX ON rental_requests (location_id, sequence_number) WHERE closed_at IS NULL;
CREATE INDEX ON rental_requests (expires_at) WHERE closed_at IS NULL;

CREATE TABLE rental_responses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders responses that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  rental_request_id uuid NOT NULL REFERENCES rental_requests ON DELETE CASCADE,
  owner_id uuid NOT NULL REFERENCES users,
  listing_id uuid REFERENCES listings,
  message text NOT NULL CHECK (char_length(message) BETWEEN 1 AND 2000),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (owner_id, rental_request_id)
);
CREATE INDEX ON rental_responses (rental_request_id, sequence_number);
CREATE INDEX ON rental_responses (listing_id);
