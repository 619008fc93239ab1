CREATE TYPE report_target_type AS ENUM ('listing', 'review', 'rental_request', 'message', 'user');
CREATE TYPE report_reason AS ENUM (
  'scam', 'extra_fees', 'inaccurate', 'abusive', 'private_details', 'spam', 'other'
);
CREATE TYPE report_status AS ENUM ('open', 'dismissed', 'resolved');

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders reports that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  reporter_id uuid NOT NULL REFERENCES users,
  -- The author of the target, or the target itself when it is a user.
  reported_user_id uuid NOT NULL REFERENCES users CHECK (reported_user_id <> reporter_id),
  target_type report_target_type NOT NULL,
  -- The id of a row in the table that target_type names.
  target_id uuid NOT NULL,
  reason report_reason NOT NULL,
  note text NOT NULL CHECK (char_length(note) <= 1000),
  status report_status NOT NULL DEFAULT 'open',
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX ON reports (target_id, reporter_id) WHERE status = 'open';
CREATE INDEX ON reports (sequence_number) WHERE status = 'open';
CREATE INDEX ON reports (reported_user_id, status);
CREATE INDEX ON reports (reporter_id);

CREATE TABLE user_blocks (
  blocker_id uuid REFERENCES users,
  blocked_id uuid REFERENCES users CHECK (blocked_id <> blocker_id),
  -- Orders blocks that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocked_id, blocker_id)
);
CREATE INDEX ON user_blocks (blocker_id, sequence_number);

-- The admins' list of recent reviews.
CREATE INDEX ON reviews (sequence_number);
