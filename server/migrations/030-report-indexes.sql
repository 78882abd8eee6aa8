-- Each report has an index by organisation for admins, and one by user for approvers. A page reads
-- an index in order, so the date is followed by the column that breaks ties.

ALTER TABLE expense_lines ADD COLUMN is_approved INTEGER NOT NULL DEFAULT 0;
UPDATE expense_lines SET is_approved = 1
  WHERE claim_id IN (SELECT id FROM expense_claims WHERE status IN ('approved', 'paid'));
-- Only a draft's lines are ever inserted.
CREATE TRIGGER copy_approval_to_lines AFTER UPDATE OF status ON expense_claims
  WHEN (old.status IN ('approved', 'paid')) != (new.status IN ('approved', 'paid'))
BEGIN
  UPDATE expense_lines SET is_approved = new.status IN ('approved', 'paid') WHERE claim_id = new.id;
END;
DROP INDEX expense_lines_by_date;
CREATE INDEX approved_lines_by_user ON expense_lines (user_id, date) WHERE is_approved;
CREATE INDEX approved_lines_by_category ON expense_lines (category_id, date) WHERE is_approved;

DROP INDEX opportunities_by_closed_at;
ALTER TABLE opportunities DROP COLUMN closed_at;
ALTER TABLE opportunities ADD COLUMN reported_at TEXT
  GENERATED ALWAYS AS (iif(is_open, created_at, stage_changes ->> '$[#-1].at'));
CREATE INDEX reported_opportunities_by_stage ON opportunities (org_id, stage, reported_at, sequence, currency, value);
CREATE INDEX reported_opportunities_by_owner ON opportunities (owner_id, stage, reported_at, sequence, currency, value);

-- These repeat the process's, which never change.
ALTER TABLE steps ADD COLUMN template_id TEXT;
ALTER TABLE steps ADD COLUMN requester_id TEXT;
UPDATE steps SET (template_id, requester_id) =
  (SELECT template_id, requester_id FROM processes WHERE processes.id = process_id);
ALTER TABLE steps ADD COLUMN duration_seconds INTEGER
  GENERATED ALWAYS AS (unixepoch(finished_at) - unixepoch(activated_at));
DROP INDEX steps_by_finished_at;
CREATE INDEX finished_steps_by_date ON steps (org_id, finished_at, sequence, template_id, name, step_order, duration_seconds)
  WHERE finished_at IS NOT NULL;
CREATE INDEX finished_steps_by_assignee ON steps (assignee_id, finished_at) WHERE finished_at IS NOT NULL;
CREATE INDEX finished_steps_by_requester ON steps (requester_id, finished_at) WHERE finished_at IS NOT NULL;
DROP INDEX active_steps_by_due_at;
CREATE INDEX active_steps_by_due_at ON steps (org_id, due_at, sequence, assignee_id, requester_id) WHERE status = 'active';
