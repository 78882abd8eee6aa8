import { listReaders } from './createRecords.js';
import { listLeaves } from './fields.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Each UUID in `value`, with its path. */
export function listIds(value) {
  return listLeaves(value).filter(leaf => UUID_PATTERN.test(leaf.value));
}

function listRecordSecrets({ records, getText }, recordName, isOwn) {
  const { id, fileKey } = records[recordName];
  // Everyone reads an event's booking, whose `eventId` says why it cannot be changed on its own.
  const ids = recordName === 'event' && isOwn ? [] : [id, fileKey];
  return [...ids, getText(recordName)]
    .filter(Boolean)
    .map(secret => ({ secret, description: `${secret} of ${recordName}` }));
}

/** The ids and texts that no response to the actor may hold, unless the request held them. */
export function listSecrets({ own, foreign }, actorName) {
  const hiddenNames = Object.keys(own.records).filter(
    name => !listReaders(name).includes(actorName),
  );
  return [
    ...hiddenNames.flatMap(name => listRecordSecrets(own, name, true)),
    ...Object.keys(foreign.records).flatMap(name => listRecordSecrets(foreign, name, false)),
  ];
}

export function listLeaks(secrets, request, response) {
  const requestText = JSON.stringify(request);
  return secrets
    .filter(({ secret }) => response.text.includes(secret) && !requestText.includes(secret))
    .map(({ description }) => description);
}
