-- The dates of a listing's availability_blocks, merged into ranges. "Available from" reads this one
-- row, where a let of one year has 365 blocks.
CREATE TABLE listing_blocked_ranges (
  listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
  nights datemultirange NOT NULL
);

CREATE FUNCTION add_blocked_ranges() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO listing_blocked_ranges AS ranges
  SELECT listing_id, range_agg(daterange(date, date + 1)) FROM new_rows GROUP BY listing_id
  ON CONFLICT (listing_id) DO UPDATE SET nights = ranges.nights + excluded.nights;
  RETURN NULL;
END
$$;

-- A night can have several blocks, and stays in the ranges until the last one is deleted.
CREATE FUNCTION subtract_blocked_ranges() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE listing_blocked_ranges ranges SET nights = ranges.nights - freed.nights
  FROM (
    SELECT listing_id, range_agg(daterange(date, date + 1)) AS nights FROM old_rows
    WHERE NOT EXISTS (
      SELECT FROM availability_blocks remaining
      WHERE remaining.listing_id = old_rows.listing_id AND remaining.date = old_rows.date
    )
    GROUP BY listing_id
  ) freed
  WHERE ranges.listing_id = freed.listing_id;
  RETURN NULL;
END
$$;

-- Blocks are inserted and deleted, and never moved to another date.
CREATE TRIGGER add_blocked_ranges AFTER INSERT ON availability_blocks
  REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION add_blocked_ranges();
CREATE TRIGGER subtract_blocked_ranges AFTER DELETE ON availability_blocks
  REFERENCING OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION subtract_blocked_ranges();
