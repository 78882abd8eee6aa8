import { canManageDocument, getDocumentLock } from '@parafa/domain/documentPermissions';
import {
  buildDocument,
  DOCUMENT_FIELDS,
  editDocument,
  formatRegisterNumber,
  getDocumentSearchValues,
  markRegistered,
  restoreStatus,
  setSharing,
  suspendStatus,
  validateDocument,
} from '@parafa/domain/documents';
import { getChangedFields, hasFields } from '@parafa/domain/records';
import { collectErrors } from '@parafa/domain/validation';
import { isDeepStrictEqual } from 'node:util';

import {
  deleteDocumentRow,
  incrementRegisterCounter,
  reindexDocument,
  saveDocument,
} from './repository.js';
import { assertPermitted, assertValid } from '../../http/errors.js';
import { logDeletion, logWrite } from '../../records/logWrite.js';
import {
  checkActiveUser,
  checkReference,
  checkReferences,
  getReadableRecord,
} from '../../records/readableRecords.js';
import { assertIdUnused, assertNoConflict, assertState } from '../../records/writeGuards.js';
import { deleteCommentsOfTarget } from '../comments/service.js';
import { setFileUses } from '../files/repository.js';
import { getLocalYear } from '../organisations/localTime.js';
import { findOrganisation } from '../organisations/repository.js';

const AUDITED_FIELDS = [
  ...DOCUMENT_FIELDS,
  'status',
  'registerNo',
  'ownerId',
  'isSharedWithCompany',
  'sharedWithUserIds',
  'paidAt',
];

/** `counterpartyName` is not current until the document is read again, so the id stands for it. */
function hasNewSearchValues(previous, document) {
  return (
    previous.counterpartyId !== document.counterpartyId ||
    !isDeepStrictEqual(getDocumentSearchValues(previous), getDocumentSearchValues(document))
  );
}

/** Saves `document` and logs the fields in which it differs from `previous`. */
export function commitDocument(context, { action, previous, document, details }) {
  saveDocument(context.database, { ...document, orgId: context.orgId });
  if (hasNewSearchValues(previous, document)) reindexDocument(context.database, document.id);
  const fields = { ...getChangedFields(previous, document, AUDITED_FIELDS), ...details };
  logWrite(context, { entity: 'document', id: document.id, action, fields });
}

export function getManagedDocument(context, id, baseUpdatedAt) {
  const document = getReadableRecord(context, 'document', id);
  assertPermitted(canManageDocument(context.user, document), `change document ${id}`);
  assertNoConflict(context, 'document', id, baseUpdatedAt);
  return document;
}

function applyDefaultCurrency({ database, orgId }, document) {
  if (document.amountGross === null || document.currency !== null) return document;
  return { ...document, currency: findOrganisation(database, orgId).currency };
}

function assertValidDocument(context, document, previous) {
  const isNewAddressee = document.addresseeId !== previous?.addresseeId;
  assertValid([
    ...validateDocument(document, previous),
    ...collectErrors({
      counterpartyId: checkReference(context, 'company', document.counterpartyId),
      addresseeId: isNewAddressee && checkActiveUser(context, document.addresseeId),
    }),
  ]);
}

export function createDocument(context, input) {
  assertIdUnused(context, 'document', input.id);
  const document = applyDefaultCurrency(context, buildDocument(input, context));
  assertValidDocument(context, document);
  commitDocument(context, { action: 'create', previous: {}, document });
}

export function updateDocument(context, id, input) {
  const previous = getManagedDocument(context, id, input.baseUpdatedAt);
  assertState(getDocumentLock(previous), 'document', previous);
  const document = applyDefaultCurrency(context, editDocument(previous, input));
  assertValidDocument(context, document, previous);

  if (!hasFields(getChangedFields(previous, document, DOCUMENT_FIELDS))) return;
  commitDocument(context, { action: 'update', previous, document });
}

export function deleteDocument(context, id, { baseUpdatedAt }) {
  const document = getManagedDocument(context, id, baseUpdatedAt);
  assertState(document.status !== 'draft' && 'document_not_draft', 'document', document);

  deleteCommentsOfTarget(context, { targetType: 'document', targetId: id });
  setFileUses(context.database, { entity: 'document', id }, []);
  logDeletion(context, { entity: 'document', id });
  deleteDocumentRow(context.database, id);
}

/** Returns the registered document. */
export function registerDocument(context, id, { baseUpdatedAt }) {
  const previous = getManagedDocument(context, id, baseUpdatedAt);
  assertState(previous.status !== 'draft' && 'document_not_draft', 'document', previous);

  const counter = { orgId: context.orgId, type: previous.type, year: getLocalYear(context) };
  const sequence = incrementRegisterCounter(context.database, counter);
  const registerNo = formatRegisterNumber({ ...counter, sequence });
  const document = { ...markRegistered(previous, context), registerNo };
  commitDocument(context, { action: 'register', previous, document });
  return document;
}

export function archiveDocument(context, id, { baseUpdatedAt }) {
  const previous = getManagedDocument(context, id, baseUpdatedAt);
  assertState(
    previous.status === 'draft' ? 'document_is_draft' : getDocumentLock(previous),
    'document',
    previous,
  );
  commitDocument(context, {
    action: 'archive',
    previous,
    document: suspendStatus(previous, 'archived'),
  });
}

export function unarchiveDocument(context, id, { baseUpdatedAt }) {
  const previous = getManagedDocument(context, id, baseUpdatedAt);
  assertState(previous.status !== 'archived' && 'document_not_archived', 'document', previous);
  commitDocument(context, { action: 'unarchive', previous, document: restoreStatus(previous) });
}

export function shareDocument(context, id, input) {
  const previous = getManagedDocument(context, id, input.baseUpdatedAt);
  assertState(previous.status === 'draft' && 'document_is_draft', 'document', previous);
  const document = setSharing(previous, input);
  assertValid(
    collectErrors({
      sharedWithUserIds: checkReferences(context, 'user', document.sharedWithUserIds),
    }),
  );

  if (!hasFields(getChangedFields(previous, document, AUDITED_FIELDS))) return;
  commitDocument(context, { action: 'share', previous, document });
}
