import { existsSync, mkdtempSync, renameSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { assertIntegrity } from './assertIntegrity.js';
import { copyDurably } from './copyDurably.js';
import { assertMatchesManifest, readManifest } from './manifest.js';
import { markRestored } from './markRestored.js';
import { reconcileWithReplacedData } from './reconcileWithReplacedData.js';
import { lockDataDirectory } from '../db/lockDataDirectory.js';
import { migrateDatabase } from '../db/migrateDatabase.js';
import { openDatabase } from '../db/openDatabase.js';
import { DATABASE_NAME, STAGING_DIRECTORY_NAME } from '../db/openDatabaseInDirectory.js';
import { FILES_DIRECTORY_NAME, flushDirectory } from '../modules/files/storage.js';

const DATA_NAMES = [
  DATABASE_NAME,
  `${DATABASE_NAME}-wal`,
  `${DATABASE_NAME}-shm`,
  FILES_DIRECTORY_NAME,
];

async function copyToStaging({ inputDirectory, stagingDirectory }, manifest) {
  const filesDirectory = path.join(stagingDirectory, FILES_DIRECTORY_NAME);
  await rm(stagingDirectory, { recursive: true, force: true });
  await mkdir(filesDirectory, { recursive: true });
  for (const filePath of Object.keys(manifest.sha256)) {
    await copyDurably(path.join(inputDirectory, filePath), path.join(stagingDirectory, filePath));
  }
  await flushDirectory(filesDirectory);
}

async function prepareDatabase({ dataDirectory, stagingDirectory }, now) {
  const database = openDatabase(path.join(stagingDirectory, DATABASE_NAME));
  try {
    assertIntegrity(database.connection);
    await migrateDatabase(database);
    markRestored(database, now);
    return reconcileWithReplacedData(database, path.join(dataDirectory, DATABASE_NAME));
  } finally {
    database.close();
  }
}

async function stageBackup(directories, manifest, now) {
  try {
    await copyToStaging(directories, manifest);
    return await prepareDatabase(directories, now);
  } catch (error) {
    await rm(directories.stagingDirectory, { recursive: true, force: true });
    throw error;
  }
}

/**
 * The old database leaves first and the new one arrives last. If the process dies in between, the
 * server finds the staging directory and no database, and refuses to start.
 */
async function swapInStagedData({ dataDirectory, stagingDirectory }, now) {
  const replacedNames = DATA_NAMES.filter(name => existsSync(path.join(dataDirectory, name)));
  const prefix = path.join(dataDirectory, `replaced-${now.toISOString().slice(0, 10)}-`);
  const replacedDirectory = replacedNames.length > 0 ? mkdtempSync(prefix) : null;

  for (const name of replacedNames) {
    renameSync(path.join(dataDirectory, name), path.join(replacedDirectory, name));
  }
  for (const name of [FILES_DIRECTORY_NAME, DATABASE_NAME]) {
    renameSync(path.join(stagingDirectory, name), path.join(dataDirectory, name));
  }
  await flushDirectory(dataDirectory);
  await rm(stagingDirectory, { recursive: true });
  return replacedDirectory;
}

/** Replaces the data in `dataDirectory`, and only once the whole backup is verified and copied. */
export async function restoreBackup({ dataDirectory, inputDirectory, now }) {
  const manifest = await readManifest(inputDirectory);
  await assertMatchesManifest(inputDirectory, manifest);

  const stagingDirectory = path.join(dataDirectory, STAGING_DIRECTORY_NAME);
  const directories = { dataDirectory, inputDirectory, stagingDirectory };
  const unlockDataDirectory = lockDataDirectory(dataDirectory);
  try {
    const reconciliation = await stageBackup(directories, manifest, now);
    const replacedDirectory = await swapInStagedData(directories, now);
    return { createdAt: manifest.createdAt, replacedDirectory, reconciliation };
  } finally {
    unlockDataDirectory();
  }
}
