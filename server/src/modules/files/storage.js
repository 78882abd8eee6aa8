import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';

export const FILES_DIRECTORY_NAME = 'files';

export function getStoragePath(dataDirectory, storageName) {
  return path.join(dataDirectory, FILES_DIRECTORY_NAME, storageName);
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

export function flushFile(filePath) {
  return flushToDisk(filePath, 'r+');
}

export async function flushDirectory(directory) {
  // Windows cannot fsync a directory.
  if (process.platform !== 'win32') await flushToDisk(directory, 'r');
}

/** Returns the file's storage name once it is durable: a phone deletes its copy after the response. */
export async function moveToStorage(dataDirectory, temporaryPath) {
  const storageName = randomUUID();
  const storagePath = getStoragePath(dataDirectory, storageName);
  await mkdir(path.dirname(storagePath), { recursive: true });
  await flushFile(temporaryPath);
  await rename(temporaryPath, storagePath);
  await flushDirectory(path.dirname(storagePath));
  return storageName;
}

export function removeFromStorage(dataDirectory, storageName) {
  return rm(getStoragePath(dataDirectory, storageName), { force: true });
}
