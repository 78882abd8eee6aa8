-- `target_sequence` finds the target's rows in `record_readers`. `occurrence_key` identifies the
-- cause, so that it notifies a recipient once. AUTOINCREMENT keeps a new row above every watermark.
CREATE TABLE notifications (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  recipient_id TEXT NOT NULL REFERENCES users (id),
  kind TEXT NOT NULL,
  actor_id TEXT REFERENCES users (id),
  target_type TEXT NOT NULL,
  target_id TEXT NOT NULL,
  target_sequence INTEGER NOT NULL,
  occurrence_key TEXT NOT NULL,
  read_at TEXT,
  is_read_watermark INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  UNIQUE (target_id, recipient_id, occurrence_key),
  CHECK (actor_id IS NOT recipient_id)
) STRICT;
CREATE INDEX notifications_by_recipient ON notifications (recipient_id);
