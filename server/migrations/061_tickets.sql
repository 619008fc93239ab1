CREATE TYPE ticket_status AS ENUM ('open', 'resolved');
CREATE TYPE problem_kind AS ENUM ('no_access', 'not_as_described', 'extra_fees');
CREATE TYPE ticket_sender AS ENUM ('user', 'support', 'system');

CREATE TABLE tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders tickets that have the same timestamp.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  subject text NOT NULL CHECK (char_length(subject) BETWEEN 1 AND 100),
  booking_id uuid REFERENCES bookings,
  -- Set on the ticket of a reported problem, which stays open while the payout is frozen.
  problem_kind problem_kind CHECK (problem_kind IS NULL OR booking_id IS NOT NULL),
  status ticket_status NOT NULL DEFAULT 'open',
  -- Whether an admin has written since the user last did.
  is_answered boolean NOT NULL DEFAULT false CHECK (is_answered OR status = 'open'),
  has_unread_reply boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  last_message_at timestamptz(3) NOT NULL,
  -- When status or is_answered last changed.
  queued_at timestamptz(3) NOT NULL
);
CREATE INDEX ON tickets (user_id, last_message_at, sequence_number);
CREATE INDEX ON tickets (status, is_answered, queued_at, sequence_number);
CREATE UNIQUE INDEX tickets_problem_key ON tickets (booking_id) WHERE problem_kind IS NOT NULL;

CREATE TABLE ticket_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Assigned under the ticket's row lock, so within a ticket it follows commit order.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  ticket_id uuid NOT NULL REFERENCES tickets ON DELETE CASCADE,
  sender ticket_sender NOT NULL,
  author_id uuid REFERENCES users CHECK ((author_id IS NULL) = (sender = 'system')),
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
  sent_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX ON ticket_messages (ticket_id, sequence_number);

-- The admins, and their notifications about a waiting ticket.
CREATE INDEX ON users (id) WHERE 'admin' = ANY (roles);
CREATE INDEX ON notifications ((payload ->> 'ticketId')) WHERE payload ->> 'ticketId' IS NOT NULL;
