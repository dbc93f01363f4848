CREATE TABLE organizers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('oneLoft', 'association', 'club')),
  province text NOT NULL,
  city text NOT NULL,
  address_text text NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  intro text NOT NULL DEFAULT '',
  logo_url text REFERENCES uploads,
  -- Null after the owner deletes their account; the organizer's results stay published.
  owner_user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
  follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected', 'suspended')),
  -- The administrator's reason for a rejection or suspension; only the owner sees it.
  status_reason text,
  search_text text GENERATED ALWAYS AS (normalize(name || ' ' || city || ' ' || province, NFKC)) STORED,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
-- Search filters this index's rows: a trigram index cannot serve a term of one or two Chinese characters.
CREATE INDEX organizers_directory ON organizers (follower_count, id) WHERE status = 'approved';
CREATE INDEX organizers_province ON organizers (province) WHERE status = 'approved';
CREATE INDEX organizers_logo ON organizers (logo_url) WHERE logo_url IS NOT NULL;

ALTER TABLE users ADD FOREIGN KEY (organizer_id) REFERENCES organizers ON DELETE SET NULL;
CREATE INDEX users_organizer ON users (organizer_id) WHERE organizer_id IS NOT NULL;
