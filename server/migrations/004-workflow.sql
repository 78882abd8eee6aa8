CREATE TABLE templates (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  name TEXT NOT NULL,
  category TEXT NOT NULL,
  active INTEGER NOT NULL,
  target_types TEXT NOT NULL,
  document_types TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT
) STRICT;
CREATE INDEX templates_by_org ON templates (org_id);
CREATE VIRTUAL TABLE templates_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none);

CREATE TABLE template_steps (
  template_id TEXT NOT NULL REFERENCES templates (id) ON DELETE CASCADE,
  step_order INTEGER NOT NULL,
  id TEXT NOT NULL,
  org_id TEXT NOT NULL,
  name TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('task', 'approval')),
  instructions TEXT NOT NULL,
  assignee_role TEXT,
  assignee_user_id TEXT REFERENCES users (id),
  due_days INTEGER NOT NULL,
  min_amount INTEGER CHECK (min_amount IS NULL OR (min_amount > 0 AND step_order > 1)),
  PRIMARY KEY (template_id, step_order),
  CHECK ((assignee_role IS NULL) != (assignee_user_id IS NULL))
) STRICT;

CREATE TABLE processes (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  template_id TEXT NOT NULL REFERENCES templates (id),
  name TEXT NOT NULL,
  title TEXT NOT NULL,
  description TEXT NOT NULL,
  target_type TEXT NOT NULL,
  target_id TEXT,
  status TEXT NOT NULL CHECK (status IN ('running', 'completed', 'rejected', 'cancelled')),
  current_step INTEGER NOT NULL,
  started_by TEXT NOT NULL REFERENCES users (id),
  -- The starter, until a deactivation hands the running process over.
  owner_id TEXT NOT NULL REFERENCES users (id),
  requester_id TEXT NOT NULL REFERENCES users (id),
  started_at TEXT NOT NULL,
  finished_at TEXT,
  cancelled_by TEXT REFERENCES users (id),
  cancel_reason TEXT,
  updated_at TEXT,
  CHECK ((target_type = 'none') = (target_id IS NULL))
) STRICT;
CREATE INDEX processes_by_org ON processes (org_id);
CREATE INDEX processes_by_status ON processes (org_id, status);
CREATE INDEX processes_by_owner ON processes (owner_id);
CREATE INDEX processes_by_target ON processes (target_id);
CREATE INDEX processes_by_template ON processes (template_id);
CREATE UNIQUE INDEX one_running_process_per_target ON processes (target_id, target_type) WHERE status = 'running';
CREATE VIRTUAL TABLE processes_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none, prefix = '1 2 3 4 5 6 7 8 9 10 11 12');

CREATE TABLE steps (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL,
  process_id TEXT NOT NULL REFERENCES processes (id),
  -- These two repeat the process's, which never change, for the reports' indexes.
  template_id TEXT NOT NULL,
  requester_id TEXT NOT NULL,
  step_order INTEGER NOT NULL,
  name TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('task', 'approval')),
  instructions TEXT NOT NULL,
  assignee_role TEXT,
  assignee_user_id TEXT REFERENCES users (id),
  due_days INTEGER NOT NULL,
  min_amount INTEGER,
  is_below_threshold INTEGER NOT NULL,
  assignee_id TEXT REFERENCES users (id),
  -- The absent user for whom the assignee holds the step.
  absent_user_id TEXT REFERENCES users (id),
  status TEXT NOT NULL CHECK (status IN ('waiting', 'active', 'done', 'approved', 'rejected', 'skipped')),
  activated_at TEXT,
  due_at TEXT,
  finished_at TEXT,
  finished_by TEXT REFERENCES users (id),
  duration_seconds INTEGER GENERATED ALWAYS AS (unixepoch(finished_at) - unixepoch(activated_at)),
  comment TEXT,
  reassignments TEXT NOT NULL,
  UNIQUE (process_id, step_order),
  CHECK (is_below_threshold = (assignee_id IS NULL)),
  CHECK (status = 'skipped' OR NOT is_below_threshold),
  CHECK (status != 'rejected' OR comment IS NOT NULL)
) STRICT;
CREATE INDEX steps_by_assignee ON steps (assignee_id, status);
CREATE INDEX steps_by_completion ON steps (finished_by, finished_at) WHERE finished_at IS NOT NULL;
-- A report reads by organisation for an admin and by user for an approver, in order of date and sequence.
CREATE INDEX finished_steps_by_date ON steps (org_id, finished_at, sequence, template_id, name, step_order, duration_seconds)
  WHERE finished_at IS NOT NULL;
CREATE INDEX finished_steps_by_assignee ON steps (assignee_id, finished_at) WHERE finished_at IS NOT NULL;
CREATE INDEX finished_steps_by_requester ON steps (requester_id, finished_at) WHERE finished_at IS NOT NULL;
CREATE INDEX active_steps_by_due_at ON steps (org_id, due_at, sequence, assignee_id, requester_id) WHERE status = 'active';

-- Everyone who has been assigned a step of the process. They keep reading it and its target.
CREATE TABLE process_participants (
  process_id TEXT NOT NULL REFERENCES processes (id),
  user_id TEXT NOT NULL REFERENCES users (id),
  PRIMARY KEY (process_id, user_id)
) STRICT, WITHOUT ROWID;
