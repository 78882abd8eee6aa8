CREATE TABLE audit_events (
  sequence INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL,
  entity TEXT NOT NULL,
  record_id TEXT NOT NULL,
  action TEXT NOT NULL,
  fields TEXT NOT NULL,
  user_id TEXT,
  device_id TEXT,
  occurred_at TEXT NOT NULL,
  record_updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX audit_events_by_record ON audit_events (record_id, entity, record_updated_at);

-- One row for each record, which moves to the end on every change. AUTOINCREMENT never reuses the
-- sequence number of a moved row.
CREATE TABLE change_log (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  org_id TEXT NOT NULL,
  entity TEXT NOT NULL,
  record_id TEXT NOT NULL,
  UNIQUE (record_id, entity)
) STRICT;
CREATE INDEX change_log_by_org ON change_log (org_id);

-- Part of every sync cursor. A new value invalidates them all.
CREATE TABLE sync_epoch (epoch TEXT NOT NULL) STRICT;
INSERT INTO sync_epoch VALUES (lower(hex(randomblob(8))));

CREATE TABLE idempotency_keys (
  user_id TEXT NOT NULL,
  idempotency_key TEXT NOT NULL,
  request_line TEXT NOT NULL,
  problem TEXT,
  created_at TEXT NOT NULL,
  UNIQUE (user_id, idempotency_key)
) STRICT;
CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at);

-- Who may read each restricted record, as computed by src/access/readerRules.js. `reader_id` is a
-- user or a group. `managed_user_id` is set on the row of a reader who reads as that user's manager.
CREATE TABLE record_readers (
  reader_id TEXT NOT NULL,
  entity TEXT NOT NULL,
  record_sequence INTEGER NOT NULL,
  managed_user_id TEXT NOT NULL,
  PRIMARY KEY (reader_id, entity, record_sequence, managed_user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX record_readers_by_record ON record_readers (entity, record_sequence);

CREATE TABLE files (
  file_key TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  storage_name TEXT NOT NULL UNIQUE,
  file_name TEXT NOT NULL,
  mime_type TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  uploaded_by TEXT NOT NULL REFERENCES users (id),
  -- When the clean-up job first found the file in no record.
  unused_since TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX files_by_unused_since ON files (unused_since) WHERE unused_since IS NOT NULL;

CREATE TABLE file_uses (
  file_key TEXT NOT NULL REFERENCES files (file_key),
  entity TEXT NOT NULL,
  record_id TEXT NOT NULL,
  PRIMARY KEY (file_key, entity, record_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX file_uses_by_record ON file_uses (record_id);
