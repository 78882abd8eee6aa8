import { appendVersion, omitAttachment } from '@parafa/domain/attachments';
import { getVersionLock, isVersionAuthor } from '@parafa/domain/documentPermissions';
import { collectErrors } from '@parafa/domain/validation';

import { deleteAttachmentRows, findDocumentIdOfVersion, insertVersion } from './repository.js';
import { commitDocument, getManagedDocument } from './service.js';
import { assertPermitted, assertValid, ProblemError } from '../../http/errors.js';
import { findReadableRecord, getReadableRecord } from '../../records/readableRecords.js';
import { assertNoConflict, assertState } from '../../records/writeGuards.js';
import { findOwnFile, setFileUses } from '../files/repository.js';
import { findRunningProcess } from '../workflow/repository.js';

function updateFileUses({ database }, document) {
  const fileKeys = document.versions.map(version => version.fileKey);
  setFileUses(database, { entity: 'document', id: document.id }, fileKeys);
}

function findFirstVersion(document, attachmentId) {
  return document.versions.find(version => version.attachmentId === attachmentId);
}

export function getReadableVersion(context, id) {
  const documentId = findDocumentIdOfVersion(context.database, id);
  const document = documentId && findReadableRecord(context, 'document', documentId);
  if (!document) throw new ProblemError('not_found', `version ${id} was not found`);
  return document.versions.find(version => version.id === id);
}

export function addVersion(context, input) {
  const { database, user, orgId } = context;
  const previous = getReadableRecord(context, 'document', input.documentId);
  const runningProcess = findRunningProcess(database, {
    targetType: 'document',
    targetId: previous.id,
  });
  assertPermitted(
    isVersionAuthor(user, previous, runningProcess),
    `add a version to document ${previous.id}`,
  );
  assertNoConflict(context, 'document', previous.id, input.baseUpdatedAt);
  assertState(getVersionLock(previous, runningProcess), 'document', previous);
  if (findDocumentIdOfVersion(database, input.id)) {
    throw new ProblemError('id_in_use', `version id=${input.id} is already in use`);
  }
  const file = findOwnFile(context, input.fileKey);
  assertValid(collectErrors({ fileKey: !file && 'not_found' }));

  const document = appendVersion(previous, { ...input, ...file }, context);
  const version = document.versions.at(-1);
  insertVersion(database, { ...version, orgId });
  updateFileUses(context, document);
  const details = { fileName: version.fileName, versionNo: version.versionNo };
  commitDocument(context, { action: 'add-version', previous, document, details });
}

/** Only a draft can lose an attachment: a registered document keeps every file. */
export function removeAttachment(context, id, { attachmentId, baseUpdatedAt }) {
  const previous = getManagedDocument(context, id, baseUpdatedAt);
  assertState(previous.status !== 'draft' && 'document_not_draft', 'document', previous);
  const firstVersion = findFirstVersion(previous, attachmentId);
  assertValid(collectErrors({ attachmentId: !firstVersion && 'not_found' }));

  const document = omitAttachment(previous, { attachmentId });
  deleteAttachmentRows(context.database, { documentId: id, attachmentId });
  updateFileUses(context, document);
  const details = { fileName: firstVersion.fileName };
  commitDocument(context, { action: 'remove-attachment', previous, document, details });
}
