import { chmod, constants, copyFile } from 'node:fs/promises';

import { flushFile } from '../modules/files/storage.js';

/** Resolves once the copy is on disk. Where the file system can, it shares the source's blocks. */
export async function copyDurably(sourcePath, destinationPath) {
  await copyFile(sourcePath, destinationPath, constants.COPYFILE_FICLONE);
  // The copy has the source's mode, and a backup may have been made read-only.
  await chmod(destinationPath, 0o600);
  await flushFile(destinationPath);
}
