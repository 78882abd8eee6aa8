CREATE INDEX expense_lines_by_date ON expense_lines (org_id, date, user_id, category_id, converted_amount, claim_id);

ALTER TABLE opportunities ADD COLUMN closed_at TEXT
  GENERATED ALWAYS AS (CASE WHEN NOT is_open THEN stage_changes ->> '$[#-1].at' END);
CREATE INDEX opportunities_by_closed_at ON opportunities (org_id, closed_at, owner_id, currency, stage, value);

CREATE INDEX steps_by_finished_at ON steps (org_id, finished_at) WHERE finished_at IS NOT NULL;
CREATE INDEX active_steps_by_due_at ON steps (org_id, due_at) WHERE status = 'active';
