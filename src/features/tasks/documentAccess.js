import { canShareDocument } from '@parafa/domain/documentPermissions';
import { isAdmin } from '@parafa/domain/users';

import { listDocumentReaders } from '../../entities/documents/listDocumentReaders';
import { selectCurrentUser } from '../../entities/users/useCurrentUser';
import { selectConfirmedTable, selectRecord, selectRecords } from '../../sync/overlay';

function selectCanRead(state, document, userId) {
  if (userId === state.userId) return true;
  if (document.status === 'draft') return false;

  const usersById = selectConfirmedTable(state, 'user');
  const processes = selectRecords(state, 'process').filter(
    ({ targetId }) => targetId === document.id,
  );
  return (
    document.isSharedWithCompany ||
    document.sharedWithUserIds.includes(userId) ||
    (userId in usersById && isAdmin(usersById[userId])) ||
    listDocumentReaders(document, { processes, usersById }).some(reader => reader.userId === userId)
  );
}

/**
 * Why the task's assignee cannot open its related document, as far as the cache tells, or null.
 * `unshared` is the case that the signed-in user can resolve by sharing.
 *
 * @returns {'draft' | 'unshared' | 'restricted' | null}
 */
export function selectAccessProblem(state, { assigneeId, relatedType, relatedId }) {
  const document = relatedType === 'document' && selectRecord(state, 'document', relatedId);
  if (!document || !assigneeId || selectCanRead(state, document, assigneeId)) return null;
  if (document.status === 'draft') return 'draft';
  return canShareDocument(selectCurrentUser(state), document) ? 'unshared' : 'restricted';
}
