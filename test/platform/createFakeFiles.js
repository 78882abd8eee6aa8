import nodeAxios from 'axios/dist/node/axios.cjs';
import NodeFormData from 'form-data';
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

const CACHE_URI = 'file:///cache';
const DOCUMENT_URI = 'file:///document';

export function createFakeFiles() {
  const bytesByUri = new Map();

  function readBytes(uri) {
    if (!bytesByUri.has(uri)) throw new Error(`no file at uri=${uri}`);
    return bytesByUri.get(uri);
  }

  function writeBytes(uri, bytes) {
    bytesByUri.set(uri, Buffer.from(bytes));
    return uri;
  }

  function removeTree(directoryUri) {
    for (const uri of bytesByUri.keys()) {
      if (uri.startsWith(`${directoryUri}/`)) bytesByUri.delete(uri);
    }
  }

  function createFileStore(rootUri) {
    const toUri = path =>
      [rootUri, ...path.split('/').filter(Boolean).map(encodeURIComponent)].join('/');
    return {
      copyFile: async (path, sourceUri) => writeBytes(toUri(path), readBytes(sourceUri)),
      writeFile: async (path, bytes) => writeBytes(toUri(path), bytes),
      async downloadFile(path, { url, ...options }) {
        const { data } = await nodeAxios.get(url, {
          ...options,
          responseType: 'arraybuffer',
          proxy: false,
        });
        return writeBytes(toUri(path), data);
      },
      findUri: async path => (bytesByUri.has(toUri(path)) ? toUri(path) : null),
      removeDirectory: async path => removeTree(toUri(path)),
    };
  }

  return {
    outbox: createFileStore(`${DOCUMENT_URI}/outbox`),
    downloads: createFileStore(`${CACHE_URI}/downloads`),
    readFile: async uri => readBytes(uri),
    async createUploadBody(file, fields) {
      const body = new NodeFormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', readBytes(file.uri), {
        filename: file.fileName,
        contentType: file.mimeType,
      });
      return body;
    },

    /** Returns a file as a picker or the camera leaves it. `bytes` may be a string. */
    createCacheFile({ fileName, mimeType, bytes }) {
      const uri = writeBytes(`${CACHE_URI}/${randomUUID()}`, bytes);
      return { uri, fileName, mimeType, sizeBytes: readBytes(uri).length };
    },
    purgeCache: () => removeTree(CACHE_URI),
    listUris: () => [...bytesByUri.keys()],
    readBytes,
  };
}
