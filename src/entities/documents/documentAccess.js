import { canShareDocument } from '@parafa/domain/documentPermissions';
import { isNumberedInvoice } from '@parafa/domain/invoicePayments';
import { hasFinanceAccess, isAdmin } from '@parafa/domain/users';

import { listDocumentReaders } from './listDocumentReaders';
import { selectConfirmedTable, selectRecord, selectRecords } from '../../sync/overlay';
import { selectCurrentUser } from '../users/useCurrentUser';

function canReadByRole(user, document) {
  return isAdmin(user) || (hasFinanceAccess(user) && isNumberedInvoice(document));
}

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
    (userId in usersById && canReadByRole(usersById[userId], document)) ||
    listDocumentReaders(document, { processes, usersById }).some(reader => reader.userId === userId)
  );
}

/**
 * Why the user cannot open the document, as far as the cache tells, or null.
 * `unshared` is the case that the signed-in user can resolve by sharing.
 *
 * @returns {'draft' | 'unshared' | 'restricted' | null}
 */
export function selectDocumentAccessProblem(state, documentId, userId) {
  const document = selectRecord(state, 'document', documentId);
  if (!document || !userId || selectCanRead(state, document, userId)) return null;
  if (document.status === 'draft') return 'draft';
  return canShareDocument(selectCurrentUser(state), document) ? 'unshared' : 'restricted';
}
