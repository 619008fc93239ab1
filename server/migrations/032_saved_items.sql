CREATE TABLE wishlist_items (
  user_id uuid NOT NULL REFERENCES users,
  listing_id uuid NOT NULL REFERENCES listings,
  -- Orders items that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (listing_id, user_id)
);
CREATE INDEX ON wishlist_items (user_id, sequence_number);

CREATE TABLE saved_searches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders saved searches that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  -- The result of normalizeFilters.
  filters jsonb NOT NULL,
  location_id integer GENERATED ALWAYS AS ((filters -> 'locationId')::integer) STORED REFERENCES locations,
  -- The scopes and the street that the query or locationId in filters resolves to.
  area_scope_ids integer[] NOT NULL,
  street_text text,
  is_alert_enabled boolean NOT NULL,
  created_at timestamptz(3) NOT NULL
);
COMMENT ON COLUMN saved_searches.filters IS '@type import("@zaure/domain/search").SearchFilters';
CREATE UNIQUE INDEX ON saved_searches (user_id, lower(filters::text));
CREATE INDEX ON saved_searches USING gin (area_scope_ids) WHERE is_alert_enabled;
CREATE INDEX ON saved_searches (street_text) WHERE is_alert_enabled AND street_text IS NOT NULL;

-- The primary key makes an alert once only, across saved searches and verifications.
CREATE TABLE search_alerts (
  listing_id uuid NOT NULL REFERENCES listings,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (listing_id, user_id)
);
CREATE INDEX ON search_alerts (user_id);
