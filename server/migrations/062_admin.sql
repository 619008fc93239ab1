-- Listings that were verified until their owner's account became inactive. They are paused, and
-- are verified again when the account is active.
CREATE TABLE hidden_listings (
  listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
  owner_id uuid NOT NULL REFERENCES users
);
CREATE INDEX ON hidden_listings (owner_id);

-- Indexes words rather than trigrams, whose posting lists grow with the number of users.
CREATE INDEX users_name_index ON users
  USING gin (to_tsvector('simple', normalize_search_text(display_name))) WITH (fastupdate = off);
