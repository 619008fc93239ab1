CREATE TYPE listing_type AS ENUM ('shortlet', 'apartment', 'hotel');
CREATE TYPE listing_status AS ENUM ('draft', 'pending', 'verified', 'rejected', 'paused');
CREATE TYPE price_unit AS ENUM ('night', 'month', 'year');
CREATE TYPE cancellation_policy AS ENUM ('flexible', 'moderate');
CREATE TYPE backup_power_source AS ENUM (
  'none', 'generator', 'inverter', 'solar', 'generator_and_inverter'
);
CREATE TYPE meter_type AS ENUM ('prepaid', 'postpaid', 'shared', 'estimated', 'included');
CREATE TYPE water_source AS ENUM ('borehole', 'treated_borehole', 'mains', 'tanker', 'well');
CREATE TYPE flood_frequency AS ENUM ('never', 'after_heavy_rain', 'often');

CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders listings that have the same timestamp.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users,
  status listing_status NOT NULL DEFAULT 'draft',
  -- Incremented by every change to a field or a photo.
  revision integer NOT NULL DEFAULT 1,
  title text CHECK (char_length(title) BETWEEN 1 AND 100),
  type listing_type,
  description text CHECK (char_length(description) BETWEEN 1 AND 5000),
  address text CHECK (char_length(address) BETWEEN 1 AND 200),
  location_id integer REFERENCES locations,
  -- The exact pin is private. Every public response and query uses the approximate pin.
  latitude double precision,
  longitude double precision,
  approximate_latitude double precision,
  approximate_longitude double precision,
  price_kobo bigint CHECK (price_kobo BETWEEN 100000 AND 100000000000),
  price_unit price_unit,
  min_period_count integer NOT NULL DEFAULT 1,
  amenities text[] NOT NULL DEFAULT '{}',
  is_furnished boolean NOT NULL DEFAULT false,
  max_guests integer NOT NULL DEFAULT 2 CHECK (max_guests >= 1),
  bedroom_count integer NOT NULL DEFAULT 1 CHECK (bedroom_count >= 0),
  bathroom_count integer NOT NULL DEFAULT 1 CHECK (bathroom_count >= 0),
  room_count integer NOT NULL DEFAULT 1 CHECK (room_count >= 1),
  cancellation_policy cancellation_policy NOT NULL DEFAULT 'flexible',
  tour_url text,
  -- The living conditions that the owner states. Null is unanswered.
  grid_power_hours integer CHECK (grid_power_hours BETWEEN 0 AND 24),
  backup_power_source backup_power_source,
  backup_power_hours integer CHECK (backup_power_hours BETWEEN 0 AND 24),
  meter_type meter_type,
  water_source water_source,
  flood_frequency flood_frequency,
  rejection_reason text,
  rating_average double precision NOT NULL DEFAULT 0 CHECK (rating_average BETWEEN 0 AND 5),
  rating_count integer NOT NULL DEFAULT 0 CHECK (rating_count >= 0),
  -- Aggregates of reviews.power_hours, recomputed with the rating.
  reported_power_hours integer CHECK (reported_power_hours BETWEEN 0 AND 24),
  power_report_count integer NOT NULL DEFAULT 0 CHECK (power_report_count >= 0),
  created_at timestamptz(3) NOT NULL,
  -- When the listing last entered the verification queue.
  submitted_at timestamptz(3),
  -- The first verification. A later one does not make the listing new again.
  verified_at timestamptz(3),
  CONSTRAINT listings_pin_check CHECK (
    num_nulls(latitude, longitude, approximate_latitude, approximate_longitude) IN (0, 4)
  ),
  CONSTRAINT listings_hotel_rooms_check CHECK (room_count = 1 OR type IS NULL OR type = 'hotel'),
  CONSTRAINT listings_minimum_stay_check CHECK (
    min_period_count BETWEEN 1 AND CASE price_unit WHEN 'year' THEN 3 WHEN 'month' THEN 24 ELSE 90 END
  ),
  CONSTRAINT listings_backup_power_check CHECK (
    backup_power_hours IS NULL OR coalesce(backup_power_source, 'none') <> 'none'
  ),
  CONSTRAINT listings_submitted_check CHECK (
    status = 'draft'
    OR num_nulls(
      title, type, description, address, location_id, latitude, price_kobo, price_unit, submitted_at
    ) = 0
  ),
  CONSTRAINT listings_verified_check CHECK (
    status NOT IN ('verified', 'paused') OR verified_at IS NOT NULL
  ),
  CONSTRAINT listings_rejected_check CHECK (status <> 'rejected' OR rejection_reason IS NOT NULL)
);
COMMENT ON COLUMN listings.amenities IS '@type Generated<import("@zaure/domain/listings").Amenity[]>';
CREATE INDEX listings_owner_index ON listings (owner_id, sequence_number);
CREATE INDEX listings_owner_status_index ON listings (owner_id, status, sequence_number);
CREATE INDEX listings_verification_queue_index ON listings (submitted_at, sequence_number)
  WHERE status = 'pending';

-- The id names the photo's files. Positions have no gaps, and position 0 is the cover.
CREATE TABLE photos (
  id uuid PRIMARY KEY,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  position integer NOT NULL CHECK (position BETWEEN 0 AND 29),
  placeholder_hash text NOT NULL,
  -- The upload's idempotency key, if the device sent one.
  client_id uuid,
  -- A deferrable constraint is checked after the statement, so one UPDATE can swap positions.
  UNIQUE (listing_id, position) DEFERRABLE
);
CREATE UNIQUE INDEX photos_client_id_index ON photos (listing_id, client_id)
  WHERE client_id IS NOT NULL;
CREATE INDEX photos_cover_index ON photos (listing_id) INCLUDE (id, placeholder_hash)
  WHERE position = 0;

-- The content that an admin last verified, for comparison when the listing is pending again.
CREATE TABLE listing_approvals (
  listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
  admin_id uuid NOT NULL REFERENCES users,
  approved_at timestamptz(3) NOT NULL,
  fields jsonb NOT NULL,
  photo_ids uuid[] NOT NULL
);
COMMENT ON COLUMN listing_approvals.fields IS '@type import("@zaure/domain/listingDrafts").ListingFields';
