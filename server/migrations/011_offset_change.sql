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
