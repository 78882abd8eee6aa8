import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';

export function getStoragePath(dataDirectory, storageName) {
  return path.join(dataDirectory, 'files', storageName);
}

/** Inside `dataDirectory`, because `moveToStorage` cannot rename across file systems. */
export async function createUploadDirectory(dataDirectory) {
  const uploadDirectory = path.join(dataDirectory, 'uploads');
  await mkdir(uploadDirectory, { recursive: true });
  return uploadDirectory;
}

export async function hashFile(filePath) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}

async function flushToDisk(filePath, flags) {
  const handle = await open(filePath, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Returns the file's storage name once it is durable: a phone deletes its copy after the response. */
export async function moveToStorage(dataDirectory, temporaryPath) {
  const storageName = randomUUID();
  const storagePath = getStoragePath(dataDirectory, storageName);
  await mkdir(path.dirname(storagePath), { recursive: true });
  await flushToDisk(temporaryPath, 'r+');
  await rename(temporaryPath, storagePath);
  // Windows cannot fsync a directory.
  if (process.platform !== 'win32') await flushToDisk(path.dirname(storagePath), 'r');
  return storageName;
}

export function removeFromStorage(dataDirectory, storageName) {
  return rm(getStoragePath(dataDirectory, storageName), { force: true });
}
