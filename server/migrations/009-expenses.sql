CREATE TABLE expense_categories (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  name TEXT NOT NULL,
  active INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT
) STRICT;
CREATE INDEX expense_categories_by_org ON expense_categories (org_id);
CREATE VIRTUAL TABLE expense_categories_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none);

-- Rates and distances are decimal strings, since they are only multiplied in `@parafa/domain`.
CREATE TABLE mileage_rates (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  vehicle TEXT NOT NULL,
  rate_per_km TEXT NOT NULL,
  currency TEXT NOT NULL,
  valid_from TEXT NOT NULL,
  active INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT
) STRICT;
CREATE INDEX mileage_rates_by_org ON mileage_rates (org_id);

CREATE TABLE expense_claims (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organisations (id),
  user_id TEXT NOT NULL REFERENCES users (id),
  title TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('draft', 'submitted', 'approved', 'rejected', 'paid')),
  currency TEXT NOT NULL,
  total_gross INTEGER NOT NULL,
  reimbursable_amount INTEGER NOT NULL CHECK (reimbursable_amount BETWEEN 0 AND total_gross),
  submitted_at TEXT,
  approver_id TEXT REFERENCES users (id),
  -- The absent user for whom the approver holds the claim.
  absent_user_id TEXT REFERENCES users (id),
  reject_reason TEXT,
  is_in_process INTEGER NOT NULL,
  paid_at TEXT,
  history TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT,
  CHECK ((status = 'draft') = (approver_id IS NULL)),
  CHECK ((status = 'rejected') = (reject_reason IS NOT NULL)),
  CHECK (status = 'submitted' OR NOT is_in_process)
) STRICT;
CREATE INDEX expense_claims_by_org ON expense_claims (org_id);
CREATE INDEX expense_claims_by_status ON expense_claims (org_id, status);
CREATE INDEX expense_claims_by_user ON expense_claims (user_id);
CREATE INDEX expense_claims_by_approver ON expense_claims (approver_id) WHERE approver_id IS NOT NULL;
CREATE VIRTUAL TABLE expense_claims_search USING fts5 (search_key, content = '', contentless_delete = 1, tokenize = 'ascii', detail = none, prefix = '1 2 3 4 5 6 7 8 9 10 11 12');

-- `user_id` and `receipt_sha256` repeat the claim's and the file's, for the duplicate indexes.
-- `converted_amount` is in the claim's currency, and the other amounts are in the line's.
CREATE TABLE expense_lines (
  claim_id TEXT NOT NULL REFERENCES expense_claims (id) ON DELETE CASCADE,
  line_order INTEGER NOT NULL,
  id TEXT NOT NULL,
  org_id TEXT NOT NULL,
  user_id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('purchase', 'mileage')),
  date TEXT NOT NULL,
  category_id TEXT NOT NULL REFERENCES expense_categories (id),
  description TEXT NOT NULL,
  amount_gross INTEGER NOT NULL CHECK (amount_gross > 0),
  currency TEXT NOT NULL,
  exchange_rate TEXT,
  converted_amount INTEGER NOT NULL,
  vat_amount INTEGER NOT NULL CHECK (vat_amount BETWEEN 0 AND amount_gross),
  payment_method TEXT NOT NULL CHECK (payment_method IN ('private_card', 'company_card', 'cash')),
  receipt_key TEXT REFERENCES files (file_key),
  receipt_sha256 TEXT,
  route TEXT,
  distance_km TEXT,
  mileage_rate_id TEXT REFERENCES mileage_rates (id),
  rate_per_km TEXT,
  is_approved INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (claim_id, line_order),
  CHECK ((kind = 'mileage') = (mileage_rate_id IS NOT NULL))
) STRICT;
CREATE INDEX expense_lines_by_amount ON expense_lines (user_id, date, amount_gross, currency);
CREATE INDEX expense_lines_by_receipt ON expense_lines (user_id, receipt_sha256) WHERE receipt_sha256 IS NOT NULL;
CREATE INDEX expense_lines_by_category ON expense_lines (category_id);
CREATE INDEX expense_lines_by_mileage_rate ON expense_lines (mileage_rate_id) WHERE mileage_rate_id IS NOT NULL;
CREATE INDEX expense_lines_by_date_and_claim ON expense_lines (org_id, date, claim_id, line_order);
CREATE INDEX approved_lines_by_user ON expense_lines (user_id, date) WHERE is_approved;
CREATE INDEX approved_lines_by_category ON expense_lines (category_id, date) WHERE is_approved;

-- Lines are inserted only into a claim that is not approved.
CREATE TRIGGER copy_approval_to_lines AFTER UPDATE OF status ON expense_claims
  WHEN (old.status IN ('approved', 'paid')) != (new.status IN ('approved', 'paid'))
BEGIN
  UPDATE expense_lines SET is_approved = new.status IN ('approved', 'paid') WHERE claim_id = new.id;
END;
