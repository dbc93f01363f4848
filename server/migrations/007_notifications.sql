CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  race_id uuid NOT NULL REFERENCES races ON DELETE CASCADE,
  kind text NOT NULL
    CHECK (kind IN ('basketed', 'postponed', 'released', 'cancelled', 'arrived', 'final')),
  -- The race's release time when the notification was created.
  release_at timestamptz(3) NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  -- Unlike now(), clock_timestamp() orders the notifications of one transaction.
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX notifications_inbox ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX notifications_race ON notifications (race_id);

-- Each match of a pigeon with a basketing row or a result. A recorded match is never notified again.
CREATE TABLE pigeon_matches (
  pigeon_id uuid NOT NULL REFERENCES pigeons ON DELETE CASCADE,
  race_id uuid NOT NULL REFERENCES races ON DELETE CASCADE,
  -- Null for a match with the basketing list.
  result_id uuid REFERENCES result_entries ON DELETE CASCADE,
  -- Null when the match created no notification, as when the pigeon was added after the row.
  notification_id uuid REFERENCES notifications ON DELETE CASCADE,
  UNIQUE NULLS NOT DISTINCT (pigeon_id, race_id, result_id)
);
CREATE INDEX pigeon_matches_race ON pigeon_matches (race_id);
CREATE INDEX pigeon_matches_result ON pigeon_matches (result_id) WHERE result_id IS NOT NULL;
CREATE INDEX pigeon_matches_notification ON pigeon_matches (notification_id)
  WHERE notification_id IS NOT NULL;

-- A corrected ring invalidates the row's matches, so the pigeon's real arrival is still notified.
CREATE FUNCTION delete_result_matches() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM pigeon_matches WHERE result_id = OLD.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER result_entries_delete_matches AFTER UPDATE OF ring_number ON result_entries
  FOR EACH ROW WHEN (OLD.ring_key <> NEW.ring_key) EXECUTE FUNCTION delete_result_matches();

CREATE FUNCTION delete_pigeon_matches() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM pigeon_matches WHERE pigeon_id = OLD.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER pigeons_delete_matches AFTER UPDATE OF ring_number ON pigeons
  FOR EACH ROW WHEN (OLD.ring_key <> NEW.ring_key) EXECUTE FUNCTION delete_pigeon_matches();

CREATE FUNCTION delete_unmatched_notification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications
  WHERE id = OLD.notification_id
    AND NOT EXISTS (SELECT 1 FROM pigeon_matches WHERE notification_id = OLD.notification_id);
  RETURN NULL;
END
$$;
CREATE TRIGGER pigeon_matches_delete_notification AFTER DELETE ON pigeon_matches
  FOR EACH ROW WHEN (OLD.notification_id IS NOT NULL) EXECUTE FUNCTION delete_unmatched_notification();

-- A token belongs to a session, so sign-out removes it.
CREATE TABLE device_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token text NOT NULL
);
