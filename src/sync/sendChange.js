import { RESOURCE_PATHS } from '../api/resourcePaths';

function toRequest({ entity, entityId, op, action, payload, path, baseUpdatedAt, target }) {
  const recordPath = `${RESOURCE_PATHS[entity]}/${entityId}`;
  if (op === 'create') {
    return { method: 'post', url: RESOURCE_PATHS[entity], data: { ...payload, id: entityId } };
  }
  if (op === 'delete') return { method: 'delete', url: recordPath, params: { baseUpdatedAt } };

  const data = { ...payload, baseUpdatedAt, targetBaseUpdatedAt: target?.baseUpdatedAt };
  if (action) return { method: 'post', url: path ?? `${recordPath}/${action}`, data };
  return { method: 'patch', url: path ?? recordPath, data };
}

/** Resolves with the record as the server now has it, or null if it is deleted or not readable. */
export async function sendChange(api, change, deviceId) {
  const response = await api.request({
    ...toRequest(change),
    headers: { 'Idempotency-Key': change.id, 'X-Device-Id': deviceId },
  });
  return response.status === 204 ? null : response.data;
}
