import { listParticipantIds } from '@parafa/domain/processes';
import { getReaderUserId, listDocumentReaders } from '@parafa/domain/readers';

/** The users who see the document however it is shared, each once, with their first reason. */
export function listPermanentReaders(document, { processes, usersById }) {
  const readers = listDocumentReaders(document, processes.flatMap(listParticipantIds))
    .map(reader => ({ userId: getReaderUserId(reader, usersById), reason: reader.reason }))
    .filter(({ userId, reason }) => userId && reason !== 'shared');
  return readers.filter(
    ({ userId }, index) => readers.findIndex(other => other.userId === userId) === index,
  );
}
