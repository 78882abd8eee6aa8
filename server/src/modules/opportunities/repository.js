import { toMinorUnits } from '@parafa/domain/money';
import { getOpportunitySearchValues } from '@parafa/domain/opportunities';

import { toAmountSql } from '../../db/jsonColumns.js';
import { listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const OPPORTUNITY_JSON = `json_object(
  'id', id, 'orgId', org_id, 'companyId', company_id,
  'companyName', (SELECT name FROM companies WHERE companies.id = company_id), 'title', title,
  'value', ${toAmountSql('value')}, 'currency', currency, 'stage', stage,
  'expectedClose', expected_close, 'ownerId', owner_id, 'approvalStatus', approval_status,
  'previousApprovalStatus', previous_approval_status, 'stageChanges', json(stage_changes),
  'createdAt', created_at, 'updatedAt', updated_at)`;

const OPPORTUNITY_LIST = {
  entity: 'opportunity',
  recordSql: OPPORTUNITY_JSON,
  filters: {
    companyId: { sql: 'opportunities.company_id = @companyId' },
    stage: { sql: 'opportunities.stage = @stage' },
    isOpen: { sql: 'opportunities.is_open = @isOpen' },
  },
};

export function findOpportunity(database, id) {
  return database.getJson(`SELECT ${OPPORTUNITY_JSON} FROM opportunities WHERE id = @id`, { id });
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
