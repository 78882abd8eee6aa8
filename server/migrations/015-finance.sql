ALTER TABLE users ADD COLUMN can_manage_finance INTEGER NOT NULL DEFAULT 0;

ALTER TABLE documents ADD COLUMN paid_at TEXT CHECK (paid_at IS NULL OR (type = 'invoice' AND status <> 'draft'));
ALTER TABLE documents ADD COLUMN paid_by TEXT REFERENCES users (id);
CREATE INDEX documents_by_unpaid_invoice ON documents (org_id, ifnull(due_date, '9999-12-31'))
  WHERE type = 'invoice' AND paid_at IS NULL;

-- Exports page through a period by these.
CREATE INDEX documents_by_date ON documents (org_id, doc_date);
CREATE INDEX expense_lines_by_date_and_claim ON expense_lines (org_id, date, claim_id, line_order);
