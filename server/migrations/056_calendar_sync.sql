CREATE TABLE calendar_exports (
  listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
  -- Not hashed, because the owner copies the same URL to several sites over time.
  token text NOT NULL,
  last_read_at timestamptz(3),
  -- The bookings in the latest response. A feed can contain copies of only these.
  exported_booking_ids uuid[] NOT NULL DEFAULT '{}'
);

CREATE TABLE calendar_feeds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the feeds of a listing by creation.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
  url text NOT NULL CHECK (url LIKE 'https://%' AND char_length(url) <= 2000),
  -- When the last successful sync started. A feed is saved only after its first one.
  synced_at timestamptz(3) NOT NULL,
  next_sync_at timestamptz(3) NOT NULL,
  -- Null when the latest sync succeeded.
  failure text
);
COMMENT ON COLUMN calendar_feeds.failure IS '@type import("@zaure/domain/calendarSync").FeedFailure | null';
-- A url can exceed the size limit of an index entry.
CREATE UNIQUE INDEX ON calendar_feeds (listing_id, md5(url));
CREATE INDEX ON calendar_feeds (next_sync_at);

-- A booking that shares a night with a feed. The row prevents a duplicate alert.
CREATE TABLE calendar_overlaps (
  feed_id uuid REFERENCES calendar_feeds ON DELETE CASCADE,
  booking_id uuid REFERENCES bookings,
  -- False when the feed's event is the other site's copy of the booking.
  is_conflict boolean NOT NULL,
  PRIMARY KEY (feed_id, booking_id)
);

ALTER TABLE availability_blocks
  ADD COLUMN feed_id uuid REFERENCES calendar_feeds ON DELETE CASCADE,
  ADD CONSTRAINT availability_blocks_feed_check CHECK ((reason = 'external') = (feed_id IS NOT NULL));
CREATE UNIQUE INDEX ON availability_blocks (feed_id, date) WHERE feed_id IS NOT NULL;
