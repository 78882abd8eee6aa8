import { getChangedFields, pickFields } from '@parafa/domain/records';
import { editTemplate, TEMPLATE_FIELDS, validateTemplate } from '@parafa/domain/templates';

import { buildCreate, buildUpdate } from '../../sync/changes';

const NEW_TEMPLATE = {
  name: '',
  category: 'custom',
  active: true,
  targetTypes: [],
  documentTypes: [],
  steps: [],
};

export function toTemplateValues(template = NEW_TEMPLATE) {
  const steps = template.steps.map(({ templateId, order, ...step }) => step);
  return { ...pickFields(template, TEMPLATE_FIELDS), steps };
}

export function prepareTemplateSave(values, { id, record }) {
  const template = editTemplate({ id }, values);
  const fields = toTemplateValues(template);
  const change = record
    ? buildUpdate(
        'template',
        record,
        getChangedFields(toTemplateValues(record), fields, TEMPLATE_FIELDS),
      )
    : buildCreate('template', id, fields);
  return { label: template.name, changes: [change], errors: validateTemplate(template) };
}
