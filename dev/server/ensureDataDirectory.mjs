import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';

import { migrateDatabase } from '../../server/src/db/migrateDatabase.js';
import { openDatabaseInDirectory } from '../../server/src/db/openDatabaseInDirectory.js';

export async function openDataDirectory(dataDirectory) {
  const database = openDatabaseInDirectory(dataDirectory);
  await migrateDatabase(database);
  return database;
}

/**
 * Creates and seeds `dataDirectory` unless it exists. The directory appears by a rename, so an
 * interrupted seed leaves none.
 *
 * @param {({ database, dataDirectory }) => Promise<void> | void} seed
 */
export async function ensureDataDirectory(dataDirectory, seed) {
  if (existsSync(dataDirectory)) return;

  const stagingDirectory = `${dataDirectory}.partial`;
  await rm(stagingDirectory, { recursive: true, force: true });
  await mkdir(stagingDirectory, { recursive: true });
  const database = await openDataDirectory(stagingDirectory);
  try {
    await seed({ database, dataDirectory: stagingDirectory });
  } finally {
    database.close();
  }
  await rename(stagingDirectory, dataDirectory);
}
