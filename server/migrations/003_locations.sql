CREATE TYPE location_kind AS ENUM ('state', 'lga', 'city', 'town', 'neighbourhood');

CREATE TABLE locations (
  id integer PRIMARY KEY,
  name text NOT NULL,
  kind location_kind NOT NULL,
  lga text,
  city text,
  state text NOT NULL,
  latitude double precision NOT NULL,
  longitude double precision NOT NULL,
  population integer,
  alternate_names text[] NOT NULL
);

-- Lower-case ASCII words separated by one space: 'Ìkẹjà  G.R.A.' becomes 'ikeja g r a'.
-- NFKD separates the tone marks that unaccent has no rule for, and the inner pattern drops them.
CREATE FUNCTION normalize_search_text(input_text text) RETURNS text
LANGUAGE sql IMMUTABLE
RETURN btrim(regexp_replace(
  lower(regexp_replace(unaccent(normalize(input_text, NFKD)), '[\u0300-\u036f'']', '', 'g')),
  '[^a-z0-9]+', ' ', 'g'
));

-- One row for each area that contains a location. Every location contains itself.
CREATE MATERIALIZED VIEW location_areas AS
WITH area_lgas AS (
  -- A town that has the name of its LGA stands for the whole LGA.
  SELECT id AS area_id, state, lga FROM locations WHERE kind IN ('lga', 'city') OR name = lga
  UNION
  SELECT city.id, neighbourhood.state, neighbourhood.lga
  FROM locations city
  JOIN locations neighbourhood ON neighbourhood.city = city.name
  WHERE city.kind = 'city'
)
SELECT id AS location_id, id AS area_id FROM locations
UNION
SELECT locations.id, area_lgas.area_id FROM locations JOIN area_lgas USING (state, lga)
UNION
SELECT locations.id, area.id FROM locations JOIN locations area USING (state)
WHERE area.kind = 'state'
UNION
-- Lekki contains Lekki Phase 1, and Yaba contains Sabo Yaba.
SELECT locations.id, area.id FROM locations JOIN locations area USING (state, lga, kind)
WHERE kind = 'neighbourhood' AND strpos(' ' || locations.name || ' ', ' ' || area.name || ' ') > 0;
CREATE UNIQUE INDEX ON location_areas (location_id, area_id);
CREATE INDEX ON location_areas (area_id, location_id);

-- The neighbourhoods and towns that no other contains: Lekki, but not Lekki Phase 1.
CREATE MATERIALIZED VIEW local_areas AS
SELECT location_id FROM location_areas JOIN locations area ON area.id = area_id
WHERE area.kind IN ('neighbourhood', 'town')
GROUP BY location_id HAVING bool_and(area_id = location_id);
CREATE UNIQUE INDEX ON local_areas (location_id);

-- The normalized names and aliases that search text is compared with. Locations that share a name
-- and an LGA appear once: as the city if it has neighbourhoods, and otherwise as the LGA.
CREATE MATERIALIZED VIEW location_names AS
SELECT DISTINCT
  first_value(id) OVER duplicates AS location_id,
  normalized_name COLLATE "C" AS name,
  -- Without spaces, 'V.I.' equals 'VI' and 'Portharcourt' equals 'Port Harcourt'.
  replace(normalized_name, ' ', '') COLLATE "C" AS compact_name,
  normalized_name <> normalize_search_text(name) AS is_alias,
  (
    SELECT coalesce(max(area.population), 0)
    FROM location_areas JOIN locations area ON area.id = area_id
    WHERE location_id = locations.id AND area.kind = 'city'
  ) AS city_population
FROM locations,
  unnest(name || alternate_names) spelling,
  normalize_search_text(spelling) normalized_name
WINDOW duplicates AS (
  PARTITION BY name, lga, state
  ORDER BY kind = 'city' AND name IN (SELECT city FROM locations WHERE city IS NOT NULL) DESC, kind
);
CREATE INDEX ON location_names (compact_name);
CREATE INDEX ON location_names (reverse(compact_name));
CREATE INDEX ON location_names USING gin (name gin_trgm_ops);

-- The number of verified listings that belong to a location. The search triggers maintain it.
CREATE TABLE location_listing_counts (
  location_id integer PRIMARY KEY REFERENCES locations,
  listing_count integer NOT NULL
);
CREATE INDEX ON location_listing_counts (listing_count DESC, location_id);
