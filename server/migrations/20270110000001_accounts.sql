CREATE TYPE user_role AS ENUM ('user', 'moderator');
CREATE TYPE language_code AS ENUM ('en', 'ar', 'de', 'es', 'fr', 'hi', 'it', 'ja', 'pt', 'ru', 'zh');
CREATE TYPE email_purpose AS ENUM ('sign_in', 'account_deletion');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Lowercase. NULL for a Google account whose address Google is not authoritative for.
    email text UNIQUE,
    google_subject text UNIQUE,
    display_name text,
    language language_code NOT NULL,
    role user_role NOT NULL DEFAULT 'user',
    community_consent_at timestamptz,
    disclaimer_accepted_at timestamptz,
    -- Sync cursor shared by scans, moods and notes; incremented under this row's lock.
    revision bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (email IS NOT NULL OR google_subject IS NOT NULL)
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- One row per e-mail sent. An expired row stays for a day, because it counts towards the send limit.
CREATE TABLE email_requests (
    token_hash text PRIMARY KEY,
    purpose email_purpose NOT NULL,
    email text NOT NULL,
    language language_code NOT NULL,
    code_hash text,
    code_challenge text,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    CHECK ((purpose = 'sign_in') = (code_hash IS NOT NULL AND code_challenge IS NOT NULL))
);
CREATE INDEX ON email_requests (email, created_at);
CREATE INDEX ON email_requests (created_at);

-- One row per typed code. It is inserted before the hash is checked, and deleted if the code is correct.
CREATE TABLE code_attempts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON code_attempts (email);
CREATE INDEX ON code_attempts (created_at);

-- Makes a Google ID token single-use.
CREATE TABLE redeemed_google_nonces (
    nonce text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON redeemed_google_nonces (expires_at);
