import { getRecordRoute } from '../../entities/records/recordRoutes';

/**
 * The route of the record that a save is about, or null if there is none to open. A comment is
 * represented by its target, and so is a record that does not exist when the change is `missingOp`.
 */
function findSaveRoute({ changes }, missingOp) {
  const firstChange = changes.find(change => change.entity !== 'file');
  if (!firstChange) return null;

  const { entity, entityId, op, payload, localFields } = firstChange;
  const ownRoute = op === missingOp ? null : getRecordRoute(entity, entityId);
  const { targetType, targetId } = { ...payload, ...localFields };
  return ownRoute ?? getRecordRoute(targetType, targetId);
}

export function findFailedSaveRoute(save) {
  return save.problem.code === 'not_found' ? null : findSaveRoute(save, 'create');
}

export function findPendingSaveRoute(save) {
  return findSaveRoute(save, 'delete');
}
