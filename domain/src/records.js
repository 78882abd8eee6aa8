/**
 * Who makes a change and when. The server and the phone's overlay pass it to the same functions.
 *
 * @typedef {{ userId: string, now: string }} Actor
 */

/** The allow-list for a write: the entries of `input` that `fieldNames` names. */
export function pickFields(input, fieldNames) {
  const presentNames = fieldNames.filter(name => input[name] !== undefined);
  return Object.fromEntries(presentNames.map(name => [name, input[name]]));
}

/** The fields among `fieldNames` whose value in `next` differs from that in `previous`. */
export function getChangedFields(previous, next, fieldNames) {
  const changedNames = fieldNames.filter(
    name => JSON.stringify(previous[name]) !== JSON.stringify(next[name]),
  );
  return pickFields(next, changedNames);
}

export function hasFields(fields) {
  return Object.keys(fields).length > 0;
}
