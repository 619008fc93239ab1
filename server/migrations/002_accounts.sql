CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  display_name text NOT NULL CHECK (display_name <> ''),
  email text UNIQUE CHECK (email = lower(email)),
  phone text UNIQUE CHECK (phone ~ '^\+\d{6,17}$'),
  password_hash text,
  avatar_key text,
  roles text[] NOT NULL DEFAULT '{tenant}' CHECK (roles <@ '{tenant,owner,admin}'),
  created_at timestamptz(3) NOT NULL,
  suspended_at timestamptz(3),
  deletion_requested_at timestamptz(3),
  erased_at timestamptz(3),
  CONSTRAINT users_credentials_check CHECK (
    CASE
      WHEN erased_at IS NULL THEN password_hash IS NOT NULL AND num_nonnulls(email, phone) > 0
      ELSE num_nonnulls(email, phone, password_hash, avatar_key) = 0
    END
  )
);
COMMENT ON COLUMN users.roles IS '@type Generated<import("@zaure/domain/accounts").Role[]>';

-- One row per signed-in device. Deleting the row revokes the session.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- A used token stays so that its reuse can be detected.
CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  used_at timestamptz(3)
);
CREATE INDEX ON refresh_tokens (session_id);

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL CHECK (attempt_count >= 0),
  expires_at timestamptz(3) NOT NULL
);

-- A row is deleted when its email has been sent.
CREATE TABLE outgoing_emails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  recipient text NOT NULL,
  subject text NOT NULL,
  text text NOT NULL
);
