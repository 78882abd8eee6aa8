import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';

import { toSafeFileName } from './toSafeFileName';

/** @returns {import('../platformTypes').FileStore} */
export function createFileStore(rootDirectory) {
  /** Writes under a temporary name and then moves, so that `findUri` never finds a partial file. */
  async function writeAtomically(path, writeContent) {
    const segments = splitPath(path);
    const directory = new Directory(rootDirectory, ...segments.slice(0, -1));
    directory.create({ intermediates: true, idempotent: true });

    const file = new File(rootDirectory, ...segments);
    const temporaryFile = new File(directory, `${randomUUID()}.partial`);
    try {
      await writeContent(temporaryFile);
      await temporaryFile.move(file, { overwrite: true });
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
    return file.uri;
  }

  return {
    copyFile: (path, sourceUri) => writeAtomically(path, file => new File(sourceUri).copy(file)),
    writeFile: (path, bytes) => writeAtomically(path, file => file.write(bytes)),
    downloadFile: (path, { url, ...options }) =>
      writeAtomically(path, file => File.downloadFileAsync(url, file, options)),
    async findUri(path) {
      const file = new File(rootDirectory, ...splitPath(path));
      return file.exists ? file.uri : null;
    },
    async removeDirectory(path) {
      const directory = new Directory(rootDirectory, ...splitPath(path));
      if (directory.exists) directory.delete();
    },
  };
}

function splitPath(path) {
  return path.split('/').filter(Boolean).map(toSafeFileName);
}
