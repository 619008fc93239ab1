CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders reviews that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  listing_id uuid NOT NULL REFERENCES listings,
  owner_id uuid NOT NULL REFERENCES users,
  author_id uuid NOT NULL REFERENCES users CHECK (author_id <> owner_id),
  star_count integer NOT NULL CHECK (star_count BETWEEN 1 AND 5),
  text text NOT NULL CHECK (char_length(text) <= 1000),
  -- The hours of power a day that the author had. Null is unanswered.
  power_hours integer CHECK (power_hours BETWEEN 0 AND 24),
  created_at timestamptz(3) NOT NULL,
  -- A hidden review is excluded from lists and ratings, and still prevents a second review.
  hidden_at timestamptz(3),
  hidden_reason text,
  CONSTRAINT reviews_hidden_check CHECK ((hidden_at IS NULL) = (hidden_reason IS NULL))
);
CREATE INDEX ON reviews (listing_id, sequence_number) INCLUDE (star_count, power_hours, hidden_at);
CREATE INDEX ON reviews (owner_id, sequence_number) INCLUDE (star_count, hidden_at);
CREATE INDEX ON reviews (author_id);
