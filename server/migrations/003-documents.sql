CREATE TABLE companies (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  name TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  tax_id TEXT CHECK (length(tax_id) = 10),
  phone TEXT,
  address TEXT,
  owner_id TEXT NOT NULL REFERENCES users (id),
  active INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT
) STRICT;
CREATE INDEX companies_by_org ON companies (org_id);
CREATE INDEX companies_by_sort_key ON companies (org_id, sort_key);
CREATE INDEX companies_by_tax_id ON companies (org_id, tax_id, sort_key);
CREATE INDEX companies_by_owner ON companies (owner_id);
CREATE VIRTUAL TABLE companies_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none, prefix = '1 2 3 4 5 6 7 8 9 10 11 12');

CREATE TABLE documents (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  register_no TEXT,
  title TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('incoming', 'outgoing', 'internal', 'contract', 'invoice')),
  status TEXT NOT NULL CHECK (status IN ('draft', 'registered', 'in_workflow', 'approved', 'rejected', 'archived')),
  previous_status TEXT,
  counterparty_id TEXT REFERENCES companies (id),
  addressee_id TEXT REFERENCES users (id),
  doc_date TEXT NOT NULL,
  description TEXT NOT NULL,
  external_number TEXT,
  amount_gross INTEGER,
  currency TEXT,
  due_date TEXT,
  -- The counterparty and the normalised sender's number of a registered invoice. Duplicates share it.
  invoice_key TEXT,
  paid_at TEXT CHECK (paid_at IS NULL OR (type = 'invoice' AND status <> 'draft')),
  paid_by TEXT REFERENCES users (id),
  owner_id TEXT NOT NULL REFERENCES users (id),
  is_shared_with_company INTEGER NOT NULL,
  shared_with_user_ids TEXT NOT NULL,
  registered_at TEXT,
  registered_by TEXT REFERENCES users (id),
  created_at TEXT NOT NULL,
  updated_at TEXT,
  CHECK ((status = 'draft') = (register_no IS NULL))
) STRICT;
CREATE UNIQUE INDEX documents_by_register_no ON documents (org_id, register_no) WHERE register_no IS NOT NULL;
CREATE INDEX documents_by_org ON documents (org_id);
CREATE INDEX documents_by_status ON documents (org_id, status);
CREATE INDEX documents_by_owner ON documents (owner_id);
CREATE INDEX documents_by_counterparty ON documents (counterparty_id) WHERE counterparty_id IS NOT NULL;
CREATE INDEX documents_by_registration ON documents (registered_by, registered_at) WHERE registered_at IS NOT NULL;
CREATE INDEX documents_by_date ON documents (org_id, doc_date);
CREATE INDEX documents_by_due_date ON documents (org_id, due_date) WHERE due_date IS NOT NULL;
CREATE INDEX documents_by_invoice_key ON documents (org_id, invoice_key, registered_at) WHERE invoice_key IS NOT NULL;
CREATE INDEX documents_by_unpaid_invoice ON documents (org_id, ifnull(due_date, '9999-12-31'))
  WHERE type = 'invoice' AND paid_at IS NULL;
CREATE VIRTUAL TABLE documents_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none, prefix = '1 2 3 4 5 6 7 8 9 10 11 12');

CREATE TABLE register_counters (
  org_id TEXT NOT NULL REFERENCES organisations (id),
  type TEXT NOT NULL,
  year INTEGER NOT NULL,
  last_sequence INTEGER NOT NULL,
  PRIMARY KEY (org_id, type, year)
) STRICT, WITHOUT ROWID;

CREATE TABLE document_versions (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL,
  document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  attachment_id TEXT NOT NULL,
  version_no INTEGER NOT NULL,
  file_key TEXT NOT NULL REFERENCES files (file_key),
  created_by TEXT NOT NULL REFERENCES users (id),
  created_at TEXT NOT NULL,
  UNIQUE (document_id, attachment_id, version_no)
) STRICT;
-- Deleting a file checks this foreign key.
CREATE INDEX document_versions_by_file ON document_versions (file_key);

CREATE TABLE comments (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  target_type TEXT NOT NULL,
  target_id TEXT NOT NULL,
  author_id TEXT NOT NULL REFERENCES users (id),
  body TEXT NOT NULL,
  mentioned_user_ids TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT
) STRICT;
CREATE INDEX comments_by_org ON comments (org_id);
CREATE INDEX comments_by_target ON comments (target_id);
