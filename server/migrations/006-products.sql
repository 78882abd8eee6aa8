CREATE TABLE products (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  code TEXT NOT NULL,
  -- The code in lower case. NOCASE folds only ASCII letters.
  code_key TEXT NOT NULL,
  name TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('product', 'service')),
  unit TEXT NOT NULL,
  net_price INTEGER NOT NULL CHECK (net_price >= 0),
  -- In hundredths of a percent.
  vat_rate INTEGER NOT NULL CHECK (vat_rate BETWEEN 0 AND 9999),
  -- A decimal string, since it can exceed decimal(12,2).
  gross_price TEXT NOT NULL,
  active INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT,
  UNIQUE (org_id, code_key)
) STRICT;
CREATE INDEX products_by_org ON products (org_id);
CREATE INDEX products_by_sort_key ON products (org_id, sort_key);
CREATE VIRTUAL TABLE products_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none, prefix = '1 2 3 4 5 6 7 8 9 10 11 12');
