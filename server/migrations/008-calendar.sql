CREATE TABLE resources (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  name TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('room', 'vehicle', 'equipment')),
  capacity INTEGER CHECK (capacity > 0),
  active INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT
) STRICT;
CREATE INDEX resources_by_org ON resources (org_id);
CREATE VIRTUAL TABLE resources_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none, prefix = '1 2 3 4 5 6 7 8 9 10 11 12');

CREATE TABLE events (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  title TEXT NOT NULL,
  start_at TEXT NOT NULL,
  end_at TEXT NOT NULL,
  attendee_ids TEXT NOT NULL,
  resource_id TEXT REFERENCES resources (id),
  owner_id TEXT NOT NULL REFERENCES users (id),
  created_at TEXT NOT NULL,
  updated_at TEXT,
  CHECK (end_at > start_at)
) STRICT;
CREATE INDEX events_by_org ON events (org_id);
CREATE INDEX events_by_end ON events (org_id, end_at, start_at);
CREATE INDEX events_by_resource ON events (resource_id) WHERE resource_id IS NOT NULL;
CREATE VIRTUAL TABLE events_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none, prefix = '1 2 3 4 5 6 7 8 9 10 11 12');

-- Each user's calendar: one row for an event's owner and for each attendee, with the event's period.
CREATE TABLE event_participants (
  user_id TEXT NOT NULL REFERENCES users (id),
  end_at TEXT NOT NULL,
  start_at TEXT NOT NULL,
  event_sequence INTEGER NOT NULL REFERENCES events (sequence) ON DELETE CASCADE,
  PRIMARY KEY (user_id, end_at, event_sequence)
) STRICT, WITHOUT ROWID;
CREATE INDEX event_participants_by_event ON event_participants (event_sequence);

CREATE TABLE bookings (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  resource_id TEXT NOT NULL REFERENCES resources (id),
  user_id TEXT NOT NULL REFERENCES users (id),
  start_at TEXT NOT NULL,
  end_at TEXT NOT NULL,
  purpose TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('active', 'cancelled')),
  event_id TEXT REFERENCES events (id) ON DELETE SET NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT,
  CHECK (end_at > start_at),
  -- Everyone reads bookings, so that of an event holds none of the event's text.
  CHECK (event_id IS NULL OR purpose = '')
) STRICT;
CREATE INDEX bookings_by_org ON bookings (org_id);
CREATE INDEX bookings_by_start ON bookings (org_id, start_at, end_at);
CREATE INDEX bookings_by_resource ON bookings (resource_id);
CREATE INDEX bookings_by_user ON bookings (user_id);
CREATE INDEX bookings_by_event ON bookings (event_id) WHERE event_id IS NOT NULL;
CREATE UNIQUE INDEX active_bookings_by_end ON bookings (resource_id, end_at) WHERE status = 'active';
CREATE INDEX bookings_by_resource_and_start ON bookings (resource_id, start_at, end_at);
CREATE VIRTUAL TABLE bookings_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none, prefix = '1 2 3 4 5 6 7 8 9 10 11 12');
