import { pickFields } from '@parafa/domain/records';
import { editResource, RESOURCE_FIELDS, validateResource } from '@parafa/domain/resources';
import { isBlank } from '@parafa/domain/validation';

import { buildFormChanges } from '../../sync/changes';

export function toResourceValues({ name = '', kind = 'room', capacity, active = true } = {}) {
  return { name, kind, capacity: String(capacity ?? ''), active };
}

/** Updates `record`, or without one creates a resource with `id`. */
export function prepareResourceSave(values, { id, record }) {
  const capacity = isBlank(values.capacity) ? null : Number(values.capacity);
  const resource = editResource(record, { ...values, capacity });
  return {
    label: resource.name,
    changes: buildFormChanges('resource', pickFields(resource, RESOURCE_FIELDS), { id, record }),
    errors: validateResource(resource),
  };
}
