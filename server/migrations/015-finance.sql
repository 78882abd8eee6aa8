ALTER TABLE users ADD COLUMN can_manage_finance INTEGER NOT NULL DEFAULT 0;

ALTER TABLE documents ADD COLUMN paid_at TEXT CHECK (paid_at IS NULL OR (type = 'invoice' AND status <> 'draft'));
ALTER TABLE documents ADD COLUMN paid_by TEXT REFERENCES users (id);
CREATE INDEX documents_by_unpaid_invoice ON documents (org_id) WHERE type = 'invoice' AND paid_at IS NULL;

-- Exports page through a period by these.
CREATE INDEX documents_by_date ON documents (org_id, doc_date);
CREATE INDEX expense_lines_by_date_and_claim ON expense_lines (org_id, date, claim_id, line_order);

-- Adds the finance group to the readers of existing records, as src/access/readerRules.js does for new ones.
WITH targets AS (
  SELECT org_id, 'document' AS entity, sequence, id FROM documents WHERE type = 'invoice' AND status <> 'draft'
  UNION ALL
  SELECT org_id, 'expense_claim', sequence, id FROM expense_claims WHERE status IN ('approved', 'paid')
)
INSERT INTO record_readers (reader_id, entity, record_sequence, managed_user_id)
SELECT 'finance:' || org_id, entity, sequence, '' FROM targets
UNION ALL
SELECT 'finance:' || targets.org_id, 'comment', comments.sequence, ''
FROM targets JOIN comments ON target_id = targets.id AND target_type = entity
UNION ALL
SELECT 'finance:' || targets.org_id, 'process', processes.sequence, ''
FROM targets JOIN processes ON target_id = targets.id AND target_type = entity;
