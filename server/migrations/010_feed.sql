CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Set when the author posts as their organizer.
  organizer_id uuid REFERENCES organizers ON DELETE CASCADE,
  -- The follow target whose followers receive the post.
  publisher_id uuid GENERATED ALWAYS AS (coalesce(organizer_id, author_user_id)) STORED,
  text text NOT NULL,
  pigeon_id uuid REFERENCES pigeons ON DELETE SET NULL,
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted boolean NOT NULL DEFAULT false
);
CREATE INDEX posts_newest ON posts (created_at, id) WHERE NOT deleted;
-- With like_count, a profile's totals are read from the index alone.
CREATE INDEX posts_publisher ON posts (publisher_id, created_at, id) INCLUDE (like_count) WHERE NOT deleted;
CREATE INDEX posts_author ON posts (author_user_id);
CREATE INDEX posts_organizer ON posts (organizer_id) WHERE organizer_id IS NOT NULL;
CREATE INDEX posts_pigeon ON posts (pigeon_id) WHERE pigeon_id IS NOT NULL;

CREATE TABLE post_photos (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  position integer NOT NULL CHECK (position BETWEEN 1 AND 9),
  url text NOT NULL REFERENCES uploads,
  PRIMARY KEY (post_id, position)
);
CREATE INDEX post_photos_url ON post_photos (url);

CREATE TABLE likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX likes_user ON likes (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The row outlives its text, so that a repeated PUT cannot restore a deleted comment.
  deleted boolean NOT NULL DEFAULT false
);
CREATE INDEX comments_post ON comments (post_id, created_at, id);
CREATE INDEX comments_author ON comments (author_user_id);

-- Triggers keep both counts exact when an account deletion cascades to its likes and comments.
-- They skip a deleted post: updating one row many times in a transaction takes quadratic time.
CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.post_id, OLD.post_id) AND NOT posts.deleted;
  RETURN NULL;
END
$$;
CREATE TRIGGER likes_count AFTER INSERT OR DELETE ON likes
  FOR EACH ROW EXECUTE FUNCTION update_like_count();

CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts
  SET comment_count = comment_count + (NEW.deleted IS FALSE)::integer - (OLD.deleted IS FALSE)::integer
  WHERE id = coalesce(NEW.post_id, OLD.post_id) AND NOT posts.deleted;
  RETURN NULL;
END
$$;
CREATE TRIGGER comments_count AFTER INSERT OR DELETE OR UPDATE OF deleted ON comments
  FOR EACH ROW EXECUTE FUNCTION update_comment_count();

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (user_id, blocked_user_id),
  CHECK (user_id <> blocked_user_id)
);
CREATE INDEX blocks_blocked_user ON blocks (blocked_user_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('post', 'comment', 'user')),
  target_id uuid NOT NULL,
  -- The target's author, or the target itself.
  reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The text or display name at the time of the report, which its author can change afterwards.
  reported_text text NOT NULL,
  reason text NOT NULL
    CHECK (reason IN ('spam', 'harassment', 'cruelty', 'explicit', 'privacy', 'other')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  resolved_at timestamptz(3)
);
CREATE UNIQUE INDEX reports_open ON reports (target_type, target_id, reporter_user_id)
  WHERE resolved_at IS NULL;
CREATE INDEX reports_reporter ON reports (reporter_user_id);
CREATE INDEX reports_reported_user ON reports (reported_user_id);

CREATE TABLE prohibited_terms (
  -- In lower case and Unicode form NFKC.
  term text PRIMARY KEY CHECK (term <> '')
);
