import { pickFields } from '@parafa/domain/records';
import { editTemplate, TEMPLATE_FIELDS, validateTemplate } from '@parafa/domain/templates';

import { buildFormChanges } from '../../sync/changes';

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
  const target = { id, record: record && { ...record, ...toTemplateValues(record) } };
  const changes = buildFormChanges('template', toTemplateValues(template), target);
  return { label: template.name, changes, errors: validateTemplate(template) };
}
