-- Makes each Chinese character a word. Otherwise a name of one or two characters has no trigram to look up.
CREATE FUNCTION separate_han_characters(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(input, '[\u3400-\u9fff]', ' \& ', 'g');

-- Also keeps the name as it is written, because three characters together are far rarer than each alone.
-- Applied to a pattern that starts and ends with %, it gives the pattern for the expanded name.
CREATE FUNCTION expand_owner_name(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN separate_han_characters(input) || input;

-- Every search reads the whole pending list, so at its default size of 4 MB the planner avoids the index after an import.
CREATE INDEX result_entries_search ON result_entries USING gin (
  race_id,
  separate_han_characters(ring_key) gin_trgm_ops,
  expand_owner_name(owner_name) gin_trgm_ops
) WITH (gin_pending_list_limit = 512);
CREATE INDEX race_entries_search ON race_entries USING gin (
  race_id,
  separate_han_characters(ring_key) gin_trgm_ops,
  expand_owner_name(owner_name) gin_trgm_ops
) WITH (gin_pending_list_limit = 512);

-- Arrivals per minute, so the cost of the arrival curve does not depend on the number of results.
CREATE TABLE arrival_buckets (
  race_id uuid NOT NULL REFERENCES races ON DELETE CASCADE,
  start_at timestamptz(0) NOT NULL,
  arrival_count integer NOT NULL,
  PRIMARY KEY (race_id, start_at)
);

CREATE FUNCTION update_arrival_buckets() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO arrival_buckets
    SELECT race_id, date_bin('1 minute', arrival_at, 'epoch'), count(*) FROM new_rows GROUP BY 1, 2
    ON CONFLICT (race_id, start_at)
      DO UPDATE SET arrival_count = arrival_buckets.arrival_count + excluded.arrival_count;
  ELSIF TG_OP = 'UPDATE' THEN
    -- A claim or a change of rank sums to zero, so it writes and locks no bucket.
    INSERT INTO arrival_buckets
    SELECT race_id, date_bin('1 minute', arrival_at, 'epoch'), sum(delta)
    FROM (
      SELECT race_id, arrival_at, 1 AS delta FROM new_rows
      UNION ALL
      SELECT race_id, arrival_at, -1 FROM old_rows
    ) AS changes
    GROUP BY 1, 2 HAVING sum(delta) <> 0
    ON CONFLICT (race_id, start_at)
      DO UPDATE SET arrival_count = arrival_buckets.arrival_count + excluded.arrival_count;
  ELSE
    UPDATE arrival_buckets SET arrival_count = arrival_count - deleted.row_count
    FROM (
      SELECT race_id, date_bin('1 minute', arrival_at, 'epoch'), count(*) FROM old_rows GROUP BY 1, 2
    ) AS deleted (race_id, start_at, row_count)
    WHERE arrival_buckets.race_id = deleted.race_id AND arrival_buckets.start_at = deleted.start_at;
  END IF;
  RETURN NULL;
END
$$;
CREATE TRIGGER arrival_buckets_insert AFTER INSERT ON result_entries
  REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_arrival_buckets();
CREATE TRIGGER arrival_buckets_update AFTER UPDATE ON result_entries
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_arrival_buckets();
CREATE TRIGGER arrival_buckets_delete AFTER DELETE ON result_entries
  REFERENCING OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_arrival_buckets();
