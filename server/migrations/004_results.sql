-- The basketing list.
CREATE TABLE race_entries (
  race_id uuid NOT NULL REFERENCES races ON DELETE CASCADE,
  ring_number text NOT NULL,
  ring_key text COLLATE "C" GENERATED ALWAYS AS (replace(ring_number, '-', '')) STORED,
  owner_name text NOT NULL,
  PRIMARY KEY (race_id, ring_key)
);
CREATE INDEX race_entries_ring ON race_entries (ring_key);

CREATE TABLE result_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  race_id uuid NOT NULL REFERENCES races ON DELETE CASCADE,
  rank integer NOT NULL CHECK (rank >= 1),
  -- True when the server assigned the rank by speed.
  is_provisional boolean NOT NULL DEFAULT false,
  ring_number text NOT NULL,
  ring_key text COLLATE "C" GENERATED ALWAYS AS (replace(ring_number, '-', '')) STORED,
  owner_name text NOT NULL,
  arrival_at timestamptz(3) NOT NULL,
  -- The loft's own distance; null means the race's distance.
  distance_m double precision CHECK (distance_m > 0),
  speed_mpm double precision NOT NULL CHECK (speed_mpm > 0),
  -- True when speed_mpm comes from the imported file and is never recomputed.
  is_speed_published boolean NOT NULL DEFAULT false,
  claimed_by_user_id uuid REFERENCES users ON DELETE SET NULL,
  CONSTRAINT result_entries_unique_ring UNIQUE (ring_key, race_id)
);
CREATE INDEX result_entries_rank ON result_entries (race_id, rank, ring_key);
CREATE INDEX result_entries_claim ON result_entries (claimed_by_user_id, race_id)
  WHERE claimed_by_user_id IS NOT NULL;
CREATE INDEX result_entries_provisional ON result_entries (race_id, speed_mpm) WHERE is_provisional;

-- A live race is newer than the table's statistics, so the planner would expect one row for it and scan the
-- whole race to find one ring. Without statistics it expects 0.5% of the table, which is close to a real race.
ALTER TABLE race_entries ALTER COLUMN race_id SET STATISTICS 0;
ALTER TABLE result_entries ALTER COLUMN race_id SET STATISTICS 0;
