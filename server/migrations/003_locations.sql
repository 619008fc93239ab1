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
