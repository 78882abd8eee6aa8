import {
  canAddVersion,
  canArchiveDocument,
  canDeleteDocument,
  canEditDocument,
  canManageDocument,
  canShareDocument,
  getDocumentLock,
  getVersionLock,
} from '@parafa/domain/documentPermissions';
import { canMarkPayment } from '@parafa/domain/invoicePayments';

/** The likely next actions in each status. The last one is the main button. */
const BAR_ACTIONS = {
  draft: ['edit', 'register'],
  registered: ['edit', 'startWorkflow'],
  in_workflow: [],
  approved: ['archive', 'share'],
  rejected: ['edit', 'startWorkflow'],
  archived: ['restore'],
};

/** The names of the actions open to `user`, in menu order. */
export function listAllowedActions(user, document, runningProcess) {
  const canEdit = canEditDocument(user, document);
  const canAddFile = canAddVersion(user, document, runningProcess);
  const permissions = {
    edit: canEdit,
    register: canEdit && document.status === 'draft',
    addVersion: canAddFile && document.versions.length > 0,
    addAttachment: canAddFile,
    startWorkflow: canEdit,
    markPaid: canMarkPayment(user, document) && !document.paidAt,
    markUnpaid: canMarkPayment(user, document) && Boolean(document.paidAt),
    share: canShareDocument(user, document),
    archive: canArchiveDocument(user, document),
    restore: canManageDocument(user, document) && document.status === 'archived',
    delete: canDeleteDocument(user, document),
  };
  return Object.keys(permissions).filter(name => permissions[name]);
}

export function listBarActions(document, allowedActions) {
  const isAllowed = name => allowedActions.includes(name);
  const names = BAR_ACTIONS[document.status].filter(isAllowed);
  const isPaymentNext =
    document.status === 'approved' || (document.status === 'registered' && names.length === 0);
  return isPaymentNext && isAllowed('markPaid') ? ['markPaid'] : names;
}

/** The code of the lock that withholds actions which `user` would otherwise have, or null. */
export function getLockCode(user, document, runningProcess) {
  if (!canManageDocument(user, document)) return null;
  return getVersionLock(document, runningProcess) ?? getDocumentLock(document);
}
