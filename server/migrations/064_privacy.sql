-- A row exists from the start of an erasure until its last step, which can wait for a payout
-- or for the end of a guest's stay.
CREATE TABLE pending_erasures (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- The user's suspended_at before erasure set it. An admin's suspension outlasts the erasure.
  suspended_at timestamptz(3),
  -- When a ticket was opened for a balance that cannot be paid to the user.
  ticket_opened_at timestamptz(3)
);

CREATE INDEX ON users (deletion_requested_at, id)
  WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL;

-- The notifications that can quote a listing's title.
CREATE INDEX ON notifications ((payload ->> 'listingId')) WHERE payload ->> 'listingId' IS NOT NULL;

-- The tickets that can name the other party of a booking, and the replies that one user wrote.
CREATE INDEX ON tickets (booking_id) WHERE booking_id IS NOT NULL;
CREATE INDEX ON ticket_messages (author_id);
