CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The email address in lower case.
  auth_subject text NOT NULL UNIQUE,
  -- Empty until the user chooses a name after the first sign-in.
  display_name text NOT NULL DEFAULT '',
  avatar_url text,
  loft_lat latitude,
  loft_lng longitude,
  role text NOT NULL DEFAULT 'fancier' CHECK (role IN ('fancier', 'organizer', 'admin')),
  organizer_id uuid,
  suspended_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((loft_lat IS NULL) = (loft_lng IS NULL))
);

CREATE TABLE uploads (
  -- The relative path that serves the image.
  url text PRIMARY KEY,
  -- Null for an administrator's image, and after the uploader deletes their account.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX uploads_user ON uploads (user_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_url) REFERENCES uploads;
CREATE INDEX users_avatar ON users (avatar_url) WHERE avatar_url IS NOT NULL;

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user ON sessions (user_id);

-- Schema required by rate-limiter-flexible.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Schema required by @socket.io/postgres-adapter for payloads over the NOTIFY limit.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
