import { getActiveStep, hasGivenApproval } from './processes.js';
import { isAdmin } from './users.js';

/** Whether the user is one of those who change the document, in a status that allows it. */
export function canManageDocument(user, document) {
  if (document.ownerId === user.id) return true;
  return document.status !== 'draft' && (document.addresseeId === user.id || isAdmin(user));
}

/** The error code that blocks an edit or a new workflow in the document's status, or null. */
export function getDocumentLock(document) {
  return (
    { in_workflow: 'document_in_workflow', archived: 'document_archived' }[document.status] ?? null
  );
}

export function canEditDocument(user, document) {
  return canManageDocument(user, document) && getDocumentLock(document) === null;
}

export function canDeleteDocument(user, document) {
  return document.status === 'draft' && document.ownerId === user.id;
}

export function canArchiveDocument(user, document) {
  return document.status !== 'draft' && canEditDocument(user, document);
}

export function canShareDocument(user, document) {
  return document.status !== 'draft' && canManageDocument(user, document);
}

/** @param {object} [runningProcess] The document's running process, if it has one. */
export function isVersionAuthor(user, document, runningProcess) {
  if (!runningProcess) return canManageDocument(user, document);
  return document.ownerId === user.id || getActiveStep(runningProcess)?.assigneeId === user.id;
}

/** The error code that blocks a new version, or null. */
export function getVersionLock(document, runningProcess) {
  if (!runningProcess) return getDocumentLock(document);
  return hasGivenApproval(runningProcess) ? 'approval_given' : null;
}

export function canAddVersion(user, document, runningProcess) {
  return (
    isVersionAuthor(user, document, runningProcess) &&
    getVersionLock(document, runningProcess) === null
  );
}
