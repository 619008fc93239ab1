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

-- An expired hold stops counting at once, although its blocks are deleted later.
CREATE FUNCTION list_live_blocks(target_listing_id uuid, nights daterange, now timestamptz)
RETURNS TABLE (date date, reason block_reason, is_held boolean)
LANGUAGE sql STABLE AS $$
  SELECT block.date, block.reason, hold.id IS NOT NULL
  FROM availability_blocks block
  LEFT JOIN bookings hold ON hold.id = block.booking_id
    AND hold.listing_id = block.listing_id AND hold.status = 'pending_payment'
  WHERE block.listing_id = target_listing_id
    AND block.date >= lower(nights) AND block.date < upper(nights)
    AND (hold.id IS NULL OR hold.hold_expires_at > now)
$$;

CREATE FUNCTION list_unavailable_dates(target_listing_id uuid, nights daterange, now timestamptz)
RETURNS TABLE (date date)
LANGUAGE sql STABLE AS $$
  SELECT date FROM list_live_blocks(target_listing_id, nights, now)
  GROUP BY date
  HAVING bool_or(reason <> 'booking')
    OR count(*) >= (SELECT room_count FROM listings WHERE id = target_listing_id)
$$;

-- PL/pgSQL keeps its plan, whereas a subquery would be planned again with every search.
CREATE FUNCTION is_listing_available(target_listing_id uuid, nights daterange, now timestamptz)
RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN NOT EXISTS (SELECT FROM list_unavailable_dates(target_listing_id, nights, now));
END
$$;
