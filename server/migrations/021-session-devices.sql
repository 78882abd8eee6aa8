-- Null for a client that sent no `device_name`.
ALTER TABLE sessions ADD COLUMN device_name TEXT;
-- Null until the first token refresh.
ALTER TABLE sessions ADD COLUMN refreshed_at TEXT;
