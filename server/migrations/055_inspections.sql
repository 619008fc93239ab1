CREATE TYPE inspection_status AS ENUM (
  'awaiting_owner', 'awaiting_tenant', 'accepted', 'declined', 'cancelled', 'expired', 'completed'
);
CREATE TYPE inspection_role AS ENUM ('tenant', 'owner');

CREATE TABLE inspections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  listing_id uuid NOT NULL REFERENCES listings,
  tenant_id uuid NOT NULL REFERENCES users,
  owner_id uuid NOT NULL REFERENCES users CHECK (owner_id <> tenant_id),
  conversation_id uuid NOT NULL REFERENCES conversations,
  -- The message that records the latest action of either party.
  message_id uuid NOT NULL REFERENCES messages,
  status inspection_status NOT NULL,
  is_open boolean NOT NULL
    GENERATED ALWAYS AS (status IN ('awaiting_owner', 'awaiting_tenant', 'accepted')) STORED,
  starts_at timestamptz(3) NOT NULL,
  -- When an open inspection becomes expired or completed.
  closes_at timestamptz(3) NOT NULL CHECK (closes_at >= starts_at),
  closed_by inspection_role CHECK (closed_by IS NULL OR status IN ('declined', 'cancelled')),
  reminded_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX ON inspections (tenant_id, listing_id) WHERE is_open;
CREATE INDEX ON inspections (listing_id, tenant_id, sequence_number);
CREATE INDEX ON inspections (tenant_id, starts_at, sequence_number);
CREATE INDEX ON inspections (owner_id, starts_at, sequence_number);
CREATE INDEX ON inspections (owner_id, starts_at, sequence_number) WHERE is_open;
CREATE INDEX ON inspections (closes_at) WHERE is_open;
CREATE INDEX ON inspections (starts_at) WHERE status = 'accepted' AND reminded_at IS NULL;
