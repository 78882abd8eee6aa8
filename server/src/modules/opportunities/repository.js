import { fromMinorUnits, toMinorUnits } from '@parafa/domain/money';
import { getOpportunitySearchValues } from '@parafa/domain/opportunities';

import { listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const SELECT_OPPORTUNITY = `
  SELECT id, org_id AS orgId, company_id AS companyId,
    (SELECT name FROM companies WHERE companies.id = company_id) AS companyName,
    title, value, currency, stage, expected_close AS expectedClose, owner_id AS ownerId,
    approval_status AS approvalStatus, previous_approval_status AS previousApprovalStatus,
    stage_changes AS stageChanges, created_at AS createdAt, updated_at AS updatedAt
  FROM opportunities`;

function toOpportunity(row) {
  return { ...row, value: fromMinorUnits(row.value), stageChanges: JSON.parse(row.stageChanges) };
}

const OPPORTUNITY_LIST = {
  entity: 'opportunity',
  selectSql: SELECT_OPPORTUNITY,
  toRecord: toOpportunity,
  filters: {
    companyId: { sql: 'opportunities.company_id = @companyId' },
    stage: { sql: 'opportunities.stage = @stage' },
    isOpen: { sql: 'opportunities.is_open = @isOpen' },
  },
};

export function findOpportunity(database, id) {
  const row = database.getRow(`${SELECT_OPPORTUNITY} WHERE id = @id`, { id });
  return row && toOpportunity(row);
}

export function listOpportunities(database, user, query) {
  return listNewestFirst(database, user, OPPORTUNITY_LIST, query);
}

export function reindexOpportunity(database, id) {
  updateSearchIndex(
    database,
    { entity: 'opportunity', id },
    getOpportunitySearchValues(findOpportunity(database, id)),
  );
}

export function saveOpportunity(database, opportunity) {
  database.execute(
    `INSERT INTO opportunities (id, org_id, company_id, title, value, currency, stage, expected_close,
       owner_id, approval_status, previous_approval_status, stage_changes, created_at)
     VALUES (@id, @orgId, @companyId, @title, @value, @currency, @stage, @expectedClose,
       @ownerId, @approvalStatus, @previousApprovalStatus, @stageChanges, @createdAt)
     ON CONFLICT (id) DO UPDATE SET company_id = @companyId, title = @title, value = @value,
       currency = @currency, stage = @stage, expected_close = @expectedClose, owner_id = @ownerId,
       approval_status = @approvalStatus, previous_approval_status = @previousApprovalStatus,
       stage_changes = @stageChanges`,
    {
      ...opportunity,
      value: toMinorUnits(opportunity.value),
      stageChanges: JSON.stringify(opportunity.stageChanges),
    },
  );
  reindexOpportunity(database, opportunity.id);
}

export function deleteOpportunityRow(database, id) {
  removeFromSearchIndex(database, { entity: 'opportunity', id });
  database.execute('DELETE FROM opportunities WHERE id = @id', { id });
}
