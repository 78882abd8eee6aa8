CREATE TABLE contacts (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  company_id TEXT NOT NULL REFERENCES companies (id),
  name TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  role TEXT,
  phone TEXT,
  email TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT
) STRICT;
CREATE INDEX contacts_by_org ON contacts (org_id);
CREATE INDEX contacts_by_sort_key ON contacts (org_id, sort_key);
CREATE INDEX contacts_by_company ON contacts (company_id, org_id, sort_key);
CREATE VIRTUAL TABLE contacts_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none, prefix = '1 2 3 4 5 6 7 8 9 10 11 12');

CREATE TABLE opportunities (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  company_id TEXT NOT NULL REFERENCES companies (id),
  title TEXT NOT NULL,
  value INTEGER NOT NULL CHECK (value >= 0),
  currency TEXT NOT NULL,
  stage TEXT NOT NULL CHECK (stage IN ('lead', 'qualified', 'proposal', 'won', 'lost')),
  is_open INTEGER NOT NULL GENERATED ALWAYS AS (stage NOT IN ('won', 'lost')),
  expected_close TEXT,
  owner_id TEXT NOT NULL REFERENCES users (id),
  approval_status TEXT CHECK (approval_status IN ('in_workflow', 'approved', 'rejected')),
  previous_approval_status TEXT,
  stage_changes TEXT NOT NULL,
  reported_at TEXT GENERATED ALWAYS AS (iif(is_open, created_at, stage_changes ->> '$[#-1].at')),
  created_at TEXT NOT NULL,
  updated_at TEXT
) STRICT;
CREATE INDEX opportunities_by_org ON opportunities (org_id);
CREATE INDEX opportunities_by_stage ON opportunities (org_id, stage);
CREATE INDEX opportunities_by_is_open ON opportunities (org_id, is_open);
CREATE INDEX opportunities_by_company ON opportunities (company_id, org_id);
CREATE INDEX opportunities_by_owner ON opportunities (owner_id);
CREATE INDEX reported_opportunities_by_stage ON opportunities (org_id, stage, reported_at, sequence, currency, value);
CREATE INDEX reported_opportunities_by_owner ON opportunities (owner_id, stage, reported_at, sequence, currency, value);
CREATE VIRTUAL TABLE opportunities_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none, prefix = '1 2 3 4 5 6 7 8 9 10 11 12');

CREATE TABLE activities (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  company_id TEXT NOT NULL REFERENCES companies (id),
  contact_id TEXT REFERENCES contacts (id),
  type TEXT NOT NULL CHECK (type IN ('call', 'meeting', 'note', 'email')),
  body TEXT NOT NULL,
  at TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users (id),
  created_at TEXT NOT NULL,
  updated_at TEXT
) STRICT;
CREATE INDEX activities_by_org ON activities (org_id);
CREATE INDEX activities_by_company ON activities (company_id, org_id);
CREATE INDEX activities_by_contact ON activities (contact_id, org_id) WHERE contact_id IS NOT NULL;
CREATE VIRTUAL TABLE activities_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none, prefix = '1 2 3 4 5 6 7 8 9 10 11 12');
