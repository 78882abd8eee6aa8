import { randomUUID } from 'node:crypto';

import { buildCommand, buildCreate } from '../../src/sync/changes';
import { PDF_BYTES } from '../server/fixtures/documents';

export function buildNewCompany(fields) {
  return buildCreate('company', randomUUID(), { name: 'Hotel Bałtyk', ...fields });
}

export function buildNewDocument(fields) {
  return buildCreate('document', randomUUID(), {
    title: 'Oak boards',
    type: 'invoice',
    docDate: '2027-01-08',
    ...fields,
  });
}

/** A picked PDF, and the change that attaches it to `document`. */
export function buildNewAttachment(platform, document) {
  const file = platform.files.createCacheFile({
    fileName: 'Zażółć.pdf',
    mimeType: 'application/pdf',
    bytes: PDF_BYTES,
  });
  const upload = { ...file, fileKey: randomUUID() };
  const payload = { id: randomUUID(), documentId: document.id, fileKey: upload.fileKey };
  return {
    upload,
    change: buildCommand('document', document, 'add-version', { path: '/versions', payload }),
  };
}
