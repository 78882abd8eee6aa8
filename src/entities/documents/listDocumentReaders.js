/**
 * Those who see the document however it is shared, each once, with the first reason that applies.
 * For display only: the server decides access.
 *
 * @returns {{ userId: string, reason: 'owner' | 'addressee' | 'manager' | 'participant' }[]}
 */
export function listDocumentReaders(document, { processes, usersById }) {
  const { ownerId, addresseeId } = document;
  const steps = processes.flatMap(process => process.steps);
  const readers = [
    { userId: ownerId, reason: 'owner' },
    { userId: addresseeId, reason: 'addressee' },
    { userId: usersById[addresseeId ?? ownerId]?.managerId, reason: 'manager' },
    ...steps.map(step => ({ userId: step.assigneeId, reason: 'participant' })),
  ];
  return readers.filter(
    ({ userId }, index) => userId && readers.findIndex(other => other.userId === userId) === index,
  );
}
