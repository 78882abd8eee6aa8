import { getRecordRoute } from '../../entities/records/recordRoutes';

/** A comment, or a record that was never created, is represented by its target. */
function findChangeRoute({ entity, entityId, op, payload, localFields }) {
  const ownRoute = op === 'create' ? null : getRecordRoute(entity, entityId);
  const { targetType, targetId } = { ...payload, ...localFields };
  return ownRoute ?? getRecordRoute(targetType, targetId);
}

/** The route of the record that a failed save was about, or null if there is none to open. */
export function findFailedRecordRoute({ changes }) {
  const firstChange = changes.find(change => change.entity !== 'file');
  return firstChange ? findChangeRoute(firstChange) : null;
}
