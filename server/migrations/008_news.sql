CREATE TABLE news (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for an administrator's news and for a guide.
  organizer_id uuid REFERENCES organizers ON DELETE CASCADE,
  -- Identifies a beginner guide, so that publishing it again updates this row.
  guide_slug text UNIQUE,
  kind text GENERATED ALWAYS AS (
    CASE
      WHEN guide_slug IS NOT NULL THEN 'guide'
      WHEN organizer_id IS NOT NULL THEN 'organizer'
      ELSE 'platform'
    END
  ) STORED,
  title text NOT NULL,
  body text NOT NULL,
  cover_url text REFERENCES uploads,
  published_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (organizer_id IS NULL OR guide_slug IS NULL)
);
CREATE INDEX news_published ON news (published_at, id);
CREATE INDEX news_kind ON news (kind, published_at, id);
CREATE INDEX news_organizer ON news (organizer_id, published_at, id);
CREATE INDEX news_cover ON news (cover_url) WHERE cover_url IS NOT NULL;

CREATE TABLE news_images (
  news_id uuid NOT NULL REFERENCES news ON DELETE CASCADE,
  position integer NOT NULL,
  url text NOT NULL REFERENCES uploads,
  PRIMARY KEY (news_id, position)
);
CREATE INDEX news_images_url ON news_images (url);

-- Replaces the title and body for readers of `language`.
CREATE TABLE news_translations (
  news_id uuid NOT NULL REFERENCES news ON DELETE CASCADE,
  language text NOT NULL CHECK (language IN ('en', 'zh-Hans')),
  title text NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (news_id, language)
);
