CREATE TABLE pigeons (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  ring_number text NOT NULL,
  ring_key text COLLATE "C" GENERATED ALWAYS AS (replace(ring_number, '-', '')) STORED,
  name text,
  sex text NOT NULL DEFAULT 'unknown' CHECK (sex IN ('cock', 'hen', 'unknown')),
  color text,
  photo_url text REFERENCES uploads,
  CONSTRAINT pigeons_unique_ring UNIQUE (user_id, ring_key)
);
CREATE INDEX pigeons_ring ON pigeons (ring_key);
CREATE INDEX pigeons_photo ON pigeons (photo_url) WHERE photo_url IS NOT NULL;

CREATE TABLE follows (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('race', 'organizer', 'user')),
  target_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, target_type, target_id)
);
CREATE INDEX follows_target ON follows (target_type, target_id);

-- Triggers keep the count exact when an account deletion cascades to its follows.
-- They run once a statement: updating one row many times in a transaction takes quadratic time.
CREATE FUNCTION update_follower_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE organizers
  SET follower_count = follower_count + CASE TG_OP WHEN 'INSERT' THEN row_count ELSE -row_count END
  FROM (
    SELECT target_id, count(*) AS row_count FROM changed_rows WHERE target_type = 'organizer' GROUP BY target_id
  ) AS changes
  WHERE id = target_id;
  RETURN NULL;
END
$$;
CREATE TRIGGER follows_count_insert AFTER INSERT ON follows
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_follower_count();
CREATE TRIGGER follows_count_delete AFTER DELETE ON follows
  REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_follower_count();

-- A claim exists only while its user has a pigeon with the result's ring. The next two triggers enforce that.
CREATE FUNCTION release_pigeon_claims() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' OR OLD.ring_key <> NEW.ring_key THEN
    UPDATE result_entries SET claimed_by_user_id = NULL
    WHERE ring_key = OLD.ring_key AND claimed_by_user_id = OLD.user_id;
  END IF;
  RETURN NULL;
END
$$;
CREATE TRIGGER pigeons_release_claims AFTER DELETE OR UPDATE OF ring_number ON pigeons
  FOR EACH ROW EXECUTE FUNCTION release_pigeon_claims();

CREATE FUNCTION release_result_claim() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.claimed_by_user_id = NULL;
  RETURN NEW;
END
$$;
-- A BEFORE trigger cannot read the generated column NEW.ring_key.
CREATE TRIGGER result_entries_release_claim BEFORE UPDATE OF ring_number ON result_entries
  FOR EACH ROW WHEN (OLD.ring_key <> replace(NEW.ring_number, '-', ''))
  EXECUTE FUNCTION release_result_claim();
