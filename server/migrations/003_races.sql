CREATE TABLE races (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organizer_id uuid NOT NULL REFERENCES organizers,
  name text NOT NULL,
  kind text NOT NULL DEFAULT 'race' CHECK (kind IN ('race', 'training')),
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'upcoming', 'live', 'finished', 'cancelled')),
  release_site_name text,
  release_lat latitude NOT NULL,
  release_lng longitude NOT NULL,
  end_lat latitude NOT NULL,
  end_lng longitude NOT NULL,
  release_at timestamptz(3) NOT NULL,
  basketing_at timestamptz(3),
  closing_at timestamptz(3),
  time_zone text NOT NULL,
  -- official_distance_m when it is set, otherwise the haversine distance.
  distance_m integer NOT NULL CHECK (distance_m > 0),
  official_distance_m integer CHECK (official_distance_m > 0),
  neutralization_start_time time(0),
  neutralization_end_time time(0),
  speed_decimal_count integer NOT NULL DEFAULT 3 CHECK (speed_decimal_count IN (3, 4)),
  prize_count integer CHECK (prize_count > 0),
  -- The size of the basketing list when has_entry_list is true, otherwise typed by the organizer.
  entry_count integer NOT NULL DEFAULT 0 CHECK (entry_count >= 0),
  has_entry_list boolean NOT NULL DEFAULT false,
  -- The next three columns change in the same transaction as the race's result_entries.
  arrival_count integer NOT NULL DEFAULT 0 CHECK (arrival_count >= 0),
  first_arrival_at timestamptz(3),
  results_version integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (basketing_at < release_at),
  CHECK (closing_at > release_at),
  CHECK (neutralization_start_time <> neutralization_end_time),
  CHECK ((neutralization_start_time IS NULL) = (neutralization_end_time IS NULL))
);
CREATE INDEX races_status ON races (status, release_at, id);
-- Orders a list that spans several statuses, such as finished and cancelled.
CREATE INDEX races_release ON races (release_at, id);
CREATE INDEX races_organizer ON races (organizer_id, release_at, id);

-- Returns the offset of time_zone at instant, such as +08:00.
CREATE FUNCTION format_utc_offset(instant timestamptz, time_zone text) RETURNS text
LANGUAGE sql STABLE AS $$
  SELECT CASE WHEN utc_offset < interval '0' THEN '-' ELSE '+' END
    || to_char(greatest(utc_offset, -utc_offset), 'HH24:MI')
  FROM (SELECT (instant AT TIME ZONE time_zone) - (instant AT TIME ZONE 'UTC')) AS difference (utc_offset)
$$;

-- Returns {startsAt, utcOffset} for the offset change of time_zone within the 14 days in which an arrival
-- is accepted, or null. A binary search finds its minute; every offset change falls on a quarter hour.
CREATE FUNCTION find_offset_change(release_at timestamptz, time_zone text) RETURNS json
LANGUAGE plpgsql STABLE AS $$
DECLARE
  start_at timestamptz := release_at;
  end_at timestamptz := release_at + 14 * interval '24 hours';
  middle_at timestamptz;
BEGIN
  -- Two instants have the same offset when wall-clock time and elapsed time between them are equal.
  IF (end_at AT TIME ZONE time_zone) - (start_at AT TIME ZONE time_zone) = end_at - start_at THEN
    RETURN NULL;
  END IF;
  WHILE end_at - start_at > interval '1 minute' LOOP
    middle_at := start_at + make_interval(secs => extract(epoch FROM end_at - start_at) / 2);
    IF (middle_at AT TIME ZONE time_zone) - (start_at AT TIME ZONE time_zone) = middle_at - start_at THEN
      start_at := middle_at;
    ELSE
      end_at := middle_at;
    END IF;
  END LOOP;
  RETURN json_build_object(
    'startsAt', to_char(date_bin('15 minutes', end_at, 'epoch') AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'utcOffset', format_utc_offset(end_at, time_zone)
  );
END
$$;
