CREATE TYPE block_reason AS ENUM ('owner', 'booking', 'external');

-- A booking block takes one room for one night. A block of another reason takes every room.
CREATE TABLE availability_blocks (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  date date NOT NULL,
  reason block_reason NOT NULL,
  booking_id uuid REFERENCES bookings,
  room_index integer CHECK (room_index >= 0),
  CONSTRAINT availability_blocks_booking_check CHECK (
    num_nonnulls(booking_id, room_index) = CASE reason WHEN 'booking' THEN 2 ELSE 0 END
  ),
  -- No room is booked twice for one night. Rows with a null room_index never conflict here.
  UNIQUE (listing_id, date, room_index)
);
CREATE UNIQUE INDEX ON availability_blocks (listing_id, date) WHERE reason = 'owner';
