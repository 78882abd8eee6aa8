import { clearApproval } from './documents.js';
import { MAX_FILE_SIZE_BYTES } from './limits.js';
import { checkRequiredName } from './validation.js';

export function checkFile({ fileName, sizeBytes }) {
  if (sizeBytes === 0) return 'file_empty';
  if (sizeBytes > MAX_FILE_SIZE_BYTES) return 'file_too_large';
  return checkRequiredName(fileName);
}

/** Without an `attachmentId`, the version is the first of a new attachment. */
export function appendVersion(document, input, { userId, now }) {
  if (document.versions.some(version => version.id === input.id)) return document;

  const { id, attachmentId = id, fileKey, fileName, mimeType, sizeBytes } = input;
  const earlierVersions = document.versions.filter(
    version => version.attachmentId === attachmentId,
  );
  const version = {
    id,
    documentId: document.id,
    attachmentId,
    versionNo: earlierVersions.length + 1,
    fileKey,
    fileName,
    mimeType,
    sizeBytes,
    createdBy: userId,
    createdAt: now,
  };
  return { ...clearApproval(document), versions: [...document.versions, version] };
}

export function omitAttachment(document, { attachmentId }) {
  const versions = document.versions.filter(version => version.attachmentId !== attachmentId);
  return { ...document, versions };
}

/** The document's attachments in the order that they were added, each with its newest version first. */
export function listAttachments(document) {
  const attachmentIds = new Set(document.versions.map(version => version.attachmentId));
  return [...attachmentIds].map(id => ({
    id,
    versions: document.versions.filter(version => version.attachmentId === id).reverse(),
  }));
}
