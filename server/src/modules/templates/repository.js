import { toMinorUnits } from '@parafa/domain/money';
import { getTemplateSearchValues } from '@parafa/domain/templates';

import { toAmountSql, toBooleanSql } from '../../db/jsonColumns.js';
import { listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const TEMPLATE_JSON = `json_object(
  'id', id, 'orgId', org_id, 'name', name, 'category', category,
  'active', ${toBooleanSql('active')}, 'targetTypes', json(target_types),
  'documentTypes', json(document_types), 'createdAt', created_at, 'updatedAt', updated_at,
  'steps', (SELECT json_group_array(json_object(
      'id', step.id, 'templateId', template_id, 'order', step_order, 'name', step.name, 'kind', kind,
      'instructions', instructions, 'assigneeRole', assignee_role,
      'assigneeUserId', assignee_user_id, 'dueDays', due_days,
      'minAmount', ${toAmountSql('min_amount')}
    ) ORDER BY step_order)
   FROM template_steps AS step WHERE template_id = templates.id))`;

const TEMPLATE_LIST = {
  entity: 'template',
  recordSql: TEMPLATE_JSON,
  filters: {},
};

export function findTemplate(database, id) {
  return database.getJson(`SELECT ${TEMPLATE_JSON} FROM templates WHERE id = @id`, { id });
}

export function listTemplates(database, user, query) {
  return listNewestFirst(database, user, TEMPLATE_LIST, query);
}

export function saveTemplate(database, template) {
  database.execute(
    `INSERT INTO templates (id, org_id, name, category, active, target_types, document_types, created_at)
     VALUES (@id, @orgId, @name, @category, @active, @targetTypes, @documentTypes, @createdAt)
     ON CONFLICT (id) DO UPDATE SET name = @name, category = @category, active = @active,
       target_types = @targetTypes, document_types = @documentTypes`,
    {
      ...template,
      active: Number(template.active),
      targetTypes: JSON.stringify(template.targetTypes),
      documentTypes: JSON.stringify(template.documentTypes),
    },
  );
  database.execute('DELETE FROM template_steps WHERE template_id = @id', template);
  for (const step of template.steps) {
    database.execute(
      `INSERT INTO template_steps (template_id, step_order, id, org_id, name, kind, instructions,
         assignee_role, assignee_user_id, due_days, min_amount)
       VALUES (@templateId, @order, @id, @orgId, @name, @kind, @instructions,
         @assigneeRole, @assigneeUserId, @dueDays, @minAmount)`,
      { ...step, orgId: template.orgId, minAmount: step.minAmount && toMinorUnits(step.minAmount) },
    );
  }
  updateSearchIndex(
    database,
    { entity: 'template', id: template.id },
    getTemplateSearchValues(template),
  );
}

export function deleteTemplateRow(database, id) {
  removeFromSearchIndex(database, { entity: 'template', id });
  database.execute('DELETE FROM templates WHERE id = @id', { id });
}
