import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { chmod, mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { assertIntegrity } from './assertIntegrity.js';
import { BackupError } from './BackupError.js';
import { copyDurably } from './copyDurably.js';
import { writeManifest } from './manifest.js';
import { DATABASE_NAME } from '../db/openDatabaseInDirectory.js';
import { IS_FILE_USED_SQL } from '../modules/files/repository.js';
import {
  FILES_DIRECTORY_NAME,
  flushDirectory,
  flushFile,
  getStoragePath,
  hashFile,
} from '../modules/files/storage.js';

/** One read transaction, which blocks no write. It runs no migration, so it can precede an upgrade. */
function copyDatabase(sourcePath, destinationPath) {
  const source = new Sqlite(sourcePath, { fileMustExist: true });
  try {
    source.prepare('VACUUM INTO ?').run(destinationPath);
  } finally {
    source.close();
  }
}

function verifyAndListFiles(databasePath) {
  const copy = new Sqlite(databasePath, { readonly: true });
  try {
    assertIntegrity(copy);
    return copy
      .prepare(
        `SELECT storage_name AS storageName, sha256, ${IS_FILE_USED_SQL} AS isUsed FROM files`,
      )
      .all();
  } finally {
    copy.close();
  }
}

/** Returns the copy's hash, or null if the source does not exist. */
async function copyStoredFile(sourcePath, destinationPath) {
  try {
    await copyDurably(sourcePath, destinationPath);
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
  return hashFile(destinationPath);
}

async function writeBackup({ dataDirectory, outputDirectory, now }) {
  const databasePath = path.join(outputDirectory, DATABASE_NAME);
  copyDatabase(path.join(dataDirectory, DATABASE_NAME), databasePath);
  await chmod(databasePath, 0o600);
  await flushFile(databasePath);

  const files = verifyAndListFiles(databasePath);
  const sha256 = { [DATABASE_NAME]: await hashFile(databasePath) };
  const damagedPaths = [];
  await mkdir(path.join(outputDirectory, FILES_DIRECTORY_NAME));
  for (const file of files) {
    const sourcePath = getStoragePath(dataDirectory, file.storageName);
    const hash = await copyStoredFile(
      sourcePath,
      getStoragePath(outputDirectory, file.storageName),
    );
    if (hash) sha256[`${FILES_DIRECTORY_NAME}/${file.storageName}`] = hash;
    // The clean-up job may delete an unused file during the backup.
    if (file.isUsed && hash !== file.sha256) damagedPaths.push(sourcePath);
  }
  await flushDirectory(path.join(outputDirectory, FILES_DIRECTORY_NAME));

  // The manifest goes last, so that an interrupted backup has none.
  await writeManifest(outputDirectory, { createdAt: now.toISOString(), sha256 });
  await flushDirectory(outputDirectory);
  return { fileCount: Object.keys(sha256).length - 1, damagedPaths };
}

/**
 * Safe while the server runs, because a stored file never changes. A file that is missing or
 * damaged in `dataDirectory` is listed in `damagedPaths`, and does not stop the backup of the rest.
 *
 * @returns {Promise<{ fileCount: number, damagedPaths: string[] }>}
 */
export async function createBackup({ dataDirectory, outputDirectory, now }) {
  if (!existsSync(path.join(dataDirectory, DATABASE_NAME))) {
    throw new BackupError(`DATA_DIRECTORY=${dataDirectory} has no ${DATABASE_NAME}`);
  }
  await mkdir(outputDirectory, { recursive: true, mode: 0o700 });
  if ((await readdir(outputDirectory)).length > 0) {
    throw new BackupError(`--output-directory=${outputDirectory} is not empty`);
  }

  try {
    return await writeBackup({ dataDirectory, outputDirectory, now });
  } catch (error) {
    for (const name of await readdir(outputDirectory)) {
      await rm(path.join(outputDirectory, name), { recursive: true });
    }
    throw error;
  }
}
