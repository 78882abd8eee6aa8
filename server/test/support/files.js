import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

export const PDF_CONTENT = Buffer.from('%PDF-1.7 scan');

export async function countFilesOnDisk(server) {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(server.config.dataDirectory, options);
  return entries.filter(entry => entry.isFile()).length;
}

export function postFile(client, options = {}) {
  const { content = PDF_CONTENT, partName = 'scan.pdf', mimeType, ...textFields } = options;
  return client
    .post('/files')
    .attach('file', content, { filename: partName, contentType: mimeType })
    .field(textFields);
}

export async function uploadFile(client, options) {
  return (await postFile(client, options).expect(201)).body;
}

export async function postVersion(client, document, fields = {}) {
  const fileKey = fields.fileKey ?? (await uploadFile(client)).fileKey;
  return client.post('/versions', {
    id: randomUUID(),
    documentId: document.id,
    fileKey,
    ...fields,
  });
}

/** Returns the new version. */
export async function addVersion(client, document, fields) {
  return (await postVersion(client, document, fields)).body.versions.at(-1);
}
