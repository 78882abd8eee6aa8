import { buildCommand } from '../../sync/changes';

/** Without an `attachmentId`, the file becomes a new attachment. */
export function buildAddVersion(document, { id, attachmentId, file }) {
  const { fileKey, fileName, mimeType, sizeBytes } = file;
  return buildCommand('document', document, 'add-version', {
    path: '/versions',
    payload: { id, documentId: document.id, attachmentId, fileKey },
    localFields: { fileName, mimeType, sizeBytes },
  });
}
