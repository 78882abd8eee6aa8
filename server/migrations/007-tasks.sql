-- `related_id` has no foreign key: it names a row of one of several tables, and a task outlives it.
CREATE TABLE tasks (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  title TEXT NOT NULL,
  description TEXT NOT NULL,
  assignee_id TEXT NOT NULL REFERENCES users (id),
  creator_id TEXT NOT NULL REFERENCES users (id),
  due_at TEXT,
  priority TEXT NOT NULL CHECK (priority IN ('low', 'normal', 'high')),
  status TEXT NOT NULL CHECK (status IN ('open', 'done')),
  related_type TEXT,
  related_id TEXT,
  completed_at TEXT,
  completed_by TEXT REFERENCES users (id),
  created_at TEXT NOT NULL,
  updated_at TEXT,
  CHECK ((related_type IS NULL) = (related_id IS NULL)),
  CHECK ((status = 'open') = (completed_at IS NULL))
) STRICT;
CREATE INDEX tasks_by_org ON tasks (org_id);
CREATE INDEX tasks_by_assignee ON tasks (assignee_id);
CREATE INDEX open_tasks_by_assignee ON tasks (assignee_id) WHERE status = 'open';
CREATE INDEX tasks_by_creator ON tasks (creator_id);
CREATE INDEX tasks_by_related_record ON tasks (related_id) WHERE related_id IS NOT NULL;
CREATE INDEX open_tasks_by_due_time ON tasks (org_id, due_at) WHERE status = 'open';
CREATE INDEX tasks_by_completion ON tasks (completed_by, completed_at) WHERE completed_at IS NOT NULL;
CREATE VIRTUAL TABLE tasks_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none, prefix = '1 2 3 4 5 6 7 8 9 10 11 12');
