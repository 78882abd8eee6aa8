import { fromMinorUnits, toMinorUnits } from '@parafa/domain/money';
import { getTemplateSearchValues } from '@parafa/domain/templates';

import { listNewestFirst } from '../../db/pages.js';
import { removeFromSearchIndex, updateSearchIndex } from '../../db/searchIndex.js';

const SELECT_TEMPLATE = `
  SELECT id, org_id AS orgId, name, category, active, target_types AS targetTypes,
    document_types AS documentTypes, created_at AS createdAt, updated_at AS updatedAt,
    (SELECT json_group_array(json_object(
        'id', step.id, 'templateId', template_id, 'order', step_order, 'name', step.name, 'kind', kind,
        'instructions', instructions, 'assigneeRole', assignee_role,
        'assigneeUserId', assignee_user_id, 'dueDays', due_days, 'minAmount', min_amount
      ) ORDER BY step_order)
     FROM template_steps AS step WHERE template_id = templates.id) AS steps
  FROM templates`;

function toTemplate(row) {
  return {
    ...row,
    active: Boolean(row.active),
    targetTypes: JSON.parse(row.targetTypes),
    documentTypes: JSON.parse(row.documentTypes),
    steps: JSON.parse(row.steps).map(step => ({
      ...step,
      minAmount: step.minAmount && fromMinorUnits(step.minAmount),
    })),
  };
}

const TEMPLATE_LIST = {
  entity: 'template',
  selectSql: SELECT_TEMPLATE,
  toRecord: toTemplate,
  filters: {},
};

export function findTemplate(database, id) {
  const row = database.getRow(`${SELECT_TEMPLATE} WHERE id = @id`, { id });
  return row && toTemplate(row);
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
