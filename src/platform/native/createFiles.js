import { Directory, File, Paths } from 'expo-file-system';

import { createFileStore } from './createFileStore';

export function createFiles() {
  return {
    outbox: createFileStore(new Directory(Paths.document, 'outbox')),
    downloads: createFileStore(new Directory(Paths.cache, 'downloads')),
    readFile: async uri => new File(uri).bytes(),
    createUploadBody,
  };
}

async function createUploadBody(file, fields) {
  // XMLHttpRequest reports a missing file as a network error, which would be retried forever.
  if (!new File(file.uri).exists) throw new Error(`no file at uri=${file.uri}`);

  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', { uri: file.uri, name: file.fileName, type: file.mimeType });
  return body;
}
