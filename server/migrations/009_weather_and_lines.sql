-- The latest forecast of each rounded position.
CREATE TABLE forecasts (
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  -- The source's time series, before interpolation.
  entries jsonb NOT NULL,
  -- The source's Last-Modified header, verbatim.
  last_modified text,
  fetched_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (lat, lng)
);
CREATE INDEX forecasts_age ON forecasts (fetched_at);

-- The forecast along a race's line at its release, with the release time and line that it was stored for.
CREATE TABLE race_forecasts (
  race_id uuid PRIMARY KEY REFERENCES races ON DELETE CASCADE,
  release_at timestamptz(3) NOT NULL,
  -- release_lat, release_lng, end_lat and end_lng.
  coordinates double precision[] NOT NULL,
  -- The sample points, each with the source's time series.
  forecast jsonb NOT NULL
);

CREATE TABLE saved_lines (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  start_lat latitude NOT NULL,
  start_lng longitude NOT NULL,
  end_lat latitude NOT NULL,
  end_lng longitude NOT NULL,
  distance_m integer NOT NULL CHECK (distance_m >= 1000),
  bearing_deg double precision NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX saved_lines_user ON saved_lines (user_id, created_at, id);

CREATE TABLE training_releases (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  release_lat latitude NOT NULL,
  release_lng longitude NOT NULL,
  -- The loft on the day of the release; moving the profile's loft leaves it unchanged.
  loft_lat latitude NOT NULL,
  loft_lng longitude NOT NULL,
  released_at timestamptz(3) NOT NULL,
  bird_count integer NOT NULL CHECK (bird_count BETWEEN 1 AND 500),
  first_arrival_at timestamptz(3) CHECK (first_arrival_at > released_at),
  distance_m integer NOT NULL CHECK (distance_m >= 0),
  speed_mpm double precision GENERATED ALWAYS AS (
    distance_m * 60.0 / extract(epoch FROM first_arrival_at - released_at)
  ) STORED,
  note text
);
CREATE INDEX training_releases_user ON training_releases (user_id, released_at, id);
