-- Timestamps are ISO 8601 strings in UTC. `sequence` is a table's paging key and `id` its public key.

CREATE TABLE organisations (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT GENERATED ALWAYS AS (id) VIRTUAL,
  workspace TEXT NOT NULL UNIQUE COLLATE NOCASE,
  name TEXT NOT NULL,
  currency TEXT NOT NULL,
  language TEXT NOT NULL CHECK (language IN ('pl', 'en')),
  time_zone TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT
) STRICT;
CREATE INDEX organisations_by_org ON organisations (org_id);

CREATE TABLE users (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  auth_subject TEXT NOT NULL UNIQUE,
  email TEXT NOT NULL COLLATE NOCASE,
  password_hash TEXT,
  display_name TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('employee', 'approver', 'admin')),
  manager_id TEXT REFERENCES users (id),
  can_manage_finance INTEGER NOT NULL,
  active INTEGER NOT NULL,
  -- JSON, as `Absence` in domain/src/absences.js describes it.
  absence TEXT,
  -- Part of every sync cursor. Incrementing it makes the user's devices take a new snapshot.
  access_version INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  updated_at TEXT,
  UNIQUE (org_id, email)
) STRICT;
CREATE INDEX users_by_org ON users (org_id);
CREATE INDEX users_by_manager ON users (manager_id);
CREATE INDEX users_with_absence ON users (org_id) WHERE absence IS NOT NULL;
CREATE VIRTUAL TABLE users_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none);

-- One sign-in on one device. Deleting it revokes its tokens.
CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  auth_subject TEXT NOT NULL REFERENCES users (auth_subject),
  last_used_refresh_hash TEXT,
  -- Null for a client that sent no `device_name`.
  device_name TEXT,
  -- Null until the first token refresh.
  refreshed_at TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX sessions_by_subject ON sessions (auth_subject);

CREATE TABLE access_tokens (
  token_hash TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX access_tokens_by_session ON access_tokens (session_id);

-- A used token is kept until it expires, so that its reuse can be detected.
CREATE TABLE refresh_tokens (
  token_hash TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  predecessor_hash TEXT,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id, expires_at);
CREATE INDEX refresh_tokens_by_expiry ON refresh_tokens (expires_at);

CREATE TABLE authorization_codes (
  code_hash TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id),
  redirect_uri TEXT NOT NULL,
  code_challenge TEXT NOT NULL,
  expires_at TEXT NOT NULL,
  -- Set by the exchange, so that a second exchange can revoke the session.
  session_id TEXT REFERENCES sessions (id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
CREATE INDEX authorization_codes_by_user ON authorization_codes (user_id);
CREATE INDEX authorization_codes_by_session ON authorization_codes (session_id);

-- A user has at most one link, so a new one replaces the last.
CREATE TABLE activation_tokens (
  user_id TEXT PRIMARY KEY REFERENCES users (id),
  token_hash TEXT NOT NULL UNIQUE,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;
