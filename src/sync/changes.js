import { getChangedFields, hasFields } from '@parafa/domain/records';

/** @typedef {import('./queueTypes').Change} Change */

function toRecordReference(entity, record) {
  return { entity, entityId: record.id, baseUpdatedAt: record.updatedAt };
}

/** @returns {Change} */
export function buildCreate(entity, id, payload, options) {
  return { entity, entityId: id, op: 'create', payload, ...options };
}

/**
 * `record` is the record as the user saw it when they began, here and below.
 *
 * @returns {Change}
 */
export function buildUpdate(entity, record, payload, options) {
  return { ...toRecordReference(entity, record), op: 'update', payload, ...options };
}

/** @returns {Change} */
export function buildCommand(entity, record, action, options) {
  return { ...toRecordReference(entity, record), op: 'update', action, ...options };
}

/** @returns {Change} */
export function buildDelete(entity, record) {
  return { ...toRecordReference(entity, record), op: 'delete' };
}

/**
 * What saves a form's `fields`: a create with `id`, or an update of those that differ from `record`.
 *
 * @returns {Change[]}
 */
export function buildFormChanges(entity, fields, { id, record }, options) {
  if (!record) return [buildCreate(entity, id, fields, options)];

  const payload = getChangedFields(record, fields, Object.keys(fields));
  return hasFields(payload) ? [buildUpdate(entity, record, payload, options)] : [];
}
