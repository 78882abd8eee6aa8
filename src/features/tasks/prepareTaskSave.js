import { pickFields } from '@parafa/domain/records';
import { buildTask, TASK_FIELDS, validateTask } from '@parafa/domain/tasks';

import { buildFormChanges } from '../../sync/changes';

/** The SaveRequest of the task form, with its validation `errors`. */
export function prepareTaskSave(values, { id, record }) {
  const relatedType = values.relatedId === null ? null : values.relatedType;
  const task = buildTask({ ...values, id, relatedType }, {});
  return {
    label: task.title,
    changes: buildFormChanges('task', pickFields(task, TASK_FIELDS), { id, record }),
    errors: validateTask(task),
  };
}
