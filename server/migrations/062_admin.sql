-- Listings that were verified until their owner's account became inactive. They are paused, and
-- are verified again when the account is active.
CREATE TABLE hidden_listings (
  listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
  owner_id uuid NOT NULL REFERENCES users
);
CREATE INDEX ON hidden_listings (owner_id);

-- GIN rather than GiST, which reads its whole index for a name that has few matches.
CREATE INDEX users_name_index ON users USING gin (normalize_search_text(display_name) gin_trgm_ops)
  WITH (fastupdate = off);
