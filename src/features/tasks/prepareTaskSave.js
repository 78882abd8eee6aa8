import { getChangedFields, hasFields, pickFields } from '@parafa/domain/records';
import { buildTask, TASK_FIELDS, validateTask } from '@parafa/domain/tasks';

import { buildCreate, buildUpdate } from '../../sync/changes';

function listChanges(task, record) {
  if (!record) return [buildCreate('task', task.id, pickFields(task, TASK_FIELDS))];

  const payload = getChangedFields(record, task, TASK_FIELDS);
  return hasFields(payload) ? [buildUpdate('task', record, payload)] : [];
}

/** The SaveRequest of the task form, with its validation `errors`. */
export function prepareTaskSave(values, { id, record }) {
  const relatedType = values.relatedId === null ? null : values.relatedType;
  const task = buildTask({ ...values, id, relatedType }, {});
  return { label: task.title, changes: listChanges(task, record), errors: validateTask(task) };
}
