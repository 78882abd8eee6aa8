import { joinParts } from '../../../components/joinParts';

/** What a save does, in words. Each change is `settings.changes.<entity>.<action or op>`. */
export function describeChanges(t, changes) {
  // An upload is always followed by the change that uses the file, which says more.
  const recordChanges = changes.filter(change => change.entity !== 'file');
  const descriptions = (recordChanges.length > 0 ? recordChanges : changes).map(
    ({ entity, op, action }) =>
      t([`settings.changes.${entity}.${action ?? op}`, `settings.changes.other.${op}`]),
  );
  return joinParts([...new Set(descriptions)]);
}
