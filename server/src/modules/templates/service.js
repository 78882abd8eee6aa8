import { getChangedFields, hasFields } from '@parafa/domain/records';
import {
  buildTemplate,
  editTemplate,
  TEMPLATE_FIELDS,
  validateTemplate,
} from '@parafa/domain/templates';
import { collectErrors } from '@parafa/domain/validation';
import { randomUUID } from 'node:crypto';

import { deleteTemplateRow, saveTemplate } from './repository.js';
import { assertValid } from '../../http/errors.js';
import { deleteOrArchive } from '../../records/deleteOrArchive.js';
import { logWrite } from '../../records/logWrite.js';
import { checkReference, getReadableRecord } from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict } from '../../records/writeGuards.js';

function addMissingStepIds(input) {
  return { ...input, steps: input.steps?.map(step => ({ id: randomUUID(), ...step })) };
}

export function commitTemplate(context, { action, previous, template }) {
  const referenceErrors = template.steps.flatMap((step, index) =>
    collectErrors({
      [`steps.${index}.assigneeUserId`]: checkReference(context, 'user', step.assigneeUserId),
    }),
  );
  assertValid([...validateTemplate(template), ...referenceErrors]);

  const fields = getChangedFields(previous, template, TEMPLATE_FIELDS);
  if (!hasFields(fields)) return;
  saveTemplate(context.database, { ...template, orgId: context.orgId });
  logWrite(context, { entity: 'template', id: template.id, action, fields });
}

export function createTemplate(context, input) {
  assertIdUnused(context, 'template', input.id);
  const template = buildTemplate(addMissingStepIds(input), context);
  commitTemplate(context, { action: 'create', previous: {}, template });
}

export function updateTemplate(context, id, input) {
  const previous = getReadableRecord(context, 'template', id);
  assertNoConflict(context, 'template', id, input.baseUpdatedAt);
  const template = editTemplate(previous, addMissingStepIds(input));
  commitTemplate(context, { action: 'update', previous, template });
}

export function deleteTemplate(context, id, { baseUpdatedAt }) {
  deleteOrArchive(
    context,
    { entity: 'template', id, baseUpdatedAt },
    { saveRecord: saveTemplate, deleteRow: deleteTemplateRow },
  );
}
