import { readBlob } from './blobs';
import { createPreviewStorage } from './createPreviewStorage';

export function createPreviewFiles() {
  return {
    outbox: createFileStore('parafa-outbox'),
    downloads: createFileStore('parafa-downloads'),
    readFile,
    createUploadBody,
  };
}

async function readFile(uri) {
  const blob = await readBlob(uri);
  return new Uint8Array(await blob.arrayBuffer());
}

function createFileStore(databaseName) {
  const storage = createPreviewStorage(databaseName);
  // A path keeps one object URL, so that a view does not reload on each lookup.
  const uriByPath = new Map();

  async function findUri(path) {
    const bytes = await storage.getItem(path);
    if (!bytes) return null;
    if (!uriByPath.has(path)) uriByPath.set(path, URL.createObjectURL(new Blob([bytes])));
    return uriByPath.get(path);
  }

  async function writeFile(path, bytes) {
    await storage.setItem(path, bytes);
    uriByPath.delete(path);
    return findUri(path);
  }

  return {
    findUri,
    writeFile,
    copyFile: async (path, sourceUri) => writeFile(path, await readFile(sourceUri)),
    async downloadFile(path, { url, ...options }) {
      const response = await fetch(url, options);
      if (!response.ok) throw new Error(`url=${url} answered with status=${response.status}`);
      return writeFile(path, new Uint8Array(await response.arrayBuffer()));
    },
    async removeDirectory(path) {
      const prefix = path.replace(/([^/])$/, '$1/');
      const paths = await storage.getAllKeys();
      await storage.multiRemove(paths.filter(storedPath => storedPath.startsWith(prefix)));
    },
  };
}

async function createUploadBody(file, fields) {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', new File([await readBlob(file.uri)], file.fileName, { type: file.mimeType }));
  return body;
}
