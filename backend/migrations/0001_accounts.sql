-- A deleted account keeps its row, emptied, so that the books it appears in still add up.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text CHECK (email = lower(email) AND char_length(email) <= 254),
  display_name text CHECK (char_length(display_name) BETWEEN 1 AND 60),
  password_hash text,
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'de')),
  optional_mail boolean NOT NULL DEFAULT true,
  email_verified_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  deleted_at timestamptz,
  CONSTRAINT users_whole_or_emptied CHECK (
    num_nulls(email, display_name, password_hash) = CASE WHEN deleted_at IS NULL THEN 0 ELSE 3 END
  )
);

CREATE UNIQUE INDEX users_email ON users (email) WHERE email IS NOT NULL;

-- One sign-in on one device.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL,
  ended_at timestamptz
);

CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_ended ON sessions (ended_at) WHERE ended_at IS NOT NULL;

-- Replaced tokens stay, because one that comes back shows that it was copied.
CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  replaced_at timestamptz
);

CREATE INDEX refresh_tokens_session ON refresh_tokens (session_id);

CREATE TABLE mailed_codes (
  user_id uuid NOT NULL REFERENCES users,
  purpose text NOT NULL CHECK (purpose IN ('verify_email', 'reset_password')),
  code_hash bytea NOT NULL,
  attempts_left integer NOT NULL CHECK (attempts_left >= 0),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose)
);
